import type { Database, TableQuery } from "../database/schema";

/** A conversation with the assistant is visible to its user only. */
export function selectOwnAiConversations(database: Database, userId: string): TableQuery<"ai_conversations"> {
  return database.selectFrom("ai_conversations").where("ai_conversations.user_id", "=", userId);
}

export function selectOwnAiMessages(database: Database, userId: string): TableQuery<"ai_messages"> {
  return database.selectFrom("ai_messages").where("ai_messages.user_id", "=", userId);
}
