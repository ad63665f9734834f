import type { CalendarDate } from "@moonthread/core/base";

export interface DateFieldProps {
  label: string;
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  error?: string;
}
