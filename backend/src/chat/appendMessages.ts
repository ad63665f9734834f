import { MINUTE_MS, type Message } from "@moonthread/core";
import { CompiledQuery } from "kysely";

import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import type { MessageDraft } from "./drafts";
import { getEditDeadline, type MessageRecord } from "./messageRecords";

const RATE_WINDOW_MS = MINUTE_MS;
const MAX_SENDS_PER_WINDOW = 1000;

/** The function is defined in `migrations/004_chat.sql`. */
const APPEND_SQL = "SELECT * FROM append_messages($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)";
const DRAFT_PARAMETERS = [
  "id",
  "senderId",
  "expectedCoupleId",
  "clientId",
  "kind",
  "text",
  "searchText",
  "replyToId",
] as const;

interface AppendedRow {
  draft_index: number;
  chat_id: string;
  couple_id: string;
  partner_id: string;
  seq: number;
  rev: number;
}

/** The number of messages that one user may send in a minute. */
export function getSendLimit({ settings }: ServerContext): number {
  return Math.ceil(MAX_SENDS_PER_WINDOW * settings.rateLimitScale);
}

function buildParameters(drafts: MessageDraft[], now: Date, maxWindowCount: number): unknown[] {
  const draftArrays = DRAFT_PARAMETERS.map((fieldName) => drafts.map((draft) => draft[fieldName]));
  return [...draftArrays, now, maxWindowCount, RATE_WINDOW_MS];
}

function buildRecords(drafts: MessageDraft[], rows: AppendedRow[], now: Date): (MessageRecord | undefined)[] {
  const rowsByIndex = new Map(rows.map((row) => [row.draft_index, row]));
  const [createdAt, editDeadline] = [now.toISOString(), getEditDeadline(now)];
  return drafts.map((draft, index) => {
    const row = rowsByIndex.get(index);
    if (!row) return undefined;
    const message: Message = {
      id: draft.id,
      chatId: row.chat_id,
      coupleId: row.couple_id,
      senderId: draft.senderId,
      clientId: draft.clientId,
      seq: row.seq,
      rev: row.rev,
      kind: draft.kind,
      text: draft.text,
      media: null,
      status: "sent",
      replyTo: null,
      reactions: [],
      editableUntil: draft.text === null ? null : editDeadline,
      editedAt: null,
      unsentAt: null,
      playedAt: null,
      createdAt,
    };
    return { message, recipientId: row.partner_id, replyToId: draft.replyToId };
  });
}

/** Stores `drafts` with one statement and one commit. The result is undefined for each draft that was skipped. */
export async function appendBatch(
  context: ServerContext,
  drafts: MessageDraft[],
): Promise<(MessageRecord | undefined)[]> {
  const now = context.clock.now();
  const values = buildParameters(drafts, now, getSendLimit(context));
  const { rows } = await context.pool.query<AppendedRow>({ name: "append_messages", text: APPEND_SQL, values });
  return buildRecords(drafts, rows, now);
}

/** Stores a draft whose chat `transaction` has locked. The caller has checked the rate limit and the `clientId`. */
export async function appendToLockedChat(
  transaction: Transaction,
  draft: MessageDraft,
  now: Date,
): Promise<MessageRecord> {
  const query = CompiledQuery.raw(APPEND_SQL, buildParameters([draft], now, Number.MAX_SAFE_INTEGER));
  const { rows } = await transaction.executeQuery<AppendedRow>(query);
  const [record] = buildRecords([draft], rows, now);
  if (!record) throw new Error(`append_messages skipped draft ${draft.id} although its chat is locked`);
  return record;
}
