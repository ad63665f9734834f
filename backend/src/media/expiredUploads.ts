import { ApiError, createNotFoundError, DAY_MS } from "@moonthread/core";

import { addMilliseconds, getRetentionCutoff } from "../clock";
import type { ServerContext } from "../context";
import type { Database } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { deleteFiles } from "./deletion";

export const UPLOAD_LIFETIME_MS = DAY_MS;
const RELEASE_BATCH_SIZE = 500;

/** `upload_expired` tells the uploader's outbox to send the file again. Everyone else gets the usual 404. */
export async function createMissingUploadError(
  database: Database,
  uploaderId: string,
  objectKey: string,
): Promise<ApiError> {
  const expiredUpload = await database
    .selectFrom("expired_uploads")
    .select("file_id")
    .where("uploader_id", "=", uploaderId)
    .where("file_id", "=", objectKey)
    .executeTakeFirst();
  return expiredUpload
    ? new ApiError("upload_expired", "That upload has expired. Please send it again.")
    : createNotFoundError();
}

/** Releases every upload that was not attached within `UPLOAD_LIFETIME_MS`. */
export async function releaseAbandonedUploads({ database, clock }: ServerContext): Promise<void> {
  const abandonedIds = database
    .selectFrom("media_files")
    .select("id")
    .where("owner_id", "is", null)
    .where("created_at", "<=", addMilliseconds(clock.now(), -UPLOAD_LIFETIME_MS))
    .limit(RELEASE_BATCH_SIZE);
  let releasedCount: number;
  do {
    releasedCount = await runTransaction(database, async (transaction) => {
      // The repeated condition is evaluated again after a lock wait, which spares a file that was just attached.
      const files = await deleteFiles(transaction, (builder) =>
        builder("id", "in", abandonedIds).and("owner_id", "is", null),
      );
      const rows = files.map((file) => ({ uploader_id: file.uploader_id, file_id: file.id, expired_at: clock.now() }));
      if (rows.length > 0) await transaction.insertInto("expired_uploads").values(rows).execute();
      return rows.length;
    });
  } while (releasedCount > 0);
}

/** From then on the upload answers 404, after which an outbox also sends the file again. */
export async function purgeExpiredUploads({ database, clock }: ServerContext): Promise<void> {
  await database.deleteFrom("expired_uploads").where("expired_at", "<=", getRetentionCutoff(clock.now())).execute();
}
