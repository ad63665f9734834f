import { ApiError, createNotFoundError, HOUR_MS, MAX_ALBUM_MEMBERS, type AlbumMemberRole } from "@moonthread/core";

import {
  getAlbumPermissions,
  getVisibleAlbum,
  lockVisibleAlbum,
  selectVisibleAlbumMembers,
  type AlbumWithRole,
} from "../access/albums";
import { checkUserIsVisible, lockUsers } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runAfterCommit, runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { listMemberIds, sendToMembers } from "./frames";
import { endMembership } from "./membership";
import { notifyAboutAlbum } from "./notifications";

const MEMBER_CHANGES_PER_USER: RateLimit = { name: "album invitations an hour", maxCount: 300, windowMs: HOUR_MS };

interface Membership {
  albumId: string;
  userId: string;
  role: AlbumMemberRole;
}

async function findMemberRole(
  transaction: Transaction,
  viewerId: string,
  albumId: string,
  userId: string,
): Promise<AlbumMemberRole | undefined> {
  const member = await selectVisibleAlbumMembers(transaction, viewerId)
    .select("role")
    .where("album_id", "=", albumId)
    .where("user_id", "=", userId)
    .executeTakeFirst();
  return member?.role;
}

function checkCanManageRole(album: AlbumWithRole, role: AlbumMemberRole): void {
  if (getAlbumPermissions(album).assignableRoles.includes(role)) return;
  const message =
    role === "admin"
      ? "Only the album's owner can manage admins."
      : "Only the album's owner and admins can manage guests.";
  throw new ApiError("forbidden", message);
}

/** Adds and notifies a member. The caller has authorized it and holds the album's lock. */
export async function addMember(
  context: ServerContext,
  transaction: Transaction,
  { albumId, userId, role }: Membership,
  actorId: string,
): Promise<void> {
  if ((await listMemberIds(transaction, albumId)).length >= MAX_ALBUM_MEMBERS) {
    throw new ApiError("conflict", `An album can have up to ${MAX_ALBUM_MEMBERS} members.`);
  }
  await transaction
    .insertInto("album_members")
    .values({ album_id: albumId, user_id: userId, role, created_at: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await notifyAboutAlbum(context, transaction, { type: "albumInvite", albumId, actorId, userIds: [userId] });
}

export async function setMember(context: ServerContext, session: Session, membership: Membership): Promise<void> {
  const { albumId, userId, role } = membership;
  const actorId = session.userId;
  const { owner_id: ownerId } = await getVisibleAlbum(context.database, actorId, albumId);
  await enforceRateLimit(context, MEMBER_CHANGES_PER_USER, actorId);

  await runTransaction(context.database, async (transaction) => {
    await lockUsers(transaction, [ownerId, userId]);
    const album = await lockVisibleAlbum(transaction, actorId, albumId);
    checkCanManageRole(album, role);
    if (userId === ownerId) throw new ApiError("forbidden", "The album's owner can't be given another role.");
    // An admin can add no one whom a block separates from the owner.
    for (const viewerId of new Set([actorId, ownerId])) await checkUserIsVisible(transaction, viewerId, userId);

    const currentRole = await findMemberRole(transaction, actorId, albumId, userId);
    if (currentRole) {
      checkCanManageRole(album, currentRole);
      await transaction
        .updateTable("album_members")
        .set({ role })
        .where("album_id", "=", albumId)
        .where("user_id", "=", userId)
        .execute();
    } else {
      await addMember(context, transaction, membership, actorId);
    }
    if (currentRole === "admin" && role === "guest") {
      runAfterCommit(transaction, () => context.sockets.sendToUsers([userId], { type: "album.narrowed", albumId }));
    }
    await sendToMembers(context, transaction, album);
  });
}

export function removeMember(context: ServerContext, session: Session, albumId: string, userId: string): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const album = await lockVisibleAlbum(transaction, session.userId, albumId);
    const role = await findMemberRole(transaction, session.userId, albumId, userId);
    if (!role) throw createNotFoundError();
    if (userId !== session.userId) checkCanManageRole(album, role);
    await endMembership(context, transaction, album, userId);
  });
}
