import { countDaysBetween, describeReminderAlert, getDateInZone, PAGE_SIZE } from "@moonthread/core";
import type { Page, Push } from "@moonthread/core";
import { sql } from "kysely";

import { selectVisibleAnniversaries } from "../access/anniversaries";
import { selectVisibleNotifications } from "../access/notifications";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { matchAny } from "../database/arrays";
import type { Database } from "../database/schema";
import { describeNotification } from "./wording";

/** A push is worded when it is collected, so one whose target has since been hidden, or that was read, is never sent. */
export async function listPendingPushes({ database, clock }: ServerContext, session: Session): Promise<Page<Push>> {
  const now = clock.now();
  const anniversaryVisibility = selectVisibleAnniversaries(database, session.userId)
    .select("anniversaries.visibility")
    .where("anniversaries.id", "=", sql.ref<string>("notifications.target_id"));
  const rows = await selectVisibleNotifications(database, session.userId)
    .innerJoin("pending_pushes", "pending_pushes.notification_id", "notifications.id")
    .innerJoin("users as recipient", "recipient.id", "notifications.user_id")
    .leftJoin("users as actor", "actor.id", "notifications.actor_id")
    .selectAll("notifications")
    .select(["target.text", "actor.nickname", "recipient.time_zone", anniversaryVisibility.as("visibility")])
    .where("pending_pushes.session_id", "=", session.id)
    .where("pending_pushes.expires_at", ">", now)
    .where("notifications.is_read", "=", false)
    .orderBy("pending_pushes.expires_at")
    .limit(PAGE_SIZE)
    .execute();

  const items = rows.map<Push>((row) => {
    const { message, path } = describeNotification(row);
    const push = { notificationId: row.id, type: row.type, path };
    if (row.occurrence_date && row.visibility) {
      const daysLeft = countDaysBetween(getDateInZone(now, row.time_zone), row.occurrence_date);
      const alert = describeReminderAlert({ title: row.text, visibility: row.visibility }, daysLeft);
      // A reminder's dedupe key is the alert id that a device gives its own copy.
      return { ...push, ...alert, alertId: row.dedupe_key };
    }
    return { ...push, alertId: row.id, title: row.nickname ? `${row.nickname} ${message}` : message, body: "" };
  });
  return { items, nextCursor: null };
}

export async function acknowledgePushes(
  database: Database,
  session: Session,
  notificationIds: string[],
): Promise<void> {
  await database
    .deleteFrom("pending_pushes")
    .where("session_id", "=", session.id)
    .where("notification_id", "=", matchAny(notificationIds))
    .execute();
}

export async function purgeExpiredPushes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom("pending_pushes").where("expires_at", "<=", now).execute();
}
