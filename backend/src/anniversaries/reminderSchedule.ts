import { createNotFoundError, getDateInZone, getEarliestDateWorldwide, listReminders } from "@moonthread/core";
import type { Anniversary, CalendarDate, ReminderSettings } from "@moonthread/core";

import { selectVisibleAnniversaries } from "../access/anniversaries";
import type { ServerContext } from "../context";
import type { Row, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { listRowOccurrences, type DateRuleColumns } from "./dateRule";
import { getAnniversary } from "./presenter";

/** The first reminder on or after `fromDate`. */
export function computeSchedule(
  rule: DateRuleColumns,
  reminder: Pick<Row<"reminders">, "is_enabled" | "days_before">,
  fromDate: CalendarDate,
): Pick<Row<"reminders">, "due_date" | "next_occurrence"> {
  const settings = { remind: reminder.is_enabled, remindDaysBefore: reminder.days_before };
  const [next] = listReminders(listRowOccurrences(rule, fromDate, 1), settings, fromDate);
  return { due_date: next?.dueDate ?? null, next_occurrence: next?.occurrenceDate ?? null };
}

/** Recomputes each user's next reminder. A date that is already over in that user's zone is skipped by the job. */
export async function rescheduleReminders(
  transaction: Transaction,
  anniversary: Row<"anniversaries">,
  now: Date,
): Promise<void> {
  const fromDate = getEarliestDateWorldwide(getDateInZone(now, "UTC"));
  const reminders = await transaction
    .selectFrom("reminders")
    .selectAll()
    .where("anniversary_id", "=", anniversary.id)
    .execute();
  for (const reminder of reminders) {
    await transaction
      .updateTable("reminders")
      .set(computeSchedule(anniversary, reminder, fromDate))
      .where("anniversary_id", "=", anniversary.id)
      .where("user_id", "=", reminder.user_id)
      .execute();
  }
}

export async function updateReminder(
  context: ServerContext,
  userId: string,
  anniversaryId: string,
  { remind, remindDaysBefore }: Partial<ReminderSettings>,
): Promise<Anniversary> {
  if (remind === undefined && remindDaysBefore === undefined) return getAnniversary(context, userId, anniversaryId);
  await runTransaction(context.database, async (transaction) => {
    const anniversary = await selectVisibleAnniversaries(transaction, userId)
      .selectAll()
      .where("anniversaries.id", "=", anniversaryId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    await transaction
      .updateTable("reminders")
      .set({ is_enabled: remind, days_before: remindDaysBefore })
      .where("anniversary_id", "=", anniversaryId)
      .where("user_id", "=", userId)
      .execute();
    await rescheduleReminders(transaction, anniversary, context.clock.now());
  });
  context.sockets.sendToUsers([userId], { type: "anniversaries.changed" });
  return getAnniversary(context, userId, anniversaryId);
}
