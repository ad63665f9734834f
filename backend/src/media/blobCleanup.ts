import type { Database } from "../database/schema";
import { enqueueJob, type JobType } from "../jobs/queue";

const DELETION_BATCH_SIZE = 500;

export const deleteBlobsJob: JobType<{ blobIds: string[] }> = { name: "delete_media_blobs" };

export async function enqueueBlobDeletion(database: Database, blobIds: string[]): Promise<void> {
  for (let start = 0; start < blobIds.length; start += DELETION_BATCH_SIZE) {
    await enqueueJob(database, deleteBlobsJob, { blobIds: blobIds.slice(start, start + DELETION_BATCH_SIZE) });
  }
}
