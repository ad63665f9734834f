import { createNotFoundError, type Chat, type ChatChanges, type Page } from "@moonthread/core";

import { selectChatMessages, selectVisibleChats } from "../access/messages";
import { isNotBlocked } from "../access/users";
import type { Session } from "../auth/Session";
import { countRetentionDaysLeft } from "../clock";
import type { ServerContext } from "../context";
import { buildPage, selectPage } from "../database/pagination";
import type { Database } from "../database/schema";
import { presentUserSummary } from "../users/summaries";
import { findChat, type ChatRow } from "./chatRows";
import { loadMessageRecords } from "./messageRecords";
import { presentMessages } from "./presenter";

const REVS_PER_CHANGES_PAGE = 200;
/** Only this many of the latest messages count as unread, which bounds the cost of opening a chat. */
const MAX_UNREAD_COUNT = 1000;

async function presentChat(context: ServerContext, database: Database, session: Session, chat: ChatRow): Promise<Chat> {
  const unreadCount = selectChatMessages(database, chat)
    .select((builder) => builder.fn.countAll<number>().filterWhere("sender_id", "=", chat.partner_id).as("count"))
    .where("seq", ">", Math.max(chat.read_seq, chat.last_seq - MAX_UNREAD_COUNT))
    .where("seq", "<=", chat.last_seq)
    .where("unsent_at", "is", null);
  const partner = await database
    .selectFrom("chat_members")
    .innerJoin("users", "users.id", "chat_members.user_id")
    .select(["id", "nickname", "avatar_key", "delivered_seq", "read_seq", unreadCount.as("unread_count")])
    .select(isNotBlocked(session.userId, "users.id").as("is_profile_visible"))
    .where("chat_id", "=", chat.id)
    .where("user_id", "=", chat.partner_id)
    .executeTakeFirstOrThrow();
  return {
    id: chat.id,
    coupleId: chat.couple_id,
    partner: presentUserSummary(
      context,
      session,
      partner.is_profile_visible ? partner : { ...partner, avatar_key: null },
    ),
    epoch: chat.epoch,
    rev: chat.last_rev,
    lastSeq: chat.last_seq,
    deliveredSeq: chat.delivered_seq,
    readSeq: chat.read_seq,
    partnerDeliveredSeq: partner.delivered_seq,
    partnerReadSeq: partner.read_seq,
    unreadCount: partner.unread_count ?? 0,
    closedAt: chat.closed_at?.toISOString() ?? null,
    daysLeft: chat.closed_at && countRetentionDaysLeft(chat.closed_at, context.clock.now()),
  };
}

export async function getChat(context: ServerContext, session: Session, chatId?: string): Promise<Chat> {
  const chat = await findChat(context.database, session.userId, context.clock.now(), chatId);
  if (!chat) throw createNotFoundError();
  return presentChat(context, context.database, session, chat);
}

export async function listChatChanges(
  context: ServerContext,
  session: Session,
  { chatId, afterRev }: { chatId?: string; afterRev: number },
): Promise<ChatChanges> {
  // One snapshot, so that the chat's revision and unread count describe exactly these messages.
  const snapshot = context.database.transaction().setIsolationLevel("repeatable read");
  const { chat, records } = await snapshot.execute(async (transaction) => {
    const chatRow = await findChat(transaction, session.userId, context.clock.now(), chatId);
    if (!chatRow) throw createNotFoundError();
    const changedMessages = selectChatMessages(transaction, chatRow)
      .where("rev", ">", afterRev)
      .where("rev", "<=", afterRev + REVS_PER_CHANGES_PAGE)
      .orderBy("rev");
    return {
      chat: await presentChat(context, transaction, session, chatRow),
      records: await loadMessageRecords(changedMessages),
    };
  });
  const rev = Math.min(chat.rev, afterRev + REVS_PER_CHANGES_PAGE);
  return { chat, items: await presentMessages(context, session, records), rev, hasMore: rev < chat.rev };
}

export async function listClosedChats(context: ServerContext, session: Session, cursor?: string): Promise<Page<Chat>> {
  const query = selectVisibleChats(context.database, session.userId, context.clock.now())
    .selectAll()
    .where("closed_at", "is not", null)
    .$narrowType<{ closed_at: Date }>();
  const rows = await selectPage(query, ["closed_at", "id"], cursor).execute();
  const { items, nextCursor } = buildPage(rows, (row) => [row.closed_at, row.id]);
  return {
    items: await Promise.all(items.map((row) => presentChat(context, context.database, session, row))),
    nextCursor,
  };
}
