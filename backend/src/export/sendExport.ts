import { finished } from "node:stream/promises";

import { hasErrorCode, MINUTE_MS, type ExportStatus } from "@moonthread/core";
import type { FastifyReply } from "fastify";

import type { ExportScope } from "./ExportScope";
import { buildArchiveName } from "./fileNames";
import { writeArchive } from "./writeArchive";
import { ZipWriter } from "./ZipWriter";

const PROGRESS_INTERVAL_MS = 500;
/** An export cannot be resumed, so a client that stops reading gets longer than it does for a single file. */
const STALL_TIMEOUT_MS = 10 * MINUTE_MS;

/** A page cannot observe its browser's download, so the server reports the progress. Resolves when the response ends. */
async function reportProgress(reply: FastifyReply, { context, session }: ExportScope, exportId: string): Promise<void> {
  const { socket } = reply.request.raw;
  const initialBytes = socket.bytesWritten;
  function sendStatus(status: ExportStatus): void {
    const sentBytes = socket.bytesWritten - initialBytes;
    context.sockets.sendToUsers([session.userId], { type: "export.progress", exportId, status, sentBytes });
  }

  const timer = setInterval(sendStatus, PROGRESS_INTERVAL_MS, "running");
  try {
    await finished(reply.raw);
    sendStatus("finished");
  } catch {
    sendStatus("failed");
  } finally {
    clearInterval(timer);
  }
}

/** Fastify aborts the connection when the output is destroyed, so the client sees a failed download. */
function abortExport({ context }: ExportScope, zip: ZipWriter, error: Error): void {
  // A client that has disconnected or signed out is no fault of the server.
  if (!zip.output.destroyed && !hasErrorCode(error, "not_found")) context.logger.error({ err: error }, "export failed");
  zip.output.destroy(error);
}

export async function sendExport(reply: FastifyReply, scope: ExportScope, exportId: string): Promise<void> {
  reply.headers({
    "content-type": "application/zip",
    "content-disposition": `attachment; filename="${buildArchiveName(scope)}"`,
    // Keeps nginx from spooling the plaintext to its disk.
    "x-accel-buffering": "no",
  });
  // Fastify would build the whole archive and discard it.
  if (reply.request.method === "HEAD") return reply.send();

  const zip = new ZipWriter(scope.startedAt);
  reply.raw.setTimeout(STALL_TIMEOUT_MS);
  void reply.send(zip.output);
  await Promise.all([
    reportProgress(reply, scope, exportId),
    writeArchive(scope, zip).catch((error: Error) => abortExport(scope, zip, error)),
  ]);
}
