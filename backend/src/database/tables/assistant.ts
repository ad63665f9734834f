import type { AssistantMode, AssistantTurn, CalendarDate } from "@moonthread/core";
import type { Generated } from "kysely";

export interface AssistantTables {
  ai_conversations: {
    user_id: string;
    id: string;
    mode: AssistantMode;
    role_name: string | null;
    title: string;
    anniversary_id: string | null;
    created_at: Date;
    updated_at: Date;
    activity_seq: Generated<number>;
  };
  ai_messages: {
    id: Generated<string>;
    seq: Generated<number>;
    user_id: string;
    conversation_id: string;
    role: AssistantTurn["role"];
    text: string;
    question_id: string | null;
    has_help_notice: Generated<boolean>;
    created_at: Date;
  };
  ai_daily_usage: { user_id: string; day: CalendarDate; time_zone: string; reply_count: number };
  ai_reservations: {
    reply_id: Generated<string>;
    user_id: string;
    question_id: string;
    day: CalendarDate;
    process_id: string;
    expires_at: Date;
  };
}
