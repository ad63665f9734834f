import {
  addToDate,
  calendarSystems,
  countDaysBetween,
  getReminderTime,
  listLunarMonths,
  nextOccurrence,
} from "@moonthread/core";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { getLatestDueDate } from "../../src/anniversaries/reminderJob";
import { corpusDirectory, readCorpusCsv } from "../support/corpus";

const corpusTest = test.skipIf(!corpusDirectory);

function createRule(calendar, year, month, day, options = {}) {
  return { calendar, year, month, day, isLeapMonth: false, repeatYearly: true, ...options };
}

const OCCURRENCE_CASES = [
  ["today counts", createRule("solar", 2020, 5, 20), "2027-05-20", "2027-05-20"],
  ["a passed date moves to next year", createRule("solar", 2020, 5, 20), "2027-05-21", "2028-05-20"],
  ["29 February falls on the 28th in a common year", createRule("solar", 2020, 2, 29), "2027-01-01", "2027-02-28"],
  ["29 February stays in a leap year", createRule("solar", 2020, 2, 29), "2027-03-01", "2028-02-29"],
  ["nothing occurs before the original date", createRule("solar", 2031, 5, 20), "2027-01-01", "2031-05-20"],
  [
    "a single date stays in the past",
    createRule("solar", 2020, 5, 20, { repeatYearly: false }),
    "2027-01-01",
    "2020-05-20",
  ],
  ["Mid-Autumn converts to its solar date", createRule("lunar", 2020, 8, 15), "2025-01-01", "2025-10-06"],
  ["January is still the previous lunar year", createRule("lunar", 2000, 12, 8), "2025-01-02", "2025-01-07"],
  [
    "a leap month is used in a year that has it",
    createRule("lunar", 2017, 6, 1, { isLeapMonth: true }),
    "2025-03-01",
    "2025-07-25",
  ],
  [
    "a missing leap month becomes the normal month",
    createRule("lunar", 2017, 6, 1, { isLeapMonth: true }),
    "2024-03-01",
    "2024-07-06",
  ],
  ["a normal month never falls in the leap month", createRule("lunar", 2017, 6, 1), "2025-06-26", "2026-07-14"],
  ["day 30 of a short month falls on day 29", createRule("lunar", 2023, 12, 30), "2025-01-01", "2025-01-28"],
  ["month 9 of 2057 follows the Observatory", createRule("lunar", 2020, 9, 1), "2057-03-01", "2057-09-28"],
] as const;

describe.each([
  ["America/New_York", "2027-07-01T13:00:00.000Z"],
  ["Europe/Berlin", "2027-07-01T07:00:00.000Z"],
  ["Australia/Sydney", "2027-06-30T23:00:00.000Z"],
])("with TZ=%s", (processZone, expectedReminderTime) => {
  beforeAll(() => void vi.stubEnv("TZ", processZone));
  afterAll(() => void vi.unstubAllEnvs());

  test("a device's reminder is at 09:00 in its own zone", () => {
    expect(getReminderTime("2027-07-01").toISOString()).toBe(expectedReminderTime);
  });

  test.each(OCCURRENCE_CASES)("%s", (_name, rule, today, expected) => {
    expect(nextOccurrence(rule, today)).toBe(expected);
  });

  corpusTest("every reference anniversary has its expected date and days left", () => {
    const rows = readCorpusCsv("calendar/next-occurrence.csv");
    expect(rows).toHaveLength(146);
    for (const row of rows) {
      const flags = { isLeapMonth: row.is_leap_month === "true", repeatYearly: row.repeat_yearly === "true" };
      const date = nextOccurrence(createRule(row.calendar, +row.year, +row.month, +row.day, flags), row.today);
      expect([date, countDaysBetween(row.today, date)], row.case).toEqual([row.next_occurrence, +row.days_left]);
    }
  });

  corpusTest("every lunar month of 1901 to 2100 matches the Observatory's tables", () => {
    const months = Array.from({ length: 200 }, (_item, index) => 1901 + index).flatMap((year) =>
      listLunarMonths(year).map((month) =>
        [year, month.month, month.isLeapMonth, month.firstDay, month.dayCount].join(),
      ),
    );
    expect(months).toEqual(readCorpusCsv("calendar/lunar-months.csv").map((row) => Object.values(row).join()));
  });

  corpusTest("the server's reminder becomes due exactly at each reference 09:00", () => {
    const rows = readCorpusCsv("calendar/nine-oclock.csv");
    expect(rows).toHaveLength(42);
    for (const { zone, date, utc_instant: instant } of rows) {
      const dueDates = [-1, 0].map((offsetMs) => getLatestDueDate(new Date(Date.parse(instant) + offsetMs), zone));
      expect(dueDates, zone).toEqual([addToDate(date, -1, "days"), date]);
    }
  });
});

corpusTest("a device's reminder is at each reference 09:00", ({ onTestFinished }) => {
  onTestFinished(() => void vi.unstubAllEnvs());
  for (const { zone, date, utc_instant: instant } of readCorpusCsv("calendar/nine-oclock.csv")) {
    vi.stubEnv("TZ", zone);
    expect(getReminderTime(date), zone).toEqual(new Date(instant));
  }
});

test("every day of a year with a leap month converts to a lunar date and back", () => {
  const { convertFromSolar, convertToSolar, getValidationMessage } = calendarSystems.lunar;
  for (let date = "2025-01-01"; date < "2026-03-01"; date = addToDate(date, 1, "days")) {
    expect(getValidationMessage(convertFromSolar(date))).toBeUndefined();
    expect(convertToSolar(convertFromSolar(date))).toBe(date);
  }
});
