import { MINUTE_MS, type Message } from "@moonthread/core";
import { CompiledQuery } from "kysely";

import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import type { MessageDraft } from "./drafts";
import { getEditDeadline, type MessageRecord } from "./messageRecords";

const RATE_WINDOW_MS = MINUTE_MS;
const MAX_SENDS_PER_WINDOW = 1000;

/** The function is in `migrations/004_chat.sql`. Its rows come as one JSON value, which is the quickest to parse. */
const APPEND_SQL = `
  SELECT coalesce(json_agg(json_build_array(draft_index, chat_id, couple_id, partner_id, seq, rev)), '[]') AS appended
  FROM append_messages($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`;

interface AppendResult {
  appended: [draftIndex: number, chatId: string, coupleId: string, partnerId: string, seq: number, rev: number][];
}

/** The number of messages that one user may send in a minute. */
export function getSendLimit({ settings }: ServerContext): number {
  return Math.ceil(MAX_SENDS_PER_WINDOW * settings.rateLimitScale);
}

/** An array literal of ids or enum values. pg would escape each element, which these do not need. */
function formatTokenArray(tokens: (string | null)[]): string {
  return `{${tokens.map((token) => token ?? "NULL").join()}}`;
}

function buildParameters(drafts: MessageDraft[], now: Date, maxWindowCount: number): unknown[] {
  return [
    formatTokenArray(drafts.map((draft) => draft.id)),
    formatTokenArray(drafts.map((draft) => draft.senderId)),
    formatTokenArray(drafts.map((draft) => draft.expectedCoupleId)),
    drafts.map((draft) => draft.clientId),
    formatTokenArray(drafts.map((draft) => draft.kind)),
    drafts.map((draft) => draft.text),
    drafts.map((draft) => draft.searchText),
    formatTokenArray(drafts.map((draft) => draft.replyToId)),
    now,
    maxWindowCount,
    RATE_WINDOW_MS,
  ];
}

function buildRecords(drafts: MessageDraft[], [result]: AppendResult[], now: Date): (MessageRecord | undefined)[] {
  const rowsByIndex = new Map(result?.appended.map((row) => [row[0], row]));
  const [createdAt, editDeadline] = [now.toISOString(), getEditDeadline(now)];
  return drafts.map((draft, index) => {
    const row = rowsByIndex.get(index);
    if (!row) return undefined;
    const [, chatId, coupleId, recipientId, seq, rev] = row;
    const message: Message = {
      id: draft.id,
      chatId,
      coupleId,
      senderId: draft.senderId,
      clientId: draft.clientId,
      seq,
      rev,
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
    return { message, recipientId, replyToId: draft.replyToId };
  });
}

/** Stores `drafts` with one statement and one commit. The result is undefined for each draft that was skipped. */
export async function appendBatch(
  context: ServerContext,
  drafts: MessageDraft[],
): Promise<(MessageRecord | undefined)[]> {
  const now = context.clock.now();
  const values = buildParameters(drafts, now, getSendLimit(context));
  const { rows } = await context.pool.query<AppendResult>({ name: "append_messages", text: APPEND_SQL, values });
  return buildRecords(drafts, rows, now);
}

/** Stores a draft whose chat `transaction` has locked. The caller has checked the rate limit and the `clientId`. */
export async function appendToLockedChat(
  transaction: Transaction,
  draft: MessageDraft,
  now: Date,
): Promise<MessageRecord> {
  const query = CompiledQuery.raw(APPEND_SQL, buildParameters([draft], now, Number.MAX_SAFE_INTEGER));
  const { rows } = await transaction.executeQuery<AppendResult>(query);
  const [record] = buildRecords([draft], rows, now);
  if (!record) throw new Error(`append_messages skipped draft ${draft.id} although its chat is locked`);
  return record;
}
