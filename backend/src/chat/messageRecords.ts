import type { MessageStatus } from "@moonthread/core";
import { sql } from "kysely";

import type { MessageQuery } from "../access/messages";
import type { Row } from "../database/schema";

/** A message with the state of its chat that is needed to present and deliver it. */
export interface MessageRecord extends Omit<Row<"messages">, "search_text"> {
  couple_id: string;
  closed_at: Date | null;
  recipient_id: string;
  status: MessageStatus;
}

// Subqueries in the select list, unlike joins, cannot change the plan that finds and orders the messages.
const FROM_CHAT = sql`FROM chats WHERE chats.id = messages.chat_id`;
const FROM_RECIPIENT = sql`FROM chat_members WHERE chat_id = messages.chat_id AND partner_id = messages.sender_id`;

export function loadMessageRecords(query: MessageQuery): Promise<MessageRecord[]> {
  return query
    .select(["id", "chat_id", "seq", "rev", "sender_id", "client_id", "kind", "text", "reply_to_id", "reactions"])
    .select(["created_at", "edited_at", "unsent_at", "played_at"])
    .select([
      sql<string>`(SELECT couple_id ${FROM_CHAT})`.as("couple_id"),
      sql<Date | null>`(SELECT closed_at ${FROM_CHAT})`.as("closed_at"),
      sql<string>`(SELECT user_id ${FROM_RECIPIENT})`.as("recipient_id"),
      sql<MessageStatus>`(
        SELECT CASE WHEN seq <= read_seq THEN 'read' WHEN seq <= delivered_seq THEN 'delivered' ELSE 'sent' END
        ${FROM_RECIPIENT})`.as("status"),
    ])
    .execute();
}
