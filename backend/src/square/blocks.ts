import { ApiError, createNotFoundError, HOUR_MS, type BlockedUser, type Page } from "@moonthread/core";

import { findActiveCouple } from "../access/couples";
import { lockUsers } from "../access/users";
import { anonymizeBinNotifications } from "../albums/binNotifications";
import { endMutualMemberships } from "../albums/membership";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, selectPage } from "../database/pagination";
import type { Transaction } from "../database/schema";
import { runAfterCommit, runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { endCouple } from "../pairing/lifecycle";
import { presentUserSummary } from "../users/summaries";

const BLOCKS_PER_USER: RateLimit = { name: "blocks an hour", maxCount: 1000, windowMs: HOUR_MS };

async function endRelations(
  context: ServerContext,
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const userIds = [blockerId, blockedId];
  await transaction
    .deleteFrom("follows")
    .where("follower_id", "in", userIds)
    .where("followee_id", "in", userIds)
    .execute();

  const couple = await findActiveCouple(transaction, blockerId);
  if (couple?.partnerId === blockedId) await endCouple(context, transaction, blockerId, couple.id);
  await endMutualMemberships(context, transaction, blockerId, blockedId);
  await anonymizeBinNotifications(transaction, blockerId, blockedId);
  await anonymizeBinNotifications(transaction, blockedId, blockerId);

  const requestDeletion = await transaction
    .deleteFrom("pair_requests")
    .where("sender_id", "in", userIds)
    .where("recipient_id", "in", userIds)
    .executeTakeFirstOrThrow();
  if (requestDeletion.numDeletedRows > 0n) {
    runAfterCommit(transaction, () => context.sockets.sendToUsers(userIds, { type: "pairRequests.changed" }));
  }
}

export async function blockUser(context: ServerContext, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new ApiError("invalid_input", "You can't block yourself.");
  await enforceRateLimit(context, BLOCKS_PER_USER, blockerId);
  await runTransaction(context.database, async (transaction) => {
    await lockUsers(transaction, [blockerId, blockedId]);
    // Not a visibility check: blocking first must not make a user impossible to block.
    await transaction
      .selectFrom("users")
      .select("id")
      .where("id", "=", blockedId)
      .where("deleted_at", "is", null)
      .executeTakeFirstOrThrow(createNotFoundError);
    await transaction
      .insertInto("blocks")
      .values({ blocker_id: blockerId, blocked_id: blockedId, created_at: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await endRelations(context, transaction, blockerId, blockedId);
  });
  context.sockets.sendToUsers([blockerId], { type: "blocks.changed", userId: blockedId, isBlocked: true });
}

export async function unblockUser(context: ServerContext, blockerId: string, blockedId: string): Promise<void> {
  await context.database
    .deleteFrom("blocks")
    .where("blocker_id", "=", blockerId)
    .where("blocked_id", "=", blockedId)
    .execute();
  context.sockets.sendToUsers([blockerId], { type: "blocks.changed", userId: blockedId, isBlocked: false });
}

export async function listBlockedUsers(
  context: ServerContext,
  session: Session,
  cursor?: string,
): Promise<Page<BlockedUser>> {
  const query = context.database
    .selectFrom("blocks")
    .innerJoin("users", "users.id", "blocks.blocked_id")
    .select(["users.id", "users.nickname", "blocks.created_at"])
    .where("blocks.blocker_id", "=", session.userId);
  const rows = await selectPage(query, ["blocks.created_at", "blocks.blocked_id"], cursor).execute();
  const page = buildPage(rows, (row) => [row.created_at, row.id]);
  const items = page.items.map((row) => ({
    // The block hides the avatar's file.
    ...presentUserSummary(context, session, { ...row, avatar_key: null }),
    blockedAt: row.created_at.toISOString(),
  }));
  return { ...page, items };
}
