import { addToDate, splitDate, type CalendarDate } from "../dates";
import type { Visibility } from "../visibility";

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

/** Completes a sentence about a date, such as "is in 3 days". */
export function describeDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return "is today";
  if (daysLeft === 1) return "is tomorrow";
  if (daysLeft === -1) return "was yesterday";
  return daysLeft > 0 ? `is in ${daysLeft} days` : `was ${-daysLeft} days ago`;
}

/** An alert can be read on a locked screen, so that of a private anniversary leaves out the title. */
export function describeReminderAlert(
  { title, visibility }: { title: string; visibility: Visibility },
  daysLeft: number,
): { title: string; body: string } {
  return visibility === "private"
    ? { title: `A date you saved ${describeDaysLeft(daysLeft)}`, body: "Open Moonthread to see which." }
    : { title: `${title} ${describeDaysLeft(daysLeft)}`, body: "A day for the two of you." };
}

/** 09:00 on `date` in the time zone of the running device. */
export function getReminderTime(date: CalendarDate): Date {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, REMINDER_HOUR);
}
