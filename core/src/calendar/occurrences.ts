import { addToDate, type CalendarDate } from "../dates";
import type { CalendarSystem, DateRule } from "./CalendarSystem";

const LISTED_OCCURRENCE_COUNT = 6;
/** At any instant, the dates in two time zones differ by at most this many days. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;
/** More days than any date in the supported years can have left. */
const FIRST_PAST_RANK = 100_000;

/**
 * The first `count` occurrences on or after both `fromDate` and the original date. A rule that does not repeat has one
 * occurrence, its original date, which is returned even when it is before `fromDate`.
 */
export function listOccurrences(
  system: CalendarSystem,
  rule: DateRule,
  fromDate: CalendarDate,
  count: number = LISTED_OCCURRENCE_COUNT,
): [CalendarDate, ...CalendarDate[]] {
  if (!rule.repeatYearly) return [system.convertToSolar(rule)];
  const { calendar, month, day, isLeapMonth } = rule;
  const getOccurrence = (year: number): CalendarDate =>
    system.convertToSolar({ calendar, year, month, day, isLeapMonth });
  const startYear = Math.max(rule.year, system.convertFromSolar(fromDate).year);
  const startYearDate = getOccurrence(startYear);
  const firstYear = startYearDate < fromDate ? startYear + 1 : startYear;
  const dates: [CalendarDate, ...CalendarDate[]] = [firstYear === startYear ? startYearDate : getOccurrence(firstYear)];
  while (dates.length < count) dates.push(getOccurrence(firstYear + dates.length));
  return dates;
}

/** The earliest date that it can be anywhere while it is `today` somewhere. */
export function getEarliestDateWorldwide(today: CalendarDate): CalendarDate {
  return addToDate(today, -MAX_ZONE_DIFFERENCE_DAYS, "days");
}

/** Picks from the result of `listOccurrences`, so it needs no calendar: the first date not past, or else the last. */
export function pickNextOccurrence(occurrences: CalendarDate[], today: CalendarDate): CalendarDate {
  return occurrences.find((date) => date >= today) ?? occurrences.at(-1) ?? today;
}

/** A non-negative sort key: coming dates by days left, then past dates from the most recent. */
export function getCountdownRank(daysLeft: number): number {
  return daysLeft >= 0 ? daysLeft : FIRST_PAST_RANK - daysLeft;
}
