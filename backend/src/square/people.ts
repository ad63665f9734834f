import { createNotFoundError, type Page, type Person, type Profile } from "@moonthread/core";
import { sql } from "kysely";

import { selectVisibleMemories } from "../access/memories";
import { selectBlockedUserIds, selectVisibleUsers } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { presentUserSummary } from "../users/summaries";

/** For each list on a profile: the `follows` column that holds the profile's user, and the one that is listed. */
export const FOLLOW_LISTS = {
  followers: { ownerColumn: "follows.followee_id", listedColumn: "follows.follower_id" },
  following: { ownerColumn: "follows.follower_id", listedColumn: "follows.followee_id" },
} as const;
export type FollowList = keyof typeof FOLLOW_LISTS;

/** The length of each user's `list` as the viewer sees it: the stored count, less the follows that blocks hide. */
async function countFollowLists(
  { database }: ServerContext,
  viewerId: string,
  userIds: string[],
  list: FollowList,
): Promise<Map<string, number>> {
  const { ownerColumn, listedColumn } = FOLLOW_LISTS[list];
  const hiddenCounts = database
    .selectFrom("follows")
    .select((builder) => [builder.ref(ownerColumn).as("user_id"), builder.fn.countAll().as("follow_count")])
    .where(ownerColumn, "in", userIds)
    .where(listedColumn, "in", selectBlockedUserIds(viewerId))
    .groupBy(ownerColumn);
  const rows = await database
    .selectFrom("follow_counts as stored")
    .leftJoin(hiddenCounts.as("hidden"), "hidden.user_id", "stored.user_id")
    .select(["stored.user_id", sql<number>`stored.follow_count - coalesce(hidden.follow_count, 0)`.as("count")])
    .where("stored.user_id", "in", userIds)
    .where("stored.list", "=", list)
    .execute();
  return new Map(rows.map((row) => [row.user_id, row.count]));
}

/** Keeps the order of `userIds`, and omits users that the viewer may not see. */
async function loadPeople(context: ServerContext, session: Session, userIds: string[]): Promise<Person[]> {
  if (userIds.length === 0) return [];
  const viewerId = session.userId;
  const usersQuery = selectVisibleUsers(context.database, viewerId)
    .select(["users.id", "users.nickname", "users.avatar_key", "users.created_at"])
    .select([
      sql<boolean>`EXISTS (SELECT FROM couple_members WHERE user_id = ${viewerId} AND partner_id = users.id)`.as(
        "is_partner",
      ),
      sql<boolean>`EXISTS (SELECT FROM follows WHERE follower_id = ${viewerId} AND followee_id = users.id)`.as(
        "is_followed",
      ),
      sql<boolean>`EXISTS (SELECT FROM follows WHERE follower_id = users.id AND followee_id = ${viewerId})`.as(
        "follows_viewer",
      ),
    ])
    .where("users.id", "in", userIds)
    .orderBy(sql`array_position(${userIds}::uuid[], users.id)`);
  const [rows, followerCounts] = await Promise.all([
    usersQuery.execute(),
    countFollowLists(context, viewerId, userIds, "followers"),
  ]);
  return rows.map((row) => ({
    ...presentUserSummary(context, session, row),
    isPartner: row.is_partner,
    isFollowed: row.is_followed,
    followsMe: row.follows_viewer,
    followerCount: followerCounts.get(row.id) ?? 0,
    createdAt: row.created_at.toISOString(),
  }));
}

export async function presentPersonPage(
  context: ServerContext,
  session: Session,
  { items, nextCursor }: Page<{ id: string }>,
): Promise<Page<Person>> {
  const userIds = items.map((item) => item.id);
  return { items: await loadPeople(context, session, userIds), nextCursor };
}

export async function getProfile(context: ServerContext, session: Session, userId: string): Promise<Profile> {
  const [person] = await loadPeople(context, session, [userId]);
  if (!person) throw createNotFoundError();
  const memoryCountQuery = selectVisibleMemories(context.database, session.userId)
    .where("memories.author_id", "=", userId)
    .where("memories.visibility", "=", "public")
    .select((builder) => builder.fn.countAll<number>().as("memoryCount"));
  const [{ memoryCount }, followingCounts] = await Promise.all([
    memoryCountQuery.executeTakeFirstOrThrow(),
    countFollowLists(context, session.userId, [userId], "following"),
  ]);
  return { ...person, memoryCount, followingCount: followingCounts.get(userId) ?? 0 };
}
