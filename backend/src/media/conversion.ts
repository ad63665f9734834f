import { hasErrorCode } from "@moonthread/core";

import { selectOwnMediaFiles } from "../access/media";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { enqueueJob, type JobType } from "../jobs/queue";
import { loadOriginalParts, recordParts, type VariantPart } from "./parts";
import { createSourceFile } from "./processing/SourceFile";
import { writeParts } from "./writeParts";

interface ConversionPayload {
  fileId: string;
  uploaderId: string;
}

export const CONVERT_VIDEO_JOB: JobType<ConversionPayload> = { name: "convert_video" };

/** The uploads that one process accepts are converted one at a time, which leaves job workers for reminders and mail. */
export function enqueueConversion(
  context: ServerContext,
  transaction: Transaction,
  payload: ConversionPayload,
): Promise<void> {
  return enqueueJob(transaction, CONVERT_VIDEO_JOB, payload, { queueName: `convert_video:${context.bus.processId}` });
}

/** Returns no parts for a malformed file, on which a retry would fail in the same way. */
async function writeViewParts(context: ServerContext, fileId: string, sizeBytes: number): Promise<VariantPart[]> {
  const { streamRemuxedVideo } = await import("./processing/remux");
  const stream = streamRemuxedVideo(createSourceFile(context.media, await loadOriginalParts(context.database, fileId)));
  try {
    const parts = await writeParts(context, stream, { sizeBytes });
    return parts.map((part) => ({ ...part, variant: "view" }));
  } catch (error) {
    if (hasErrorCode(error, "unsupported_media")) return [];
    throw error;
  } finally {
    stream.destroy();
  }
}

/** Writes the view of a large WebM or fragmented MP4. It copies packets as a stream and decodes nothing. */
export async function convertVideo(context: ServerContext, { fileId, uploaderId }: ConversionPayload): Promise<void> {
  const file = await selectOwnMediaFiles(context.database, uploaderId)
    .select("size_bytes")
    .where("id", "=", fileId)
    .where("status", "=", "converting")
    .executeTakeFirst();
  if (!file) return;

  const viewParts = await writeViewParts(context, fileId, file.size_bytes);
  await runTransaction(context.database, async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable("media_files")
      .set({ status: viewParts.length > 0 ? "ready" : "unconvertible" })
      .where("id", "=", fileId)
      .where("status", "=", "converting")
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) await recordParts(transaction, fileId, viewParts);
  });
}
