import { createNotFoundError, type Page, type Person, type Profile } from "@moonthread/core";
import { sql, type RawBuilder } from "kysely";

import { selectVisibleMemories } from "../access/memories";
import { isNotBlocked, selectVisibleUsers } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { presentUserSummary } from "../users/summaries";

/** For each list on a profile: the `follows` column that holds the profile's user, and the one that is listed. */
export const FOLLOW_LISTS = {
  followers: { ownerColumn: "follows.followee_id", listedColumn: "follows.follower_id" },
  following: { ownerColumn: "follows.follower_id", listedColumn: "follows.followee_id" },
} as const;
export type FollowList = keyof typeof FOLLOW_LISTS;

/** The length of a follow list of the `users` row in scope, as the viewer sees it. */
function countFollowList(viewerId: string, list: FollowList): RawBuilder<number> {
  const { ownerColumn, listedColumn } = FOLLOW_LISTS[list];
  return sql`(SELECT count(*) FROM follows
    WHERE ${sql.ref(ownerColumn)} = users.id AND ${isNotBlocked(viewerId, listedColumn)})`;
}

/** Keeps the order of `userIds`, and omits users that the viewer may not see. */
async function loadPeople(context: ServerContext, session: Session, userIds: string[]): Promise<Person[]> {
  if (userIds.length === 0) return [];
  const viewerId = session.userId;
  const rows = await selectVisibleUsers(context.database, viewerId)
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
      countFollowList(viewerId, "followers").as("follower_count"),
    ])
    .where("users.id", "in", userIds)
    .orderBy(sql`array_position(${userIds}::uuid[], users.id)`)
    .execute();
  return rows.map((row) => ({
    ...presentUserSummary(context, session, row),
    isPartner: row.is_partner,
    isFollowed: row.is_followed,
    followsMe: row.follows_viewer,
    followerCount: row.follower_count,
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
  const memoryCount = selectVisibleMemories(context.database, session.userId)
    .where("memories.author_id", "=", userId)
    .where("memories.visibility", "=", "public")
    .select(sql`count(*)`.as("count"));
  const counts = await context.database
    .selectFrom("users")
    .select([
      countFollowList(session.userId, "following").as("followingCount"),
      sql<number>`${memoryCount}`.as("memoryCount"),
    ])
    .where("users.id", "=", userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { ...person, ...counts };
}
