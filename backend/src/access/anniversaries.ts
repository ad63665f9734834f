import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from "kysely";

import type { Database, Tables } from "../database/schema";

export type AnniversaryQuery = SelectQueryBuilder<Tables, "anniversaries", object>;

/** The viewer's own anniversaries, and those shared in the viewer's active couple. A block ends the couple. */
function isVisibleTo(viewerId: string | Expression<string>): RawBuilder<SqlBool> {
  return sql<SqlBool>`(anniversaries.deleted_at IS NULL AND (
    anniversaries.owner_id = ${viewerId}
    OR (anniversaries.visibility = 'partner'
      AND anniversaries.couple_id = (SELECT couple_id FROM couple_members WHERE user_id = ${viewerId}))))`;
}

export function selectVisibleAnniversaries(database: Database, viewerId: string): AnniversaryQuery {
  return database.selectFrom("anniversaries").where(isVisibleTo(viewerId));
}

/** The owner's anniversaries, including deleted ones that are not purged yet. */
export function selectOwnAnniversaries(database: Database, ownerId: string): AnniversaryQuery {
  return database.selectFrom("anniversaries").where("anniversaries.owner_id", "=", ownerId);
}

/** For the reminder job: every user's reminders, for the anniversaries that this user may see. */
export function selectRemindersOfAllUsers(
  database: Database,
): SelectQueryBuilder<Tables, "reminders" | "anniversaries" | "users", object> {
  return database
    .selectFrom("reminders")
    .innerJoin("anniversaries", "anniversaries.id", "reminders.anniversary_id")
    .innerJoin("users", "users.id", "reminders.user_id")
    .where(isVisibleTo(sql.ref<string>("reminders.user_id")));
}
