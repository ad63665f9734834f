import type { MessageKind } from "@moonthread/core";
import type { Generated } from "kysely";

export interface ChatTables {
  chats: {
    id: string;
    couple_id: string;
    epoch: Generated<string>;
    last_seq: Generated<number>;
    last_rev: Generated<number>;
    rate_window_seq: Generated<number>;
    rate_window_expires_at: Generated<Date>;
    closed_at: Date | null;
  };
  chat_members: {
    chat_id: string;
    user_id: string;
    partner_id: string;
    delivered_seq: Generated<number>;
    read_seq: Generated<number>;
    is_mail_sent: Generated<boolean>;
  };
  messages: {
    chat_id: string;
    seq: number;
    rev: number;
    id: string;
    sender_id: string;
    created_at: Date;
    client_id: string;
    kind: MessageKind;
    text: string | null;
    search_text: string | null;
    reply_to_id: string | null;
    reactions: Generated<Record<string, string>>;
    edited_at: Date | null;
    unsent_at: Date | null;
    played_at: Date | null;
  };
  user_presence: { user_id: string; process_ids: string[]; last_seen_at: Date };
}
