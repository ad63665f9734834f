import { ApiError, HOUR_MS, type Page, type Person } from "@moonthread/core";

import { checkUserIsVisible, isNotBlocked, lockUsers } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, selectPage } from "../database/pagination";
import { runAfterCommit, runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { createNotifications } from "../notifications/create";
import { FOLLOW_LISTS, presentPersonPage, type FollowList } from "./people";

const FOLLOWS_PER_USER: RateLimit = { name: "follows an hour", maxCount: 200, windowMs: HOUR_MS };

export async function followUser(context: ServerContext, followerId: string, followeeId: string): Promise<void> {
  if (followerId === followeeId) throw new ApiError("invalid_input", "You can't follow yourself.");
  await enforceRateLimit(context, FOLLOWS_PER_USER, followerId);
  await runTransaction(context.database, async (transaction) => {
    await lockUsers(transaction, [followerId, followeeId]);
    await checkUserIsVisible(transaction, followerId, followeeId);
    const insertion = await transaction
      .insertInto("follows")
      .values({ follower_id: followerId, followee_id: followeeId, created_at: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (insertion.numInsertedOrUpdatedRows === 0n) return;
    await createNotifications(context, transaction, {
      userIds: [followeeId],
      type: "follow",
      actorId: followerId,
      targetId: followerId,
      dedupeKey: `follow:${followerId}`,
    });
    runAfterCommit(transaction, () =>
      context.sockets.sendToUsers([followerId, followeeId], { type: "follows.changed" }),
    );
  });
}

export async function unfollowUser(context: ServerContext, followerId: string, followeeId: string): Promise<void> {
  await context.database
    .deleteFrom("follows")
    .where("follower_id", "=", followerId)
    .where("followee_id", "=", followeeId)
    .execute();
  context.sockets.sendToUsers([followerId], { type: "follows.changed" });
}

export async function listFollows(
  context: ServerContext,
  session: Session,
  list: FollowList,
  userId: string,
  cursor?: string,
): Promise<Page<Person>> {
  await checkUserIsVisible(context.database, session.userId, userId);
  const { ownerColumn, listedColumn } = FOLLOW_LISTS[list];
  const query = context.database
    .selectFrom("follows")
    .select((builder) => [builder.ref(listedColumn).as("id"), "follows.created_at"])
    .where(ownerColumn, "=", userId)
    .where(isNotBlocked(session.userId, listedColumn));
  const rows = await selectPage(query, ["follows.created_at", listedColumn], cursor).execute();
  const page = buildPage(rows, (row) => [row.created_at, row.id]);
  return presentPersonPage(context, session, page);
}
