import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from "kysely";

import type { Database, Tables } from "../database/schema";
import { selectVisibleMemories } from "./memories";
import { isVisibleParticipant } from "./participants";

/** The condition on a like of the visible `memories` row in scope: its user is still in that memory's audience. */
export function isVisibleLike(viewerId: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`CASE memories.visibility
    WHEN 'public' THEN ${isVisibleParticipant(viewerId, "likes.user_id")}
    WHEN 'partner' THEN likes.user_id IN (SELECT user_id FROM couple_members WHERE couple_id = memories.couple_id)
    ELSE likes.user_id = memories.author_id
  END`;
}

/** The likes that `viewerId` may see, joined to their memories. */
export function selectVisibleLikes(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, "memories" | "likes", object> {
  return selectVisibleMemories(database, viewerId)
    .innerJoin("likes", "likes.memory_id", "memories.id")
    .where(isVisibleLike(viewerId));
}
