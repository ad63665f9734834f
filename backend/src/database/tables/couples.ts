import type { CalendarDate } from "@moonthread/core";
import type { Generated } from "kysely";

export interface CoupleTables {
  couples: {
    id: Generated<string>;
    user_a_id: string;
    user_b_id: string;
    start_date: CalendarDate;
    time_zone: string;
    created_at: Date;
    ended_at: Date | null;
  };
  couple_members: { user_id: string; partner_id: string; couple_id: string };
  pair_requests: {
    id: Generated<string>;
    sender_id: string;
    recipient_id: string;
    start_date: CalendarDate;
    time_zone: string;
    created_at: Date;
  };
}
