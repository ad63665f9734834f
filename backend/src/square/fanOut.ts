import { sql } from "kysely";

import { selectVisibleMemories, STRANGER_ID } from "../access/memories";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { enqueueJob, type JobType } from "../jobs/queue";
import { createNotifications } from "../notifications/create";
import { getNotificationCutoff } from "../notifications/retention";

export const FAN_OUT_BATCH_SIZE = 1000;

interface FanOutBatch {
  memoryId: string;
  /** The last follower of the previous batch. */
  afterFollowerId?: string;
}

export const FOLLOWER_FAN_OUT_JOB: JobType<FanOutBatch> = { name: "notify_followers" };

/** Safe to repeat for one memory: a follower who already has its notification gets no other. */
export function enqueueFollowerFanOut(transaction: Transaction, memoryId: string): Promise<void> {
  return enqueueJob(transaction, FOLLOWER_FAN_OUT_JOB, { memoryId });
}

/** A batch's notifications and the next batch's job commit together, so a crash resumes where it stopped. */
export function notifyFollowerBatch(context: ServerContext, { memoryId, afterFollowerId }: FanOutBatch): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const memory = await selectVisibleMemories(transaction, STRANGER_ID)
      .select(["author_id", "couple_id", "published_at"])
      .where("id", "=", memoryId)
      // The notifications of an older memory are purged, so publishing it again would notify a second time.
      .where("published_at", ">", getNotificationCutoff(context.clock.now()))
      .forShare()
      .executeTakeFirst();
    if (!memory) return;

    let query = transaction
      .selectFrom("follows")
      .select("follower_id")
      .where("followee_id", "=", memory.author_id)
      .where("created_at", "<=", memory.published_at)
      // The partner already has a `sharedMemory` notification.
      .where(
        "follower_id",
        "not in",
        sql<string>`(SELECT user_id FROM couple_members WHERE couple_id = ${memory.couple_id})`,
      )
      .orderBy("follower_id")
      .limit(FAN_OUT_BATCH_SIZE);
    if (afterFollowerId) query = query.where("follower_id", ">", afterFollowerId);
    const userIds = (await query.execute()).map((row) => row.follower_id);
    if (userIds.length === 0) return;

    await createNotifications(context, transaction, {
      userIds,
      type: "newPost",
      actorId: memory.author_id,
      targetId: memoryId,
      dedupeKey: `newPost:${memoryId}`,
    });
    if (userIds.length === FAN_OUT_BATCH_SIZE) {
      await enqueueJob(transaction, FOLLOWER_FAN_OUT_JOB, { memoryId, afterFollowerId: userIds.at(-1) });
    }
  });
}
