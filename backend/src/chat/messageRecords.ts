import {
  MESSAGE_EDIT_WINDOW_MS,
  type Instant,
  type Message,
  type MessageKind,
  type MessageStatus,
} from "@moonthread/core";
import { sql } from "kysely";

import type { MessageQuery } from "../access/messages";
import { addMilliseconds } from "../clock";

/** A stored message. `message.media` and `message.replyTo` are null until `presentMessages` adds them. */
export interface MessageRecord {
  message: Message;
  recipientId: string;
  replyToId: string | null;
}

// Subqueries in the select list, unlike joins, cannot change the plan that finds and orders the messages.
const FROM_CHAT = sql`FROM chats WHERE chats.id = messages.chat_id`;
const FROM_RECIPIENT = sql`FROM chat_members WHERE chat_id = messages.chat_id AND partner_id = messages.sender_id`;

/** A plain message has no file and no quote: it needs no lookup before storing, and is the same for every session. */
export function isPlainMessage(kind: MessageKind, replyToId: string | null): boolean {
  return kind === "text" && replyToId === null;
}

export function getEditDeadline(createdAt: Date): Instant {
  return addMilliseconds(createdAt, MESSAGE_EDIT_WINDOW_MS).toISOString();
}

export async function loadMessageRecords(query: MessageQuery): Promise<MessageRecord[]> {
  const rows = await query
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
  return rows.map((row) => ({
    recipientId: row.recipient_id,
    replyToId: row.reply_to_id,
    message: {
      id: row.id,
      chatId: row.chat_id,
      coupleId: row.couple_id,
      senderId: row.sender_id,
      clientId: row.client_id,
      seq: row.seq,
      rev: row.rev,
      kind: row.kind,
      text: row.text,
      media: null,
      status: row.status,
      replyTo: null,
      reactions: Object.entries(row.reactions).map(([userId, emoji]) => ({ userId, emoji })),
      editableUntil: row.text === null || row.closed_at ? null : getEditDeadline(row.created_at),
      editedAt: row.edited_at?.toISOString() ?? null,
      unsentAt: row.unsent_at?.toISOString() ?? null,
      playedAt: row.played_at?.toISOString() ?? null,
      createdAt: row.created_at.toISOString(),
    },
  }));
}
