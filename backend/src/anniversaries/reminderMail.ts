import { getSessionExpiryCutoff } from "../auth/sessions";
import { matchAny } from "../database/arrays";
import type { Database, Transaction } from "../database/schema";
import { enqueueJobs, type JobType } from "../jobs/queue";
import type { CreatedNotification } from "../notifications/create";

export const REMINDER_MAIL_JOB: JobType<{ userId: string }> = { name: "send_reminder_mail" };

/** With graphile-worker's backoff the last attempt is about four hours after the first, while "today" is still true. */
const MAX_MAIL_ATTEMPTS = 10;

export async function saveDeviceSchedule(database: Database, sessionId: string, alertIds: string[]): Promise<void> {
  await database
    .insertInto("device_schedules")
    .values({ session_id: sessionId, alert_ids: alertIds })
    .onConflict((conflict) => conflict.column("session_id").doUpdateSet({ alert_ids: alertIds }))
    .execute();
}

/** Queues one e-mail for each user with a reminder in `reminders` that none of their devices has scheduled. */
export async function enqueueReminderMails(
  transaction: Transaction,
  reminders: CreatedNotification[],
  now: Date,
): Promise<void> {
  const userIds = reminders.map((reminder) => reminder.userId);
  const schedules = await transaction
    .selectFrom("sessions")
    .innerJoin("device_schedules", "device_schedules.session_id", "sessions.id")
    .select(["sessions.user_id", "device_schedules.alert_ids"])
    .where("sessions.user_id", "=", matchAny(userIds))
    .where("sessions.last_used_at", ">", getSessionExpiryCutoff(now))
    .execute();
  const scheduledKeys = new Set(schedules.flatMap((row) => row.alert_ids.map((alertId) => row.user_id + alertId)));
  const unscheduledReminders = reminders.filter(({ userId, dedupeKey }) => !scheduledKeys.has(userId + dedupeKey));
  const payloads = [...new Set(unscheduledReminders.map(({ userId }) => userId))].map((userId) => ({ userId }));
  await enqueueJobs(transaction, REMINDER_MAIL_JOB, payloads, MAX_MAIL_ATTEMPTS);
}
