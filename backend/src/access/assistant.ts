import type { SelectQueryBuilder } from "kysely";

import type { Database, Tables } from "../database/schema";

/** A conversation with the assistant is visible to its user only. */
export function selectOwnAiConversations(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, "ai_conversations", object> {
  return database.selectFrom("ai_conversations").where("ai_conversations.user_id", "=", userId);
}

export function selectOwnAiMessages(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, "ai_messages", object> {
  return database.selectFrom("ai_messages").where("ai_messages.user_id", "=", userId);
}
