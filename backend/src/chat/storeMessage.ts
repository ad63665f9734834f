import { ApiError, createNotFoundError, type MediaKind, type MessageKind } from "@moonthread/core";

import { selectChatMessages, selectVisibleMessages } from "../access/messages";
import type { ServerContext } from "../context";
import type { Row, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { attachMedia } from "../media/attachments";
import { appendToLockedChat, getSendLimit } from "./appendMessages";
import { lockOpenChat } from "./chatRows";
import type { MessageDraft } from "./drafts";
import { loadMessageRecords, type MessageRecord } from "./messageRecords";

const MESSAGE_KINDS_BY_MEDIA_KIND: Record<MediaKind, MessageKind> = { image: "image", video: "video", audio: "voice" };

async function checkSendRate(
  context: ServerContext,
  transaction: Transaction,
  chat: Row<"chats">,
  senderId: string,
): Promise<void> {
  const sendLimit = getSendLimit(context);
  if (chat.rate_window_expires_at <= context.clock.now() || chat.last_seq - chat.rate_window_seq < sendLimit) return;
  const { sendCount } = await selectChatMessages(transaction, chat)
    .select((builder) => builder.fn.countAll<number>().as("sendCount"))
    .where("seq", ">", chat.rate_window_seq)
    .where("sender_id", "=", senderId)
    .executeTakeFirstOrThrow();
  if (sendCount >= sendLimit) {
    throw new ApiError("rate_limited", `You've reached the limit of ${sendLimit} messages. Try again in a minute.`);
  }
}

async function checkQuotedMessage(transaction: Transaction, chat: Row<"chats">, quotedId: string): Promise<void> {
  const row = await selectChatMessages(transaction, chat).select("id").where("id", "=", quotedId).executeTakeFirst();
  if (!row) throw createNotFoundError();
}

/** Stores one draft in its own transaction, or throws the reason. A repeated `clientId` returns the original. */
export function storeMessage(
  context: ServerContext,
  draft: MessageDraft,
  objectKey?: string,
): Promise<{ record: MessageRecord; isRepeat: boolean }> {
  return runTransaction(context.database, async (transaction) => {
    const chat = await lockOpenChat(context, transaction, draft.senderId);
    const now = context.clock.now();
    const [original] = await loadMessageRecords(
      selectVisibleMessages(transaction, draft.senderId, now).where("id", "=", draft.id),
    );
    if (original) return { record: original, isRepeat: true };

    if (!chat) throw new ApiError("not_paired", "Pair with your partner to chat.");
    if (draft.expectedCoupleId && draft.expectedCoupleId !== chat.couple_id) {
      throw new ApiError("not_paired", "This message was written for a chat that has closed.");
    }
    await checkSendRate(context, transaction, chat, draft.senderId);
    if (draft.replyToId) await checkQuotedMessage(transaction, chat, draft.replyToId);

    const record = await appendToLockedChat(transaction, draft, now);
    if (objectKey) {
      const owner = { type: "message", id: draft.id } as const;
      const [file] = await attachMedia(transaction, draft.senderId, owner, [objectKey]);
      if (!file || MESSAGE_KINDS_BY_MEDIA_KIND[file.kind] !== draft.kind) {
        throw new ApiError("invalid_input", "That file doesn't match this kind of message.");
      }
    }
    return { record, isRepeat: false };
  });
}
