import { formatDate, joinDateParts, splitDate } from "../dates";
import type { CalendarSystem } from "./CalendarSystem";

function countMonthDays(year: number, month: number): number {
  // Day 0 of the following month is the last day of this one.
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export const solarCalendar: CalendarSystem = {
  convertFromSolar: (date) => ({ calendar: "solar", ...splitDate(date), isLeapMonth: false }),
  convertToSolar: ({ year, month, day }) =>
    joinDateParts({ year, month, day: Math.min(day, countMonthDays(year, month)) }),
  getValidationMessage(date) {
    if (date.isLeapMonth) return "Only the lunar calendar has leap months.";
    const dayCount = countMonthDays(date.year, date.month);
    if (date.day <= dayCount) return undefined;
    return `${formatDate(joinDateParts({ ...date, day: 1 }), "MMMM YYYY")} has only ${dayCount} days.`;
  },
};
