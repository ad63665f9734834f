import { countDaysBetween, formatDate, splitDate, type CalendarDate } from "@moonthread/core/base";

export function formatMemoryDate(date: CalendarDate, today: CalendarDate): string {
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  return splitDate(date).year === splitDate(today).year ? formatDate(date, "ddd D MMM") : formatDate(date);
}
