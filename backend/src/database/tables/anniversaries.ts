import type { AnniversaryVisibility, CalendarDate, CalendarType, ReminderLeadDays } from "@moonthread/core";
import type { Generated } from "kysely";

export interface AnniversaryTables {
  anniversaries: {
    id: Generated<string>;
    owner_id: string;
    client_id: string;
    couple_id: string | null;
    title: string;
    calendar: CalendarType;
    year: number;
    month: number;
    day: number;
    is_leap_month: boolean;
    repeat_yearly: boolean;
    visibility: AnniversaryVisibility;
    version: Generated<number>;
    created_at: Date;
    deleted_at: Date | null;
  };
  reminders: {
    anniversary_id: string;
    user_id: string;
    is_enabled: boolean;
    days_before: ReminderLeadDays | null;
    due_date: CalendarDate | null;
    next_occurrence: CalendarDate | null;
  };
  device_schedules: { session_id: string; alert_ids: string[] };
}
