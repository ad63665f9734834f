import { truncateText, type AssistantRequest } from "@moonthread/core";
import { sql } from "kysely";

import { selectOwnAiMessages } from "../access/assistant";
import type { Database, Row, Transaction } from "../database/schema";

const MAX_TITLE_CHARACTERS = 60;

export interface StoredQuestion {
  id: string;
  conversation: Row<"ai_conversations">;
}

function upsertConversation(
  transaction: Transaction,
  userId: string,
  request: AssistantRequest,
  text: string,
  now: Date,
): Promise<Row<"ai_conversations">> {
  const changes = {
    mode: request.mode,
    role_name: request.roleName,
    anniversary_id: request.anniversaryId,
    updated_at: now,
  };
  const title = truncateText(text.replace(/\s+/g, " "), MAX_TITLE_CHARACTERS);
  return transaction
    .insertInto("ai_conversations")
    .values({ ...changes, user_id: userId, id: request.conversationId, title, created_at: now })
    .onConflict((conflict) =>
      conflict.columns(["user_id", "id"]).doUpdateSet({ ...changes, activity_seq: sql`DEFAULT` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function storeQuestion(
  transaction: Transaction,
  userId: string,
  request: AssistantRequest,
  text: string,
  now: Date,
): Promise<StoredQuestion> {
  const conversation = await upsertConversation(transaction, userId, request, text, now);
  if (request.isRetry) {
    const lastQuestion = await selectOwnAiMessages(transaction, userId)
      .where("conversation_id", "=", conversation.id)
      .where("role", "=", "user")
      .select(["id", "text"])
      .orderBy("seq", "desc")
      .limit(1)
      .executeTakeFirst();
    if (lastQuestion?.text === text) return { id: lastQuestion.id, conversation };
  }
  const { id } = await transaction
    .insertInto("ai_messages")
    .values({ user_id: userId, conversation_id: conversation.id, role: "user", text, created_at: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  return { id, conversation };
}

export async function storeHelpNotice(database: Database, questionId: string): Promise<void> {
  await database.updateTable("ai_messages").set({ has_help_notice: true }).where("id", "=", questionId).execute();
}

/** Replaces any earlier reply to the question. Stores nothing if the question was deleted in the meantime. */
export async function storeReply(
  transaction: Transaction,
  question: StoredQuestion,
  reply: Pick<Row<"ai_messages">, "id" | "text" | "created_at">,
): Promise<void> {
  const { user_id: userId, id: conversationId } = question.conversation;
  const questionRow = await selectOwnAiMessages(transaction, userId)
    .where("id", "=", question.id)
    .select("id")
    .forUpdate()
    .executeTakeFirst();
  if (!questionRow) return;
  await transaction.deleteFrom("ai_messages").where("question_id", "=", question.id).execute();
  await transaction
    .insertInto("ai_messages")
    .values({ ...reply, user_id: userId, conversation_id: conversationId, role: "assistant", question_id: question.id })
    .execute();
}
