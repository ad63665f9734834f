import { DAY_MS } from "@moonthread/core";
import { sql, type SqlBool } from "kysely";

import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import type { Database } from "../database/schema";
import { enqueueJob, type JobType } from "../jobs/queue";

const DELETION_BATCH_SIZE = 500;
/** A younger blob without a part may belong to a write in progress. No upload outlives this period. */
const ORPHAN_GRACE_PERIOD_MS = DAY_MS;

const isUnreferenced = sql<SqlBool>`NOT EXISTS (SELECT FROM media_parts WHERE blob_id = media_blobs.id)`;

export const DELETE_BLOBS_JOB: JobType<{ blobIds: string[] }> = { name: "delete_media_blobs" };

export async function enqueueBlobDeletion(database: Database, blobIds: string[]): Promise<void> {
  for (let start = 0; start < blobIds.length; start += DELETION_BATCH_SIZE) {
    await enqueueJob(database, DELETE_BLOBS_JOB, { blobIds: blobIds.slice(start, start + DELETION_BATCH_SIZE) });
  }
}

/** Skips blobs that a copy still uses. The bytes go before the row, so an interrupted run leaves nothing unlisted. */
export async function deleteUnreferencedBlobs({ database, media }: ServerContext, blobIds: string[]): Promise<void> {
  const blobs = await database
    .selectFrom("media_blobs")
    .select("id")
    .where("id", "in", blobIds)
    .where(isUnreferenced)
    .execute();
  if (blobs.length === 0) return;
  const unreferencedIds = blobs.map((blob) => blob.id);
  for (const blobId of unreferencedIds) await media.store.deleteBlob(blobId);
  await database.deleteFrom("media_blobs").where("id", "in", unreferencedIds).execute();
}

/** Finds the blobs of writes that lost a race or whose process died. */
export async function sweepOrphanedBlobs({ database, clock }: ServerContext): Promise<void> {
  const blobs = await database
    .selectFrom("media_blobs")
    .select("id")
    .where("created_at", "<=", addMilliseconds(clock.now(), -ORPHAN_GRACE_PERIOD_MS))
    .where(isUnreferenced)
    .execute();
  const blobIds = blobs.map((blob) => blob.id);
  await enqueueBlobDeletion(database, blobIds);
}
