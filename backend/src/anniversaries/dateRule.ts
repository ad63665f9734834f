import { ApiError, calendarSystems, listOccurrences, type CalendarDate, type DateRule } from "@moonthread/core";

import type { Row } from "../database/schema";

export const DATE_RULE_COLUMNS = ["calendar", "year", "month", "day", "is_leap_month", "repeat_yearly"] as const;

export type DateRuleColumns = Pick<Row<"anniversaries">, (typeof DATE_RULE_COLUMNS)[number]>;

export function readDateRule(row: DateRuleColumns): DateRule {
  const { calendar, year, month, day } = row;
  return { calendar, year, month, day, isLeapMonth: row.is_leap_month, repeatYearly: row.repeat_yearly };
}

/** Throws `invalid_input`, naming the cause, when the original date does not exist. */
export function convertToColumns(rule: DateRule): DateRuleColumns {
  const { calendar, year, month, day } = rule;
  const message = calendarSystems[calendar].getValidationMessage(rule);
  if (message) throw new ApiError("invalid_input", message);
  return { calendar, year, month, day, is_leap_month: rule.isLeapMonth, repeat_yearly: rule.repeatYearly };
}

export function listRowOccurrences(row: DateRuleColumns, fromDate: CalendarDate, count?: number): CalendarDate[] {
  return listOccurrences(calendarSystems[row.calendar], readDateRule(row), fromDate, count);
}
