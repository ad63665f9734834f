import { sql, type RawBuilder, type SqlBool } from "kysely";

import { isNotBlocked } from "./users";

/**
 * True when the viewer may see a like or comment by the user in `userIdColumn` on the `memories` row in scope.
 * A block with the memory's author hides it from everyone, since that author could neither read nor delete it.
 */
export function isVisibleParticipant(viewerId: string, userIdColumn: string): RawBuilder<SqlBool> {
  const authorId = sql.ref<string>("memories.author_id");
  return sql<SqlBool>`(${isNotBlocked(viewerId, userIdColumn)} AND ${isNotBlocked(authorId, userIdColumn)})`;
}
