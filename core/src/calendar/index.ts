export * from "./CalendarSystem";
export * from "./occurrences";
export * from "./reminders";
export * from "./solarCalendar";
