import { createNotFoundError } from "@moonthread/core";
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from "kysely";

import type { Database, Tables, Transaction } from "../database/schema";
import type { Settings } from "../settings/settings";

/** A subquery of the users who have blocked the viewer, or whom the viewer has blocked. */
export function selectBlockedUserIds(viewerId: string | Expression<string>): RawBuilder<string> {
  return sql`(
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId})`;
}

/** True when neither the viewer nor the user in `userIdColumn` has blocked the other. */
export function isNotBlocked(viewerId: string | Expression<string>, userIdColumn: string): RawBuilder<SqlBool> {
  // An uncorrelated NOT IN is hashed once per query, whatever the number of rows tested.
  return sql<SqlBool>`${sql.ref(userIdColumn)} NOT IN ${selectBlockedUserIds(viewerId)}`;
}

/** The users whose profile `viewerId` may see. */
export function selectVisibleUsers(database: Database, viewerId: string): SelectQueryBuilder<Tables, "users", object> {
  return database.selectFrom("users").where("users.deleted_at", "is", null).where(isNotBlocked(viewerId, "users.id"));
}

/** Throws `not_found` unless `viewerId` may see the profile of `userId`. */
export async function checkUserIsVisible(database: Database, viewerId: string, userId: string): Promise<void> {
  await selectVisibleUsers(database, viewerId)
    .select("users.id")
    .where("users.id", "=", userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/**
 * Serializes writes that create or end a relation between users: pairing, blocking, following, album membership and
 * account deletion. Rows are locked in id order; check visibility after taking the lock.
 */
export async function lockUsers(transaction: Transaction, userIds: string[]): Promise<void> {
  await transaction
    .selectFrom("users")
    .select("id")
    .where("id", "in", userIds)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

export function isModeratorEmail(settings: Settings, email: string | null): boolean {
  return email !== null && settings.moderatorEmails.includes(email);
}
