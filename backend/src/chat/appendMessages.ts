import { MINUTE_MS, type MessageKind } from "@moonthread/core";
import { CompiledQuery } from "kysely";

import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import type { MessageRecord } from "./messageRecords";

const RATE_WINDOW_MS = MINUTE_MS;
const MAX_SENDS_PER_WINDOW = 1000;

/** The function is defined in `migrations/004_chat.sql`. */
const APPEND_SQL = "SELECT * FROM append_messages($1, $2, $3, $4)";

export interface MessageDraft {
  id: string;
  sender_id: string;
  expected_couple_id: string | null;
  client_id: string;
  kind: MessageKind;
  text: string | null;
  search_text: string | null;
  reply_to_id: string | null;
}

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
  return [JSON.stringify(drafts), now, maxWindowCount, RATE_WINDOW_MS];
}

function buildRecords(drafts: MessageDraft[], rows: AppendedRow[], now: Date): (MessageRecord | undefined)[] {
  const rowsByIndex = new Map(rows.map((row) => [row.draft_index, row]));
  return drafts.map((draft, index) => {
    const row = rowsByIndex.get(index);
    if (!row) return undefined;
    return {
      id: draft.id,
      chat_id: row.chat_id,
      seq: row.seq,
      rev: row.rev,
      sender_id: draft.sender_id,
      client_id: draft.client_id,
      kind: draft.kind,
      text: draft.text,
      reply_to_id: draft.reply_to_id,
      reactions: {},
      created_at: now,
      edited_at: null,
      unsent_at: null,
      played_at: null,
      couple_id: row.couple_id,
      closed_at: null,
      recipient_id: row.partner_id,
      status: "sent",
    };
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

/** Stores a draft whose chat `transaction` has locked. The caller has checked the rate limit and the `client_id`. */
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
