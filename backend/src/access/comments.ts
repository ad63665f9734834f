import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from "kysely";

import type { Database, Tables } from "../database/schema";
import { selectVisibleMemories } from "./memories";
import { isVisibleParticipant } from "./participants";

/** The condition on a comment of the visible `memories` row in scope. A reply is hidden with its thread. */
export function isVisibleComment(viewerId: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`(memories.visibility = 'public'
    AND comments.deleted_at IS NULL
    AND ${isVisibleParticipant(viewerId, "comments.author_id")}
    AND ${isVisibleParticipant(viewerId, "comments.thread_author_id")})`;
}

/** The comments that `viewerId` may see, joined to their memories. */
export function selectVisibleComments(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, "memories" | "comments", object> {
  return selectVisibleMemories(database, viewerId)
    .innerJoin("comments", "comments.memory_id", "memories.id")
    .where(isVisibleComment(viewerId));
}

/** Every comment that `userId` wrote, including hidden and deleted ones. */
export function selectOwnComments(database: Database, userId: string): SelectQueryBuilder<Tables, "comments", object> {
  return database.selectFrom("comments").where("comments.author_id", "=", userId);
}

/** For a row of `selectVisibleComments`. */
export function canDeleteComment(viewerId: string): RawBuilder<boolean> {
  return sql`${viewerId} IN (comments.author_id, memories.author_id)`;
}
