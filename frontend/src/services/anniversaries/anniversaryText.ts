import { formatDate, splitDate, type CalendarDate, type DateRule, type OriginalDate } from "@moonthread/core/base";

import { formatCount, formatNumber } from "@/utils/format";

/** A countdown's number and its unit, which are set in different type sizes. */
export function splitCountdown(daysLeft: number, futureSuffix = ""): { amount: string; unit: string } {
  if (daysLeft === 0) return { amount: "Today", unit: "" };
  const unit = Math.abs(daysLeft) === 1 ? "day" : "days";
  return { amount: formatNumber(Math.abs(daysLeft)), unit: unit + (daysLeft < 0 ? " ago" : futureSuffix) };
}

/** For example "Today", "3 days left" or "47 days ago". */
export function formatDaysRemaining(daysLeft: number): string {
  const { amount, unit } = splitCountdown(daysLeft, " left");
  return `${amount} ${unit}`.trim();
}

export function formatLunarDate({ month, day, isLeapMonth }: OriginalDate): string {
  return `Lunar ${isLeapMonth ? "leap " : ""}${month}/${day}`;
}

/** How many years after the original date `occurrence` is, in the rule's own calendar. */
export function countYears(rule: DateRule, occurrence: CalendarDate): number {
  const { year, month } = splitDate(occurrence);
  // Lunar months 11 and 12 can fall in January or February of the following solar year.
  const isInNextSolarYear = rule.calendar === "lunar" && rule.month >= 11 && month <= 2;
  return year - rule.year - (isInNextSolarYear ? 1 : 0);
}

/** For example "Lunar 7/7 · 8 Aug" or "14 Feb · 3 years". `pattern` formats a day and month. */
export function describeOccurrence(
  anniversary: DateRule & { nextOccurrence: CalendarDate; daysLeft: number },
  pattern = "D MMM",
): string {
  const { nextOccurrence, daysLeft } = anniversary;
  const needsYear = daysLeft < 0 || daysLeft >= 365;
  const solarDate = formatDate(nextOccurrence, needsYear ? `${pattern} YYYY` : pattern);
  if (anniversary.calendar === "lunar") return `${formatLunarDate(anniversary)} · ${solarDate}`;
  if (!anniversary.repeatYearly) return daysLeft < 0 ? solarDate : `${solarDate} · once`;
  const yearCount = countYears(anniversary, nextOccurrence);
  return yearCount > 0 ? `${solarDate} · ${formatCount(yearCount, "year")}` : solarDate;
}
