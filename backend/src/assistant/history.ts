import { createNotFoundError, PAGE_SIZE, type AiConversation, type AiMessage, type Page } from "@moonthread/core";

import { selectOwnAiConversations, selectOwnAiMessages } from "../access/assistant";
import type { ServerContext } from "../context";
import { buildPage, decodeCursor } from "../database/pagination";
import { selectActiveReservations } from "./dailyLimit";

function decodeSeqCursor(cursor: string | undefined): number {
  return cursor ? Number(decodeCursor(cursor, ["integer"])[0]) : Number.MAX_SAFE_INTEGER;
}

export async function checkConversationExists(
  { database }: ServerContext,
  userId: string,
  conversationId: string,
): Promise<void> {
  const row = await selectOwnAiConversations(database, userId)
    .where("id", "=", conversationId)
    .select("id")
    .executeTakeFirst();
  if (!row) throw createNotFoundError();
}

export async function listConversations(
  { database }: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<AiConversation>> {
  const rows = await selectOwnAiConversations(database, userId)
    .where("activity_seq", "<", decodeSeqCursor(cursor))
    .selectAll()
    .orderBy("activity_seq", "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = buildPage(rows, (row) => [row.activity_seq]);
  const items = page.items.map((row) => ({
    id: row.id,
    userId,
    mode: row.mode,
    roleName: row.role_name,
    title: row.title,
    anniversaryId: row.anniversary_id,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  }));
  return { ...page, items };
}

export async function listMessages(
  context: ServerContext,
  userId: string,
  conversationId: string,
  cursor: string | undefined,
): Promise<Page<AiMessage>> {
  await checkConversationExists(context, userId, conversationId);
  const awaitedIds = selectActiveReservations(context.database, userId, context.clock.now()).select(
    "ai_reservations.question_id",
  );
  const rows = await selectOwnAiMessages(context.database, userId)
    .where("conversation_id", "=", conversationId)
    .where("seq", "<", decodeSeqCursor(cursor))
    .selectAll()
    .select((builder) => builder("id", "in", awaitedIds).$castTo<boolean>().as("is_awaiting_reply"))
    .orderBy("seq", "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = buildPage(rows, (row) => [row.seq]);
  const items = page.items.map((row) => ({
    id: row.id,
    conversationId,
    role: row.role,
    text: row.text,
    helpNotice: row.has_help_notice ? context.settings.assistant.helpNotice : null,
    isAwaitingReply: row.is_awaiting_reply,
    createdAt: row.created_at.toISOString(),
  }));
  return { ...page, items };
}

/** Deletes one conversation, or all of the user's when `conversationId` is omitted. */
export async function deleteConversations(
  context: ServerContext,
  userId: string,
  conversationId?: string,
): Promise<void> {
  const query = context.database.deleteFrom("ai_conversations").where("user_id", "=", userId);
  await (conversationId === undefined ? query : query.where("id", "=", conversationId)).execute();
  context.sockets.sendToUsers([userId], { type: "assistant.changed" });
}
