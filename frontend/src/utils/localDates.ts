import { joinDateParts, splitDate, type CalendarDate } from "@moonthread/core/base";

/** Reads the local date fields. `toISOString` would move the day in zones far from UTC. */
export function convertToCalendarDate(date: Date): CalendarDate {
  return joinDateParts({ year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() });
}

/** Returns local noon, which exists on every day; midnight is skipped where daylight saving starts at 00:00. */
export function convertToLocalNoon(date: CalendarDate): Date {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, 12);
}
