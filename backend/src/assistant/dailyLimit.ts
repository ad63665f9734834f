import { ASSISTANT_DAILY_LIMIT, getDateInZone, MINUTE_MS } from "@moonthread/core";
import type { SelectQueryBuilder } from "kysely";

import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import type { Database, Row, Tables, Transaction } from "../database/schema";
import { isProcessRunning } from "../realtime/processLock";
import { getUserTimeZone } from "../users/timeZone";

export const MAX_REPLY_DURATION_MS = 10 * MINUTE_MS;

/** Holds one of the day's messages while its reply is generated. */
export type Reservation = Row<"ai_reservations">;
type DailyUsage = Row<"ai_daily_usage">;

/** A reservation lapses with its process, so a crash costs no message and leaves no question awaiting a reply. */
export function selectActiveReservations(
  database: Database,
  userId: string,
  now: Date,
): SelectQueryBuilder<Tables, "ai_reservations", object> {
  return database
    .selectFrom("ai_reservations")
    .where("ai_reservations.user_id", "=", userId)
    .where("ai_reservations.expires_at", ">", now)
    .where(isProcessRunning("ai_reservations.process_id"));
}

/**
 * Locks the user's counter until the commit. It restarts once the counted day has ended both in the zone where it
 * began and in the user's current zone, so changing zone resets nothing.
 */
export async function lockDailyUsage(transaction: Transaction, userId: string, now: Date): Promise<DailyUsage> {
  const timeZone = await getUserTimeZone(transaction, userId);
  const newUsage = { user_id: userId, day: getDateInZone(now, timeZone), time_zone: timeZone, reply_count: 0 };
  const usage = await transaction
    .insertInto("ai_daily_usage")
    .values(newUsage)
    .onConflict((conflict) => conflict.column("user_id").doUpdateSet({ user_id: userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const hasDayEnded = newUsage.day > usage.day && getDateInZone(now, usage.time_zone) > usage.day;
  if (!hasDayEnded) return usage;
  await transaction.updateTable("ai_daily_usage").set(newUsage).where("user_id", "=", userId).execute();
  return newUsage;
}

export async function countRemainingMessages(transaction: Transaction, usage: DailyUsage, now: Date): Promise<number> {
  const reservations = await selectActiveReservations(transaction, usage.user_id, now)
    .where("day", "=", usage.day)
    .select("reply_id")
    .execute();
  return Math.max(0, ASSISTANT_DAILY_LIMIT - usage.reply_count - reservations.length);
}

export function reserveMessage(
  { bus, clock }: ServerContext,
  transaction: Transaction,
  usage: DailyUsage,
  questionId: string,
): Promise<Reservation> {
  return transaction
    .insertInto("ai_reservations")
    .values({
      user_id: usage.user_id,
      day: usage.day,
      question_id: questionId,
      process_id: bus.processId,
      expires_at: addMilliseconds(clock.now(), MAX_REPLY_DURATION_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Releases the reservation. If `isCharged`, the message counts against the day on which it was reserved. */
export async function settleReservation(
  transaction: Transaction,
  reservation: Reservation,
  isCharged: boolean,
): Promise<void> {
  if (isCharged) {
    await transaction
      .updateTable("ai_daily_usage")
      .set((builder) => ({ reply_count: builder("reply_count", "+", 1) }))
      .where("user_id", "=", reservation.user_id)
      .where("day", "=", reservation.day)
      .execute();
  }
  await transaction.deleteFrom("ai_reservations").where("reply_id", "=", reservation.reply_id).execute();
}

export async function purgeExpiredReservations({ database, clock }: ServerContext): Promise<void> {
  await database.deleteFrom("ai_reservations").where("expires_at", "<=", clock.now()).execute();
}
