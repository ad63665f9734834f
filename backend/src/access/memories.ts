import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from "kysely";

import { assumeUnselective } from "../database/planner";
import type { Database, Tables } from "../database/schema";
import { isNotBlocked } from "./users";

export type MemoryQuery = SelectQueryBuilder<Tables, "memories", object>;

/** The id of no user. As a viewer it has no couple and no blocks, so it sees what any signed-in stranger sees. */
export const STRANGER_ID = "00000000-0000-0000-0000-000000000000";

function belongsToActiveCouple(viewerId: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`memories.couple_id = (SELECT couple_id FROM couple_members WHERE user_id = ${viewerId})`;
}

/** docs/visibility.md states this rule as a table. */
function isInAudience(viewerId: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`(memories.author_id = ${viewerId}
    OR (memories.visibility = 'partner' AND ${belongsToActiveCouple(viewerId)})
    OR (memories.visibility = 'public' AND ${isNotBlocked(viewerId, "memories.author_id")}))`;
}

function selectLiveMemories(database: Database): MemoryQuery {
  return database.selectFrom("memories").where("memories.deleted_at", "is", null);
}

export function selectVisibleMemories(database: Database, viewerId: string): MemoryQuery {
  return selectLiveMemories(database).where(isInAudience(viewerId));
}

/** The visible memories of one author, planned as an ordered scan of that author's index. */
export function selectVisibleMemoriesByAuthor(database: Database, viewerId: string, authorId: string): MemoryQuery {
  return selectLiveMemories(database)
    .where("memories.author_id", "=", authorId)
    .where(assumeUnselective(isInAudience(viewerId)));
}

/** The memories of `authorId` on the Home of `viewerId`: all of the viewer's own, or the partner's from this couple. */
export function selectHomeMemories(database: Database, viewerId: string, authorId: string): MemoryQuery {
  const query = selectVisibleMemoriesByAuthor(database, viewerId, authorId);
  return authorId === viewerId ? query : query.where(assumeUnselective(belongsToActiveCouple(viewerId)));
}

/** The memories that `userId` may change, including deleted ones that are not purged yet. */
export function selectOwnMemories(database: Database, userId: string): MemoryQuery {
  return database.selectFrom("memories").where("memories.author_id", "=", userId);
}

/** No access check. For jobs and moderation, which act for no viewer. */
export function selectUnfilteredMemories(database: Database): MemoryQuery {
  return database.selectFrom("memories");
}
