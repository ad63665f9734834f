import { DAY_MS, NOTIFICATION_KIND_BY_TYPE, type CalendarDate, type NotificationType } from "@moonthread/core";
import { sql } from "kysely";

import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runAfterCommit } from "../database/transaction";
import { filterEnabledUserIds } from "./preferences";
import type { OutgoingPush } from "./PushSender";
import { claimAuthorPushSlots } from "./pushThrottle";

const PUSH_LIFETIME_MS = 7 * DAY_MS;

interface NotificationEvent {
  type: NotificationType;
  /** Null or absent when no user caused it. */
  actorId?: string | null;
  /** False writes to the list only. Defaults to true. */
  push?: boolean;
}

interface NotificationTarget {
  targetId: string;
  commentId?: string | null;
  occurrenceDate?: CalendarDate;
  /** A user is notified once for each key. */
  dedupeKey: string;
}

export interface CreatedNotification extends OutgoingPush {
  dedupeKey: string;
}

async function filterPushRecipients(
  transaction: Transaction,
  { type, actorId }: NotificationEvent,
  userIds: string[],
  now: Date,
): Promise<Set<string>> {
  const kind = NOTIFICATION_KIND_BY_TYPE[type];
  const enabledUserIds = kind ? await filterEnabledUserIds(transaction, userIds, kind) : userIds;
  const isThrottled = type === "newPost" && actorId;
  return new Set(isThrottled ? await claimAuthorPushSlots(transaction, actorId, enabledUserIds, now) : enabledUserIds);
}

/** Like `createNotifications`, with a target for each recipient. Returns the notifications that were not duplicates. */
export async function createNotificationBatch(
  context: ServerContext,
  transaction: Transaction,
  event: NotificationEvent,
  entries: (NotificationTarget & { userId: string })[],
): Promise<CreatedNotification[]> {
  const { type, actorId = null, push = true } = event;
  const now = context.clock.now();
  const { rows } = await sql<CreatedNotification>`
    INSERT INTO notifications (user_id, type, actor_id, target_id, comment_id, occurrence_date, dedupe_key, created_at)
    SELECT "userId", ${type}, ${actorId}, "targetId", "commentId", "occurrenceDate", "dedupeKey", ${now}
    FROM json_to_recordset(${JSON.stringify(entries)})
      AS entry ("userId" uuid, "targetId" uuid, "commentId" uuid, "occurrenceDate" date, "dedupeKey" text)
    JOIN users ON users.id = "userId" AND users.deleted_at IS NULL
    WHERE "userId" IS DISTINCT FROM ${actorId}
    ON CONFLICT (user_id, dedupe_key) DO NOTHING
    RETURNING id AS "notificationId", user_id AS "userId", dedupe_key AS "dedupeKey"`.execute(transaction);
  if (rows.length === 0) return rows;

  const userIds = [...new Set(rows.map((row) => row.userId))];
  runAfterCommit(transaction, () => context.sockets.sendToUsers(userIds, { type: "notifications.changed" }));
  if (push) {
    const recipientIds = await filterPushRecipients(transaction, event, userIds, now);
    const pushes = rows.filter((row) => recipientIds.has(row.userId));
    await context.pushSender.sendPushes(transaction, context.sockets, pushes, addMilliseconds(now, PUSH_LIFETIME_MS));
  }
  return rows;
}

/** Notifies each of `userIds` except the actor, once for `dedupeKey`. Frames and pushes leave after the commit. */
export async function createNotifications(
  context: ServerContext,
  transaction: Transaction,
  { userIds, type, actorId, push, ...target }: NotificationEvent & NotificationTarget & { userIds: string[] },
): Promise<void> {
  const entries = userIds.map((userId) => ({ userId, ...target }));
  await createNotificationBatch(context, transaction, { type, actorId, push }, entries);
}
