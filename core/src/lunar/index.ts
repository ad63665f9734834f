import { listOccurrences, solarCalendar, type CalendarSystem, type CalendarType, type DateRule } from "../calendar";
import type { CalendarDate } from "../dates";
import { lunarCalendar } from "./lunarCalendar";

export { getLunarMonth } from "./lunarCalendar";
export { listLunarMonths } from "./lunarMonths";

export const calendarSystems: Record<CalendarType, CalendarSystem> = { solar: solarCalendar, lunar: lunarCalendar };

/** The first occurrence on or after both `today` and the original date; the original date if `rule` does not repeat. */
export function nextOccurrence(rule: DateRule, today: CalendarDate): CalendarDate {
  return listOccurrences(calendarSystems[rule.calendar], rule, today, 1)[0];
}
