import { hash, randomBytes } from "node:crypto";

import { ApiError, DAY_MS, HOUR_MS, type SignInResult } from "@moonthread/core";

import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import { matchAny } from "../database/arrays";
import { runTransaction } from "../database/transaction";
import { getCurrentUser } from "../users/profile";
import type { Session } from "./Session";

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** `last_used_at` is written at most this often, so that a typical request costs one read. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

function hashToken(token: string): Buffer {
  return hash("sha256", token, "buffer");
}

/** A session whose `last_used_at` is at or before the returned instant has expired. */
export function getSessionExpiryCutoff(now: Date): Date {
  return addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS);
}

export async function createSession(
  context: ServerContext,
  userId: string,
  deviceName?: string,
): Promise<SignInResult> {
  const token = randomBytes(32).toString("base64url");
  const now = context.clock.now();
  const { id } = await runTransaction(context.database, async (transaction) => {
    // With this lock, a concurrent account deletion either revokes the new session or is seen here.
    await transaction
      .selectFrom("users")
      .select("id")
      .where("id", "=", userId)
      .where("deleted_at", "is", null)
      .forShare()
      .executeTakeFirstOrThrow(() => new ApiError("conflict", "This account has just been deleted."));
    return transaction
      .insertInto("sessions")
      .values({
        user_id: userId,
        token_hash: hashToken(token),
        device_name: deviceName,
        created_at: now,
        last_used_at: now,
      })
      .returning("id")
      .executeTakeFirstOrThrow();
  });
  return { token, user: await getCurrentUser(context, { id, userId }) };
}

/** Returns the unexpired session of `token`, and extends it. */
export async function findSession(context: ServerContext, token: string): Promise<Session | undefined> {
  const now = context.clock.now();
  const { rows } = await context.pool.query<{ id: string; user_id: string; last_used_at: Date }>({
    name: "find_session",
    text: "SELECT id, user_id, last_used_at FROM sessions WHERE token_hash = $1",
    values: [hashToken(token)],
  });
  const [row] = rows;
  if (!row || row.last_used_at <= getSessionExpiryCutoff(now)) return undefined;
  if (row.last_used_at < addMilliseconds(now, -LAST_USED_RESOLUTION_MS)) {
    await context.database.updateTable("sessions").set({ last_used_at: now }).where("id", "=", row.id).execute();
  }
  return { id: row.id, userId: row.user_id };
}

/** Deletes the given sessions of `userId` and closes their sockets. Returns the number deleted. */
export async function revokeSessions(context: ServerContext, userId: string, sessionIds: string[]): Promise<number> {
  const rows = await context.database
    .deleteFrom("sessions")
    .where("user_id", "=", userId)
    .where("id", "=", matchAny(sessionIds))
    .returning("id")
    .execute();
  for (const { id } of rows) context.sockets.closeSession({ id, userId });
  return rows.length;
}

export async function purgeExpiredSessions({ database, clock }: ServerContext): Promise<void> {
  await database.deleteFrom("sessions").where("last_used_at", "<=", getSessionExpiryCutoff(clock.now())).execute();
}
