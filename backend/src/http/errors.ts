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
  return reply.status(statusCode).type("application/json").header("cache-control", "no-store").send(body);
}
