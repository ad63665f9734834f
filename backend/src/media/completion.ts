import { hash } from "node:crypto";

import { ApiError, hasErrorCode, type MediaRef } from "@moonthread/core";

import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Database } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { getUserTimeZone } from "../users/timeZone";
import { enqueueConversion } from "./conversion";
import { MEDIA_FILE_COLUMNS, type MediaFile } from "./MediaFile";
import { presentMediaRef } from "./mediaRefs";
import { loadOriginalParts, recordParts, type WrittenPart } from "./parts";
import type { ProcessedUpload } from "./processing/ProcessedMedia";
import { sumPartSizes } from "./storage/readParts";
import { getOwnFile, lockOwnFile, releaseUpload } from "./uploads";
import { writeVariants } from "./writeParts";

/** Runs `work`, and frees the file's reservation if `work` refuses the file for good. */
export async function releaseOnRefusal<Result>(
  context: ServerContext,
  file: MediaFile,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (hasErrorCode(error, "too_large", "unsupported_media")) await releaseUpload(context, file.uploader_id, file.id);
    throw error;
  }
}

/** Parts have a fixed size, so equal files have equal hashes however they were uploaded. */
function computeContentHash(parts: WrittenPart[]): Buffer {
  return hash("sha256", Buffer.concat(parts.map((part) => part.digest)), "buffer");
}

/** A part that is sent again during processing replaces the bytes being read, and their blob is deleted. */
async function checkPartsUnchanged(database: Database, fileId: string, parts: WrittenPart[]): Promise<void> {
  const currentParts = await loadOriginalParts(database, fileId);
  if (parts.some((part, index) => part.blob_id !== currentParts[index]?.blob_id)) {
    throw new ApiError("conflict", "That file changed while it was being checked. Please try again.");
  }
}

async function saveProcessedUpload(
  context: ServerContext,
  { id: fileId, uploader_id: uploaderId }: MediaFile,
  parts: WrittenPart[],
  processed: ProcessedUpload,
): Promise<MediaFile> {
  const derivedParts = await writeVariants(context, processed.variants);
  const hasView = derivedParts.some((part) => part.variant === "view");
  return runTransaction(context.database, async (transaction) => {
    const file = await lockOwnFile(transaction, uploaderId, fileId);
    if (file.status !== "uploading") return file;
    await checkPartsUnchanged(transaction, fileId, parts);
    await recordParts(transaction, fileId, derivedParts);
    if (!hasView) await enqueueConversion(context, transaction, { fileId, uploaderId });
    return transaction
      .updateTable("media_files")
      .set({
        status: hasView ? "ready" : "converting",
        kind: processed.kind,
        original_content_type: processed.originalContentType,
        view_content_type: processed.viewContentType,
        view_ranges: JSON.stringify(processed.viewRanges ?? []),
        width: processed.width,
        height: processed.height,
        duration_sec: processed.durationSec,
        thumbhash: processed.thumbhash,
        waveform: processed.waveform,
        taken_at: processed.takenAt,
        content_hash: computeContentHash(parts),
      })
      .where("id", "=", fileId)
      .returning(MEDIA_FILE_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export async function completeUpload(context: ServerContext, session: Session, objectKey: string): Promise<MediaRef> {
  const file = await getOwnFile(context, session.userId, objectKey);
  if (file.status !== "uploading") return presentMediaRef(context, session, file);

  const parts = await loadOriginalParts(context.database, file.id);
  if (sumPartSizes(parts) !== file.size_bytes) throw new ApiError("conflict", "That file hasn't finished uploading.");
  const timeZone = await getUserTimeZone(context.database, session.userId);
  const task = { parts, timeZone, now: context.clock.now() };
  const processed = await releaseOnRefusal(context, file, () =>
    context.media.workers.processUpload(task).catch(async (error: unknown) => {
      await checkPartsUnchanged(context.database, file.id, parts);
      throw error;
    }),
  );
  const completedFile = await saveProcessedUpload(context, file, parts, processed);
  return presentMediaRef(context, session, completedFile);
}
