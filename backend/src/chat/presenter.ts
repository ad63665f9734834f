import { MESSAGE_EDIT_WINDOW_MS, truncateText } from "@moonthread/core";
import type { MediaRef, Message, MessageQuote } from "@moonthread/core";

import { selectVisibleMessages } from "../access/messages";
import type { Session } from "../auth/Session";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import type { Row } from "../database/schema";
import { loadMediaRefs } from "../media/mediaRefs";
import type { MessageRecord } from "./messageRecords";

const QUOTE_EXCERPT_CHARACTERS = 140;

type QuotedRow = Pick<Row<"messages">, "id" | "sender_id" | "kind" | "text" | "unsent_at">;

/** Null when the message cannot be edited at any time. */
export function getEditDeadline(record: MessageRecord): Date | null {
  return record.text === null || record.closed_at ? null : addMilliseconds(record.created_at, MESSAGE_EDIT_WINDOW_MS);
}

/** A plain message has no file and no quote, so `buildMessage` alone presents it, identically for every session. */
export function isPlainMessage(record: Pick<MessageRecord, "kind" | "reply_to_id">): boolean {
  return record.kind === "text" && record.reply_to_id === null;
}

export function buildMessage(
  record: MessageRecord,
  media: MediaRef | null = null,
  replyTo: MessageQuote | null = null,
): Message {
  return {
    id: record.id,
    chatId: record.chat_id,
    coupleId: record.couple_id,
    senderId: record.sender_id,
    clientId: record.client_id,
    seq: record.seq,
    rev: record.rev,
    kind: record.kind,
    text: record.text,
    media,
    status: record.status,
    replyTo,
    reactions: Object.entries(record.reactions).map(([userId, emoji]) => ({ userId, emoji })),
    editableUntil: getEditDeadline(record)?.toISOString() ?? null,
    editedAt: record.edited_at?.toISOString() ?? null,
    unsentAt: record.unsent_at?.toISOString() ?? null,
    playedAt: record.played_at?.toISOString() ?? null,
    createdAt: record.created_at.toISOString(),
  };
}

function buildQuote(row: QuotedRow, media: MediaRef | null): MessageQuote {
  return {
    id: row.id,
    senderId: row.sender_id,
    kind: row.kind,
    text: row.text && truncateText(row.text, QUOTE_EXCERPT_CHARACTERS),
    media,
    isUnsent: row.unsent_at !== null,
  };
}

async function loadQuotedRows(
  context: ServerContext,
  session: Session,
  records: MessageRecord[],
): Promise<QuotedRow[]> {
  const quotedIds = records.flatMap((record) => record.reply_to_id ?? []);
  if (quotedIds.length === 0) return [];
  return selectVisibleMessages(context.database, session.userId, context.clock.now())
    .select(["id", "sender_id", "kind", "text", "unsent_at"])
    .where("id", "in", quotedIds)
    .execute();
}

/** Adds quotes and files, with links signed for `session`. */
export async function presentMessages(
  context: ServerContext,
  session: Session,
  records: MessageRecord[],
): Promise<Message[]> {
  const quotedRows = await loadQuotedRows(context, session, records);
  const mediaOwnerIds = new Set([...records, ...quotedRows].filter((row) => row.kind !== "text").map((row) => row.id));
  const mediaByOwner = await loadMediaRefs(context, session, "message", [...mediaOwnerIds]);
  const findMedia = (messageId: string): MediaRef | null => mediaByOwner.get(messageId)?.[0] ?? null;
  return records.map((record) => {
    const quotedRow = quotedRows.find((row) => row.id === record.reply_to_id);
    return buildMessage(record, findMedia(record.id), quotedRow && buildQuote(quotedRow, findMedia(quotedRow.id)));
  });
}

export async function presentMessage(
  context: ServerContext,
  session: Session,
  record: MessageRecord,
): Promise<Message> {
  const [message] = await presentMessages(context, session, [record]);
  return message as Message;
}
