import { createNotFoundError, type api, type RouteBody, type User } from "@moonthread/core";

import { findActiveCouple } from "../access/couples";
import { isModeratorEmail } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { attachMedia } from "../media/attachments";
import { presentUserSummary } from "./summaries";

type ProfileChanges = Omit<RouteBody<typeof api.updateMe>, "pushToken">;

export async function getCurrentUser(context: ServerContext, session: Session): Promise<User> {
  const row = await context.database
    .selectFrom("users")
    .leftJoin("couple_members", "couple_members.user_id", "users.id")
    .leftJoin("sessions", (join) => join.on("sessions.id", "=", session.id))
    .selectAll("users")
    .select(["couple_members.couple_id", "sessions.push_token"])
    .where("users.id", "=", session.userId)
    .executeTakeFirstOrThrow();
  return {
    ...presentUserSummary(context, session, row),
    authId: row.auth_id,
    email: row.email,
    inviteCode: row.invite_code,
    coupleId: row.couple_id,
    pushToken: row.push_token,
    timeZone: row.time_zone,
    sharesPresence: row.shares_presence,
    storageUsedBytes: row.storage_used_bytes,
    storageQuotaBytes: context.settings.storageQuotaBytes,
    isModerator: isModeratorEmail(context.settings, row.email),
    createdAt: row.created_at.toISOString(),
  };
}

async function saveProfileChanges(context: ServerContext, userId: string, changes: ProfileChanges): Promise<void> {
  const { nickname, avatarKey, timeZone, sharesPresence } = changes;
  const user = await runTransaction(context.database, async (transaction) => {
    const updatedUser = await transaction
      .updateTable("users")
      .set({ nickname, avatar_key: avatarKey, time_zone: timeZone, shares_presence: sharesPresence })
      .where("id", "=", userId)
      // A request in flight during the account's deletion must not put a name back on the anonymous row.
      .where("deleted_at", "is", null)
      .returning("shares_presence")
      .executeTakeFirstOrThrow(createNotFoundError);
    if (avatarKey !== undefined) {
      await attachMedia(transaction, userId, { type: "avatar", id: userId }, avatarKey ? [avatarKey] : []);
    }
    return updatedUser;
  });
  context.sockets.sendToUsers([userId], { type: "me.changed" });

  // A device reports a new time zone when its app opens, so that frame would reveal a hidden presence.
  const changesOnlyTimeZone = Object.keys(changes).every((fieldName) => fieldName === "timeZone");
  if (changesOnlyTimeZone && !user.shares_presence) return;
  const couple = await findActiveCouple(context.database, userId);
  if (couple) context.sockets.sendToUsers([couple.partnerId], { type: "couple.changed" });
}

export async function updateProfile(
  context: ServerContext,
  session: Session,
  { pushToken, ...changes }: RouteBody<typeof api.updateMe>,
): Promise<User> {
  if (pushToken !== undefined) {
    await context.database
      .updateTable("sessions")
      .set({ push_token: pushToken })
      .where("id", "=", session.id)
      .execute();
  }
  if (Object.keys(changes).length > 0) await saveProfileChanges(context, session.userId, changes);
  return getCurrentUser(context, session);
}
