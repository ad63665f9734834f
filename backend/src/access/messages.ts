import type { SelectQueryBuilder } from "kysely";

import { getRetentionCutoff } from "../clock";
import type { Database, Tables } from "../database/schema";

export type ChatQuery = SelectQueryBuilder<Tables, "chats" | "chat_members", object>;
export type MessageQuery = SelectQueryBuilder<Tables, "messages", object>;

/** The viewer's open chat and their closed chats within the retention period, joined to the viewer's member row. */
export function selectVisibleChats(database: Database, viewerId: string, now: Date): ChatQuery {
  return database
    .selectFrom("chats")
    .innerJoin("chat_members", "chat_members.chat_id", "chats.id")
    .where("chat_members.user_id", "=", viewerId)
    .where((builder) => builder("chats.closed_at", "is", null).or("chats.closed_at", ">", getRetentionCutoff(now)));
}

/** The messages of `selectVisibleChats`. Unsent ones are included, and hold no content. */
export function selectVisibleMessages(database: Database, viewerId: string, now: Date): MessageQuery {
  const chatIds = selectVisibleChats(database, viewerId, now).select("chats.id");
  return database.selectFrom("messages").where("messages.chat_id", "in", chatIds);
}

/** The messages of `chat`, which must be a row of `selectVisibleChats`. */
export function selectChatMessages(database: Database, chat: { id: string }): MessageQuery {
  return database.selectFrom("messages").where("messages.chat_id", "=", chat.id);
}

/** For jobs and for delivery between processes, which have no viewer. */
export function selectUnfilteredMessages(database: Database): MessageQuery {
  return database.selectFrom("messages");
}
