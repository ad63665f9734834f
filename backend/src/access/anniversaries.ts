import { sql, type SelectQueryBuilder, type SqlBool } from "kysely";

import { getRetentionCutoff } from "../clock";
import type { Database, Tables } from "../database/schema";

export type AnniversaryQuery = SelectQueryBuilder<Tables, "anniversaries", object>;

/** The viewer's own anniversaries, and those shared in the viewer's active couple. A block ends the couple. */
export function selectVisibleAnniversaries(database: Database, viewerId: string): AnniversaryQuery {
  return database.selectFrom("anniversaries").where("anniversaries.deleted_at", "is", null).where(sql<SqlBool>`(
    anniversaries.owner_id = ${viewerId}
    OR (anniversaries.visibility = 'partner'
      AND anniversaries.couple_id = (SELECT couple_id FROM couple_members WHERE user_id = ${viewerId})))`);
}

/** The owner's anniversaries, including deleted ones that can still be restored. */
export function selectOwnAnniversaries(database: Database, ownerId: string, now: Date): AnniversaryQuery {
  return database
    .selectFrom("anniversaries")
    .where("anniversaries.owner_id", "=", ownerId)
    .where((builder) =>
      builder("anniversaries.deleted_at", "is", null).or("anniversaries.deleted_at", ">", getRetentionCutoff(now)),
    );
}

/** For the reminder job only. What it writes is read back through `selectVisibleAnniversaries`. */
export function selectUnfilteredAnniversaries(database: Database): AnniversaryQuery {
  return database.selectFrom("anniversaries");
}
