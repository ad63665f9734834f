import type { api, RouteBody, User } from "@moonthread/core";

import { findActiveCouple } from "../access/couples";
import { isModeratorEmail } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { attachMedia } from "../media/attachments";
import { presentUserSummary } from "./summaries";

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

export async function updateProfile(
  context: ServerContext,
  session: Session,
  changes: RouteBody<typeof api.updateMe>,
): Promise<User> {
  const { pushToken, ...profileChanges } = changes;
  if (pushToken !== undefined) {
    await context.database
      .updateTable("sessions")
      .set({ push_token: pushToken })
      .where("id", "=", session.id)
      .execute();
  }
  if (Object.keys(profileChanges).length > 0) {
    await runTransaction(context.database, async (transaction) => {
      await transaction
        .updateTable("users")
        .set({
          nickname: changes.nickname,
          avatar_key: changes.avatarKey,
          time_zone: changes.timeZone,
          shares_presence: changes.sharesPresence,
        })
        .where("id", "=", session.userId)
        .execute();
      if (changes.avatarKey !== undefined) {
        const objectKeys = changes.avatarKey === null ? [] : [changes.avatarKey];
        await attachMedia(context, transaction, session.userId, { type: "avatar", id: session.userId }, objectKeys);
      }
    });
    context.sockets.sendToUsers([session.userId], { type: "me.changed" });
    const couple = await findActiveCouple(context.database, session.userId);
    if (couple) context.sockets.sendToUsers([couple.partnerId], { type: "couple.changed" });
  }
  return getCurrentUser(context, session);
}
