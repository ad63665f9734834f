import type { CalendarDate, DateParts } from "../dates";

export const CALENDAR_TYPES = ["solar", "lunar"] as const;
export type CalendarType = (typeof CALENDAR_TYPES)[number];

/** The range of the Hong Kong Observatory's conversion tables. */
export const MIN_CALENDAR_YEAR = 1901;
export const MAX_CALENDAR_YEAR = 2100;

/** A date as its own calendar writes it: for a lunar date, `year` is the lunar year. */
export interface OriginalDate extends DateParts {
  calendar: CalendarType;
  isLeapMonth: boolean;
}

export interface DateRule extends OriginalDate {
  repeatYearly: boolean;
}

export interface CalendarSystem {
  convertFromSolar(date: CalendarDate): OriginalDate;
  /** A leap month that the year lacks becomes the normal month, and a day past the month's end becomes its last day. */
  convertToSolar(date: OriginalDate): CalendarDate;
  /** Says why `date` does not exist, in words for the user; undefined when it does exist. */
  getValidationMessage(date: OriginalDate): string | undefined;
}
