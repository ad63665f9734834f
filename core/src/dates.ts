import moment from "moment";

import { DAY_MS } from "./limits";

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and string order equals date order. */
export type CalendarDate = string;

/** An instant as an ISO 8601 string in UTC. */
export type Instant = string;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

const DATE_FORMAT = "YYYY-MM-DD";

// UTC has no daylight saving, so every day is 24 hours long whatever the process's zone is.
function parseDate(date: CalendarDate): moment.Moment {
  // `Date` reads this format as UTC, much faster than moment does.
  return moment.utc(Date.parse(date));
}

export function isCalendarDate(value: string): boolean {
  return moment.utc(value, DATE_FORMAT, true).isValid();
}

export function joinDateParts({ year, month, day }: DateParts): CalendarDate {
  return `${String(year).padStart(4, "0")}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

export function splitDate(date: CalendarDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Adding months or years clamps to the last day of the resulting month. */
export function addToDate(date: CalendarDate, amount: number, unit: "days" | "months" | "years"): CalendarDate {
  // Every lunar conversion adds days, which needs no clamping and so no moment object.
  const result =
    unit === "days" ? new Date(Date.parse(date) + amount * DAY_MS) : parseDate(date).add(amount, unit).toDate();
  return joinDateParts({ year: result.getUTCFullYear(), month: result.getUTCMonth() + 1, day: result.getUTCDate() });
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return moment.duration(Date.parse(endDate) - Date.parse(startDate)).asDays();
}

export function countDaysTogether(startDate: CalendarDate, today: CalendarDate): number {
  // Moving the couple's time zone west can put `today` one day before `startDate`.
  return Math.max(1, countDaysBetween(startDate, today) + 1);
}

/** `pattern` uses moment's format tokens. */
export function formatDate(date: CalendarDate, pattern = "D MMM YYYY"): string {
  return parseDate(date).format(pattern);
}

/** Formats in the time zone of the running device. `pattern` uses moment's format tokens. */
export function formatInstant(instant: Instant | Date, pattern: string): string {
  // Lists call this for every row, and `Date` parses much faster than moment.
  return moment(new Date(instant)).format(pattern);
}

// Constructing a DateTimeFormat costs about 100 times as much as using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names ignore case; a lower-case key keeps the cache bounded by the number of zones.
  const cacheKey = timeZone.toLowerCase();
  let formatter = dateFormatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", { timeZone, year: "numeric", month: "2-digit", day: "2-digit" });
    dateFormatters.set(cacheKey, formatter);
  }
  return formatter;
}

export function getDateInZone(instant: Date, timeZone: string): CalendarDate {
  const [month, day, year] = getDateFormatter(timeZone).format(instant).split("/");
  return `${year}-${month}-${day}`;
}

/** Accepts IANA names only: newer engines also accept offsets such as "+08:00", whose sign PostgreSQL inverts. */
export function isTimeZone(value: string): boolean {
  try {
    getDateFormatter(value);
    return /^[a-z]/i.test(value);
  } catch {
    return false;
  }
}
