import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { enqueueJob, type JobType } from "../jobs/queue";

export const FOLLOWER_FAN_OUT_JOB: JobType<{ memoryId: string }> = { name: "notify_followers" };

export function enqueueFollowerFanOut(
  _context: ServerContext,
  transaction: Transaction,
  memoryId: string,
): Promise<void> {
  return enqueueJob(transaction, FOLLOWER_FAN_OUT_JOB, { memoryId });
}
