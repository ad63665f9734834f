import { formatDate, joinDateParts, splitDate, type DateParts } from "../dates";
import type { CalendarSystem } from "./CalendarSystem";

function countMonthDays({ year, month }: DateParts): number {
  // Day 0 of the following month is the last day of this one.
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export const solarCalendar: CalendarSystem = {
  convertFromSolar: (date) => ({ calendar: "solar", ...splitDate(date), isLeapMonth: false }),
  convertToSolar: (date) => joinDateParts({ ...date, day: Math.min(date.day, countMonthDays(date)) }),
  getValidationMessage(date) {
    if (date.isLeapMonth) return "Only the lunar calendar has leap months.";
    const dayCount = countMonthDays(date);
    if (date.day <= dayCount) return undefined;
    return `${formatDate(joinDateParts({ ...date, day: 1 }), "MMMM YYYY")} has only ${dayCount} days.`;
  },
};
