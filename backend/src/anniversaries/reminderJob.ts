import { addToDate, getDateInZone, getReminderAlertId, REMINDER_HOUR, type CalendarDate } from "@moonthread/core";
import { sql } from "kysely";

import { selectRemindersOfAllUsers } from "../access/anniversaries";
import { EASTERNMOST_TIME_ZONE } from "../clock";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { createNotificationBatch } from "../notifications/create";
import { DATE_RULE_COLUMNS } from "./dateRule";
import { enqueueReminderMails } from "./reminderMail";
import { computeSchedule } from "./reminderSchedule";

const BATCH_SIZE = 500;

/**
 * The latest date whose 09:00 has passed in `timeZone`. Zones are resolved here and not in SQL, because one name that
 * PostgreSQL's zone database lacks would fail the query for every user.
 */
export function getLatestDueDate(now: Date, timeZone: string): CalendarDate {
  const today = getDateInZone(now, timeZone);
  const hour = Number(now.toLocaleString("en-US", { timeZone, hour: "numeric", hourCycle: "h23" }));
  return hour >= REMINDER_HOUR ? today : addToDate(today, -1, "days");
}

/** Sends one batch of a zone's due reminders, and schedules the next of each. Returns the batch's size. */
async function processBatch(
  context: ServerContext,
  transaction: Transaction,
  timeZone: string,
  now: Date,
): Promise<number> {
  const today = getDateInZone(now, timeZone);
  const latestDueDate = getLatestDueDate(now, timeZone);
  const rows = await selectRemindersOfAllUsers(transaction)
    .selectAll("reminders")
    .select(DATE_RULE_COLUMNS)
    .where("users.time_zone", "=", timeZone)
    .where("reminders.due_date", "<=", latestDueDate)
    .limit(BATCH_SIZE)
    // An anniversary that is being edited waits for the next run.
    .forNoKeyUpdate(["reminders", "anniversaries"])
    .skipLocked()
    .execute();
  if (rows.length === 0) return 0;

  // After an outage a stored `due_date` can be days old. Only a reminder for today is still worth sending.
  const entries = rows.flatMap((row) => {
    const { due_date: dueDate, next_occurrence: occurrenceDate } =
      row.due_date === today ? row : computeSchedule(row, row, today);
    if (dueDate !== today || dueDate > latestDueDate || !occurrenceDate) return [];
    const dedupeKey = getReminderAlertId(row.anniversary_id, dueDate);
    return { userId: row.user_id, targetId: row.anniversary_id, occurrenceDate, dedupeKey };
  });
  const notifications = await createNotificationBatch(context, transaction, { type: "anniversary" }, entries);
  await enqueueReminderMails(transaction, notifications, now);

  const nextDate = addToDate(latestDueDate, 1, "days");
  const updates = rows.map((row) => ({
    anniversary_id: row.anniversary_id,
    user_id: row.user_id,
    ...computeSchedule(row, row, nextDate),
  }));
  await sql`
    UPDATE reminders SET due_date = next.due_date, next_occurrence = next.next_occurrence
    FROM json_populate_recordset(NULL::reminders, ${JSON.stringify(updates)}) AS next
    WHERE reminders.anniversary_id = next.anniversary_id AND reminders.user_id = next.user_id`.execute(transaction);
  return rows.length;
}

/** Runs every minute. A repeat, a restart or a concurrent run sends nothing twice: the notification's key is unique. */
export async function sendDueReminders(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const zones = await selectRemindersOfAllUsers(context.database)
    .select((builder) => ["users.time_zone", builder.fn.min<CalendarDate>("reminders.due_date").as("first_due_date")])
    .where("reminders.due_date", "<=", getLatestDueDate(now, EASTERNMOST_TIME_ZONE))
    .groupBy("users.time_zone")
    .execute();
  for (const { time_zone: timeZone, first_due_date: firstDueDate } of zones) {
    let hasMore = firstDueDate <= getLatestDueDate(now, timeZone);
    while (hasMore) {
      const rowCount = await runTransaction(context.database, (transaction) =>
        processBatch(context, transaction, timeZone, now),
      );
      hasMore = rowCount === BATCH_SIZE;
    }
  }
}
