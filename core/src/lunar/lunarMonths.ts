// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Every workspace that imports this file needs it.
/// <reference path="./lunar-javascript.d.ts" />
import lunarLibrary from "lunar-javascript";

import type { CalendarDate } from "../dates";

export interface LunarMonth {
  month: number;
  isLeapMonth: boolean;
  firstDay: CalendarDate;
  dayCount: number;
}

/**
 * The new moon of 28 September 2057 falls within a minute of midnight. The library starts month 9 a day later than the
 * Hong Kong Observatory, whose tables we follow. Keyed by the library's first day.
 */
const OBSERVATORY_CORRECTIONS: Record<CalendarDate, Partial<LunarMonth>> = {
  "2057-08-30": { dayCount: 29 },
  "2057-09-29": { firstDay: "2057-09-28", dayCount: 30 },
};

// The library computes each year astronomically, and caches only the latest.
const monthsByYear = new Map<number, LunarMonth[]>();

function computeLunarMonths(year: number): LunarMonth[] {
  return lunarLibrary.LunarYear.fromYear(year)
    .getMonthsInYear()
    .map((month) => {
      const firstDay = lunarLibrary.Solar.fromJulianDay(month.getFirstJulianDay()).toYmd();
      return {
        month: Math.abs(month.getMonth()),
        isLeapMonth: month.getMonth() < 0,
        firstDay,
        dayCount: month.getDayCount(),
        ...OBSERVATORY_CORRECTIONS[firstDay],
      };
    });
}

/** The 12 or 13 months of a lunar year, in order. A leap month follows the normal month of the same number. */
export function listLunarMonths(year: number): LunarMonth[] {
  let months = monthsByYear.get(year);
  if (!months) {
    months = computeLunarMonths(year);
    monthsByYear.set(year, months);
  }
  return months;
}
