import { ApiError, createNotFoundError, getDateInZone, PAGE_SIZE } from "@moonthread/core";
import type { api, CalendarDate, MessagePage, RouteQuery } from "@moonthread/core";

import { selectChatMessages } from "../access/messages";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Database } from "../database/schema";
import { getUserTimeZone } from "../users/timeZone";
import { findChat, type ChatRow } from "./chatRows";
import { loadMessageRecords } from "./messageRecords";
import { presentMessages } from "./presenter";

type HistoryQuery = RouteQuery<typeof api.listMessages>;

/** Inclusive. `seq` has no gaps, so a page is a range, and costs the same at any depth in a chat of any size. */
interface PageRange {
  firstSeq: number;
  lastSeq: number;
  anchorSeq?: number;
}

function parseCursor(cursor: string): HistoryQuery {
  const [, direction, seq] = /^(before|after)-(\d{1,15})$/.exec(cursor) ?? [];
  if (!direction) throw new ApiError("invalid_input", "cursor must come from a previous page.");
  return direction === "before" ? { beforeSeq: Number(seq) } : { afterSeq: Number(seq) };
}

async function findSeqById(database: Database, chat: ChatRow, messageId: string): Promise<number> {
  const row = await selectChatMessages(database, chat).select("seq").where("id", "=", messageId).executeTakeFirst();
  if (!row) throw createNotFoundError();
  return row.seq;
}

/** Finds the first message on or after `date`, else the last. A binary search saves every send an index write. */
async function findSeqByDate(database: Database, chat: ChatRow, date: CalendarDate): Promise<number> {
  const timeZone = await getUserTimeZone(database, chat.user_id);
  let [lowSeq, highSeq] = [1, chat.last_seq];
  while (lowSeq < highSeq) {
    const middleSeq = Math.floor((lowSeq + highSeq) / 2);
    const row = await selectChatMessages(database, chat)
      .select("created_at")
      .where("seq", "=", middleSeq)
      .executeTakeFirstOrThrow();
    if (getDateInZone(row.created_at, timeZone) >= date) highSeq = middleSeq;
    else lowSeq = middleSeq + 1;
  }
  return lowSeq;
}

function centerRange(chat: ChatRow, anchorSeq: number, pageSize: number): PageRange {
  const lastSeq = Math.min(chat.last_seq, Math.max(pageSize, anchorSeq + Math.floor(pageSize / 2)));
  return { firstSeq: lastSeq - pageSize + 1, lastSeq, anchorSeq };
}

async function resolveRange(database: Database, chat: ChatRow, query: HistoryQuery): Promise<PageRange> {
  const pageSize = query.limit ?? PAGE_SIZE;
  const { beforeSeq = Infinity, afterSeq, aroundId, date } = query.cursor ? parseCursor(query.cursor) : query;
  if (afterSeq !== undefined) return { firstSeq: afterSeq + 1, lastSeq: afterSeq + pageSize };
  if (aroundId) return centerRange(chat, await findSeqById(database, chat, aroundId), pageSize);
  if (date) return centerRange(chat, await findSeqByDate(database, chat, date), pageSize);
  const lastSeq = Math.min(chat.last_seq, beforeSeq - 1);
  return { firstSeq: lastSeq - pageSize + 1, lastSeq };
}

export async function listMessages(
  context: ServerContext,
  session: Session,
  query: HistoryQuery,
): Promise<MessagePage> {
  const { database, clock } = context;
  const chat = await findChat(database, session.userId, clock.now(), query.chatId);
  if (!chat && (query.chatId || query.aroundId)) throw createNotFoundError();
  if (!chat) return { items: [], nextCursor: null, newerCursor: null, anchorId: null };

  const { firstSeq, lastSeq, anchorSeq } = await resolveRange(database, chat, query);
  const records = await loadMessageRecords(
    selectChatMessages(database, chat).where("seq", ">=", firstSeq).where("seq", "<=", lastSeq).orderBy("seq", "desc"),
  );
  return {
    items: await presentMessages(context, session, records),
    nextCursor: firstSeq > 1 ? `before-${firstSeq}` : null,
    newerCursor: lastSeq < chat.last_seq ? `after-${Math.max(0, lastSeq)}` : null,
    anchorId: records.find(({ message }) => message.seq === anchorSeq)?.message.id ?? null,
  };
}
