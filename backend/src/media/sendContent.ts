import type { IncomingHttpHeaders, OutgoingHttpHeaders, ServerResponse } from "node:http";
import { Readable } from "node:stream";

import { ApiError, MINUTE_MS } from "@moonthread/core";
import type { FastifyReply } from "fastify";
import parseRange from "range-parser";

import type { MediaContent } from "./content";
import type { ByteRange } from "./storage/byteRanges";
import { releaseMemory } from "./storage/ownedBuffers";

/** A client that stops reading is disconnected. A paused player resumes with a Range request. */
const STALL_TIMEOUT_MS = MINUTE_MS;
const UNSATISFIABLE = -1;

/** Undefined means the whole content: HTTP lets a server ignore a malformed or multiple range. */
function readRange(
  headers: IncomingHttpHeaders,
  sizeBytes: number,
  etag: string,
): ByteRange | "unsatisfiable" | undefined {
  if (!headers.range?.startsWith("bytes=") || (headers["if-range"] ?? etag) !== etag) return undefined;
  const ranges = parseRange(sizeBytes, headers.range, { combine: true });
  if (ranges === UNSATISFIABLE) return "unsatisfiable";
  const range = typeof ranges === "object" && ranges.length === 1 ? ranges[0] : undefined;
  return range && [range.start, range.end + 1];
}

/** Resolves to true once the kernel has `piece`, and to false when the connection is gone. */
function writePiece(response: ServerResponse, piece: Buffer): Promise<boolean> {
  return new Promise((resolve) => {
    const handleClose = (): void => resolve(false);
    response.once("close", handleClose).write(piece, (error) => {
      response.off("close", handleClose);
      resolve(!error);
    });
  });
}

/** Writes past Fastify, because only the callback of `write` tells when a piece can be released. */
async function streamBody(reply: FastifyReply, firstPiece: Buffer, pieces: AsyncIterable<Buffer>): Promise<void> {
  const response = reply.hijack().raw;
  response.setTimeout(STALL_TIMEOUT_MS).writeHead(reply.statusCode, reply.getHeaders() as OutgoingHttpHeaders);
  try {
    let previousPiece = firstPiece;
    if (!(await writePiece(response, firstPiece))) return;
    for await (const piece of pieces) {
      // The pieces that share memory are consecutive.
      if (piece.buffer !== previousPiece.buffer) releaseMemory(previousPiece.buffer);
      if (!(await writePiece(response, piece))) return;
      previousPiece = piece;
    }
    response.end();
  } catch (error) {
    reply.log.error({ err: error }, "download failed after its headers were sent");
    response.destroy();
  }
}

export async function sendContent(reply: FastifyReply, content: MediaContent): Promise<void> {
  const { headers, method } = reply.request;
  const etag = `"${content.version}"`;
  // `no-cache` lets a browser keep the bytes but makes it ask again, so every use passes the access check.
  const cacheHeaders = { etag, "cache-control": "private, no-cache" };
  if (headers["if-none-match"] === etag) return reply.status(304).headers(cacheHeaders).send();

  const range = readRange(headers, content.sizeBytes, etag);
  if (range === "unsatisfiable") {
    reply.header("content-range", `bytes */${content.sizeBytes}`);
    throw new ApiError("range_not_satisfiable", "That range is outside the file.");
  }
  const [start, end] = range ?? [0, content.sizeBytes];
  const pieces = content.readBytes(start, end);
  // Read before any header is set, so that a fault of the store is still answered with an error status.
  const firstPiece = method === "HEAD" ? undefined : ((await pieces.next()).value as Buffer);
  if (range) reply.status(206).header("content-range", `bytes ${start}-${end - 1}/${content.sizeBytes}`);
  reply
    .headers(cacheHeaders)
    .headers({ "accept-ranges": "bytes", "content-type": content.contentType, "content-length": end - start });
  if (!firstPiece) return reply.send(Readable.from([]));
  return firstPiece.length === end - start ? reply.send(firstPiece) : streamBody(reply, firstPiece, pieces);
}
