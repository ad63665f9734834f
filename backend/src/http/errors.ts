import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";

import { ApiError, createNotFoundError, type ErrorBody } from "@moonthread/core";
import type { FastifyBaseLogger, FastifyReply } from "fastify";

/** Maps any thrown value to an error response. Unexpected errors are logged, and their details never leave the server. */
export function convertToApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  // Fastify's own errors (malformed JSON, body too large, unknown content type) carry a 4xx status.
  const statusCode = (error as { statusCode?: number } | undefined)?.statusCode ?? 500;
  if (statusCode === 404) return createNotFoundError();
  if (statusCode === 413) return new ApiError("too_large", "That request is larger than the 1 MB limit.");
  if (statusCode >= 400 && statusCode < 500) return new ApiError("invalid_input", "The request is malformed.");
  logger.error({ err: error }, "unexpected error");
  return new ApiError("internal", "Something went wrong on our side. Please try again.");
}

export function sendError(reply: FastifyReply, error: unknown): FastifyReply {
  const { statusCode, code, message } = convertToApiError(error, reply.log);
  const body: ErrorBody = { error: { code, message } };
  // Fastify closes the connection after an oversized body, so a client that is still sending would get EPIPE and no
  // response. Without the header, Node discards the rest of the body.
  if (code === "too_large") reply.removeHeader("connection");
  return reply.status(statusCode).type("application/json").header("cache-control", "no-store").send(body);
}

/** Answers a request that Node's HTTP parser rejected (`HPE_*`). Any other socket error only closes `socket`. */
export function sendParserError(error: NodeJS.ErrnoException, socket: Socket): void {
  if (socket.writable && error.code?.startsWith("HPE_")) {
    const { statusCode, code, message } =
      error.code === "HPE_HEADER_OVERFLOW"
        ? new ApiError("too_large", "That request's address or headers are too long.")
        : new ApiError("invalid_input", "The request is malformed.");
    const body = JSON.stringify({ error: { code, message } } satisfies ErrorBody);
    const headerLines = [
      `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
      "Connection: close",
      "Content-Type: application/json",
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write(`${headerLines.join("\r\n")}\r\n\r\n${body}`);
  }
  socket.destroy();
}
