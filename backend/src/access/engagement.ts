import type { Engagement } from "@moonthread/core";
import { sql } from "kysely";

import type { Database } from "../database/schema";
import { isVisibleComment } from "./comments";
import { isVisibleLike } from "./likes";

/**
 * Loads the viewer's counts for `memories`, which the caller has read through an access query.
 * Counts are computed from rows, never stored, because each viewer's blocks change them.
 */
export async function loadEngagement(
  database: Database,
  viewerId: string,
  memories: readonly { id: string }[],
): Promise<Map<string, Engagement>> {
  if (memories.length === 0) return new Map();
  const rows = await database
    .selectFrom("memories")
    .select([
      "memories.id",
      sql<number>`(SELECT count(*) FROM likes WHERE memory_id = memories.id AND ${isVisibleLike(viewerId)})`.as(
        "likeCount",
      ),
      sql<number>`(SELECT count(*) FROM comments WHERE memory_id = memories.id AND ${isVisibleComment(viewerId)})`.as(
        "commentCount",
      ),
      sql<boolean>`EXISTS (SELECT FROM likes WHERE user_id = ${viewerId} AND memory_id = memories.id)`.as("likedByMe"),
      sql<boolean>`EXISTS (SELECT FROM follows WHERE follower_id = ${viewerId} AND followee_id = memories.author_id)`.as(
        "followsAuthor",
      ),
    ])
    .where(
      "memories.id",
      "in",
      memories.map((memory) => memory.id),
    )
    .execute();
  return new Map(rows.map(({ id, ...engagement }) => [id, engagement]));
}
