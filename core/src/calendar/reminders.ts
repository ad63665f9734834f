import { addToDate, type CalendarDate } from "../dates";

export const REMINDER_HOUR = 9;

export const REMINDER_LEAD_DAYS = [1, 3, 7] as const;
export type ReminderLeadDays = (typeof REMINDER_LEAD_DAYS)[number];

/** One user's own choice for one anniversary. */
export interface ReminderSettings {
  remind: boolean;
  /** Adds an earlier reminder while `remind` is on. */
  remindDaysBefore: ReminderLeadDays | null;
}

export interface Reminder {
  dueDate: CalendarDate;
  occurrenceDate: CalendarDate;
}

/** The reminders for `occurrences` that are due on or after `fromDate`, earliest first. */
export function listReminders(
  occurrences: CalendarDate[],
  { remind, remindDaysBefore }: ReminderSettings,
  fromDate: CalendarDate,
): Reminder[] {
  if (!remind) return [];
  return occurrences
    .flatMap((occurrenceDate) => {
      const earlyDates = remindDaysBefore ? [addToDate(occurrenceDate, -remindDaysBefore, "days")] : [];
      return [...earlyDates, occurrenceDate].map((dueDate) => ({ dueDate, occurrenceDate }));
    })
    .filter(({ dueDate }) => dueDate >= fromDate);
}

/** The server and each device derive the same id, which is how a reminder that both know of is shown once. */
export function getReminderAlertId(anniversaryId: string, dueDate: CalendarDate): string {
  return `reminder:${anniversaryId}:${dueDate}`;
}
