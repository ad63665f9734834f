import { HOUR_MS } from "@moonthread/core";
import { sql } from "kysely";

import { addMilliseconds } from "../clock";
import type { Database, Transaction } from "../database/schema";

const THROTTLE_INTERVAL_MS = HOUR_MS;

/** Returns those of `userIds` who had no push about `authorId` in the last hour, and starts a new hour for them. */
export async function claimAuthorPushSlots(
  transaction: Transaction,
  authorId: string,
  userIds: string[],
  now: Date,
): Promise<string[]> {
  // One upsert, so of two concurrent fan-outs only one claims a slot; the order keeps them from deadlocking.
  const { rows } = await sql<{ user_id: string }>`
    INSERT INTO push_throttles (user_id, author_id, pushed_at)
    SELECT user_id, ${authorId}, ${now} FROM unnest(${userIds}::uuid[]) AS user_id ORDER BY user_id
    ON CONFLICT (author_id, user_id) DO UPDATE SET pushed_at = excluded.pushed_at
    WHERE push_throttles.pushed_at <= ${addMilliseconds(now, -THROTTLE_INTERVAL_MS)}
    RETURNING user_id`.execute(transaction);
  return rows.map((row) => row.user_id);
}

export async function purgeExpiredThrottles(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom("push_throttles")
    .where("pushed_at", "<=", addMilliseconds(now, -THROTTLE_INTERVAL_MS))
    .execute();
}
