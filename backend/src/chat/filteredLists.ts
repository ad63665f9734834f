import { createNotFoundError, PAGE_SIZE, type Message, type Page } from "@moonthread/core";
import { sql, type SqlBool } from "kysely";

import { selectChatMessages, type MessageQuery } from "../access/messages";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, decodeCursor } from "../database/pagination";
import { findChat, type ChatRow } from "./chatRows";
import { loadMessageRecords } from "./messageRecords";
import { presentMessages } from "./presenter";
import { foldSearchText } from "./searchText";

interface ListQuery {
  chatId?: string;
  cursor?: string;
}

async function listFilteredMessages(
  context: ServerContext,
  session: Session,
  { chatId, cursor }: ListQuery,
  applyFilter: (query: MessageQuery, chat: ChatRow) => MessageQuery,
): Promise<Page<Message>> {
  const chat = await findChat(context.database, session.userId, context.clock.now(), chatId);
  if (!chat && chatId) throw createNotFoundError();
  if (!chat) return { items: [], nextCursor: null };

  const beforeSeq = cursor ? Number(decodeCursor(cursor, ["integer"])[0]) : chat.last_seq + 1;
  const records = await loadMessageRecords(
    applyFilter(selectChatMessages(context.database, chat), chat)
      .where("seq", "<", beforeSeq)
      .where("unsent_at", "is", null)
      .orderBy("seq", "desc")
      .limit(PAGE_SIZE + 1),
  );
  const { items, nextCursor } = buildPage(records, (record) => [record.message.seq]);
  return { items: await presentMessages(context, session, items), nextCursor };
}

export function searchMessages(
  context: ServerContext,
  session: Session,
  listQuery: ListQuery & { query: string },
): Promise<Page<Message>> {
  const containsQuery = sql<SqlBool>`strpos(search_text, ${foldSearchText(listQuery.query)}) > 0`;
  return listFilteredMessages(context, session, listQuery, (query) => query.where(containsQuery));
}

export function listMediaMessages(
  context: ServerContext,
  session: Session,
  listQuery: ListQuery,
): Promise<Page<Message>> {
  return listFilteredMessages(context, session, listQuery, (query) => query.where("kind", "in", ["image", "video"]));
}

export function listUndeliveredMessages(
  context: ServerContext,
  session: Session,
  cursor?: string,
): Promise<Page<Message>> {
  return listFilteredMessages(context, session, { cursor }, (query, chat) =>
    query.where("seq", ">", chat.delivered_seq).where("sender_id", "!=", session.userId),
  );
}
