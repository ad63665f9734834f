import { MAX_UNREAD_NOTIFICATION_COUNT, truncateText } from "@moonthread/core";
import type { api, Notification, NotificationType, Page, RouteBody } from "@moonthread/core";
import { sql, type SqlBool } from "kysely";

import { selectVisibleNotifications } from "../access/notifications";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { matchAny } from "../database/arrays";
import { buildPage, selectPage } from "../database/pagination";
import type { Database } from "../database/schema";
import { presentUserSummary } from "../users/summaries";
import { describeNotification } from "./wording";

const MAX_PREVIEW_CHARACTERS = 80;

export async function listNotifications(
  context: ServerContext,
  session: Session,
  cursor: string | undefined,
): Promise<Page<Notification>> {
  const query = selectVisibleNotifications(context.database, session.userId)
    .leftJoin("users", "users.id", "notifications.actor_id")
    .selectAll("notifications")
    .select(["target.text", "users.nickname", "users.avatar_key"]);
  const rows = await selectPage(query, ["notifications.created_at", "notifications.id"], cursor).execute();
  const page = buildPage(rows, (row) => [row.created_at, row.id]);
  const items = page.items.map<Notification>((row) => ({
    id: row.id,
    userId: row.user_id,
    type: row.type,
    targetId: row.target_id,
    commentId: row.comment_id,
    actor: row.actor_id
      ? presentUserSummary(context, session, { ...row, id: row.actor_id, nickname: row.nickname ?? "" })
      : null,
    ...describeNotification(row),
    preview: truncateText(row.text, MAX_PREVIEW_CHARACTERS) || null,
    occurrenceDate: row.occurrence_date,
    read: row.is_read,
    createdAt: row.created_at.toISOString(),
  }));
  return { items, nextCursor: page.nextCursor };
}

export function countUnreadNotifications(database: Database, userId: string): Promise<{ count: number }> {
  const unread = selectVisibleNotifications(database, userId)
    .select("notifications.id")
    .where(sql<SqlBool>`NOT notifications.is_read`)
    .limit(MAX_UNREAD_NOTIFICATION_COUNT);
  return database
    .selectFrom(unread.as("unread"))
    .select((builder) => builder.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
}

/** These say something that the screen of their target does not, so opening that screen leaves them unread. */
const WARNING_TYPES: NotificationType[] = ["albumItemBinned", "albumPublished", "moderation"];

/** Without `ids` and `targetId`, marks all of the user's notifications. */
export async function markNotificationsRead(
  context: ServerContext,
  userId: string,
  { ids, targetId }: RouteBody<typeof api.markNotificationsRead>,
): Promise<void> {
  await context.database
    .updateTable("notifications")
    .set({ is_read: true })
    .where("user_id", "=", userId)
    .where(sql<SqlBool>`NOT is_read`)
    .$if(ids !== undefined, (query) => query.where("id", "=", matchAny(ids ?? [])))
    .$if(targetId !== undefined, (query) =>
      query.where(sql<SqlBool>`target_id = ${targetId}`).where("type", "not in", WARNING_TYPES),
    )
    .execute();
  context.sockets.sendToUsers([userId], { type: "notifications.changed" });
}
