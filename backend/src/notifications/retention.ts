import { DAY_MS } from "@moonthread/core";
import { sql } from "kysely";

import { selectUnfilteredMemories } from "../access/memories";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";

const NOTIFICATION_LIFETIME_MS = 90 * DAY_MS;

/** A notification that was created at or before the returned instant is due for purging. */
export function getNotificationCutoff(now: Date): Date {
  return addMilliseconds(now, -NOTIFICATION_LIFETIME_MS);
}

/** The row of a like or follow is all that keeps a repeat from notifying again, so it lasts as long as its target. */
export async function purgeOldNotifications({ database, clock }: ServerContext): Promise<void> {
  const targetMemory = selectUnfilteredMemories(database)
    .select("memories.id")
    .where("memories.id", "=", sql.ref<string>("notifications.target_id"));
  await database
    .deleteFrom("notifications")
    .where("created_at", "<=", getNotificationCutoff(clock.now()))
    .where("type", "<>", "follow")
    .where((builder) => builder("type", "<>", "like").or(builder.not(builder.exists(targetMemory))))
    .execute();
}
