import { NOTIFICATION_KINDS, type NotificationKind, type NotificationSettings } from "@moonthread/core";

import type { ServerContext } from "../context";
import { matchAny } from "../database/arrays";
import type { Database } from "../database/schema";
import { runTransaction } from "../database/transaction";

export async function getNotificationSettings(database: Database, userId: string): Promise<NotificationSettings> {
  const rows = await database
    .selectFrom("muted_notification_kinds")
    .select("kind")
    .where("user_id", "=", userId)
    .execute();
  const mutedKinds = new Set(rows.map((row) => row.kind));
  return Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, !mutedKinds.has(kind)])) as NotificationSettings;
}

/** Those of `userIds` who have `kind` switched on. */
export async function filterEnabledUserIds(
  database: Database,
  userIds: string[],
  kind: NotificationKind,
): Promise<string[]> {
  const rows = await database
    .selectFrom("muted_notification_kinds")
    .select("user_id")
    .where("kind", "=", kind)
    .where("user_id", "=", matchAny(userIds))
    .execute();
  const mutedUserIds = new Set(rows.map((row) => row.user_id));
  return userIds.filter((userId) => !mutedUserIds.has(userId));
}

export async function updateNotificationSettings(
  context: ServerContext,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  await runTransaction(context.database, async (transaction) => {
    for (const kind of NOTIFICATION_KINDS) {
      if (changes[kind] === true) {
        await transaction
          .deleteFrom("muted_notification_kinds")
          .where("user_id", "=", userId)
          .where("kind", "=", kind)
          .execute();
      } else if (changes[kind] === false) {
        await transaction
          .insertInto("muted_notification_kinds")
          .values({ user_id: userId, kind })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
    }
  });
  context.sockets.sendToUsers([userId], { type: "notificationSettings.changed" });
  return getNotificationSettings(context.database, userId);
}
