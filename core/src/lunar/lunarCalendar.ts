import type { CalendarSystem, OriginalDate } from "../calendar";
import { addToDate, countDaysBetween, splitDate, type CalendarDate } from "../dates";
import { listLunarMonths, type LunarMonth } from "./lunarMonths";

/** Falls back to the normal month when the year lacks the leap month. */
export function getLunarMonth({ year, month, isLeapMonth }: OriginalDate): LunarMonth {
  const [normalMonth, leapMonth] = listLunarMonths(year).filter((candidate) => candidate.month === month);
  if (!normalMonth) throw new RangeError(`month must be an integer from 1 to 12, got ${month}`);
  return isLeapMonth && leapMonth ? leapMonth : normalMonth;
}

function convertFromSolar(date: CalendarDate, year: number = splitDate(date).year): OriginalDate {
  const currentMonth = listLunarMonths(year).findLast(({ firstDay }) => firstDay <= date);
  // A date before Lunar New Year belongs to the previous lunar year.
  if (!currentMonth) return convertFromSolar(date, year - 1);
  const { month, isLeapMonth, firstDay } = currentMonth;
  return { calendar: "lunar", year, month, day: countDaysBetween(firstDay, date) + 1, isLeapMonth };
}

export const lunarCalendar: CalendarSystem = {
  convertFromSolar,
  convertToSolar(date) {
    const { firstDay, dayCount } = getLunarMonth(date);
    return addToDate(firstDay, Math.min(date.day, dayCount) - 1, "days");
  },
  getValidationMessage(date) {
    const { month, isLeapMonth, dayCount } = getLunarMonth(date);
    if (date.isLeapMonth && !isLeapMonth) return `Lunar year ${date.year} has no leap month ${month}.`;
    if (date.day <= dayCount) return undefined;
    return `${isLeapMonth ? "Leap month" : "Month"} ${month} of lunar year ${date.year} has only ${dayCount} days.`;
  },
};
