import { truncateText, type MediaRef, type Message, type MessageQuote } from "@moonthread/core";

import { selectVisibleMessages } from "../access/messages";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Row } from "../database/schema";
import { loadMediaRefs } from "../media/mediaRefs";
import type { MessageRecord } from "./messageRecords";

const QUOTE_EXCERPT_CHARACTERS = 140;

type QuotedRow = Pick<Row<"messages">, "id" | "sender_id" | "kind" | "text" | "unsent_at">;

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
  const quotedIds = records.flatMap((record) => record.replyToId ?? []);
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
  const mediaOwnerIds = [...records.map((record) => record.message), ...quotedRows]
    .filter(({ kind }) => kind !== "text")
    .map(({ id }) => id);
  const mediaByOwner = await loadMediaRefs(context, session, "message", mediaOwnerIds);
  const findMedia = (messageId: string): MediaRef | null => mediaByOwner.get(messageId)?.[0] ?? null;
  return records.map(({ message, replyToId }) => {
    const quotedRow = quotedRows.find((row) => row.id === replyToId);
    const replyTo = quotedRow ? buildQuote(quotedRow, findMedia(quotedRow.id)) : null;
    return { ...message, media: findMedia(message.id), replyTo };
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
