import { ApiError, createNotFoundError, MINUTE_MS, type Message } from "@moonthread/core";
import { sql, type Updateable } from "kysely";

import { selectChatMessages, selectVisibleMessages } from "../access/messages";
import { lockUsers } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Tables, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { releaseMedia } from "../media/attachments";
import { lockOpenChat, type ChatRow } from "./chatRows";
import { deliverMessage } from "./delivery";
import { loadMessageRecords, type MessageRecord } from "./messageRecords";
import { presentMessage } from "./presenter";
import { foldSearchText } from "./searchText";

const CHANGES_PER_USER: RateLimit = { name: "changes to messages", maxCount: 600, windowMs: MINUTE_MS };

type MessageChanges = Updateable<Tables["messages"]>;

/** Returns undefined when the request has already taken effect, and throws when it is refused. */
type DecideChanges = (message: Message, now: Date) => MessageChanges | undefined;

/** Gives the message a new `rev`, and its replies too when their quote changes. Returns them all in `rev` order. */
async function saveChanges(
  transaction: Transaction,
  chat: ChatRow,
  messageId: string,
  changes: MessageChanges,
): Promise<MessageRecord[]> {
  const messages = selectChatMessages(transaction, chat);
  const messageRev = chat.last_rev + 1;
  await transaction.updateTable("messages").set(changes).set({ rev: messageRev }).where("id", "=", messageId).execute();

  const replies = "text" in changes ? await messages.select("id").where("reply_to_id", "=", messageId).execute() : [];
  if (replies.length > 0) {
    await transaction
      .updateTable("messages")
      .set({ rev: sql`${messageRev}::bigint + array_position(${replies.map((reply) => reply.id)}::uuid[], id)` })
      .where("reply_to_id", "=", messageId)
      .execute();
  }
  const lastRev = messageRev + replies.length;
  await transaction.updateTable("chats").set({ last_rev: lastRev }).where("id", "=", chat.id).execute();
  return loadMessageRecords(messages.where("rev", ">=", messageRev).where("rev", "<=", lastRev).orderBy("rev"));
}

async function changeMessage(
  context: ServerContext,
  session: Session,
  messageId: string,
  decideChanges: DecideChanges,
): Promise<Message> {
  await enforceRateLimit(context, CHANGES_PER_USER, session.userId);
  const { record, changedRecords } = await runTransaction(context.database, async (transaction) => {
    // Releasing a file updates the user's row, which an unpairing locks before the chat.
    await lockUsers(transaction, [session.userId]);
    const chat = await lockOpenChat(context, transaction, session.userId);
    const now = context.clock.now();
    const [record] = await loadMessageRecords(
      selectVisibleMessages(transaction, session.userId, now).where("id", "=", messageId),
    );
    if (!record) throw createNotFoundError();
    if (record.message.chatId !== chat?.id)
      throw new ApiError("not_paired", "This chat is closed, so it can't be changed.");

    const changes = decideChanges(record.message, now);
    if (!changes) return { record, changedRecords: [] };
    if (changes.unsent_at) await releaseMedia(transaction, "message", [messageId]);
    return { record, changedRecords: await saveChanges(transaction, chat, messageId, changes) };
  });
  for (const changedRecord of changedRecords) await deliverMessage(context, "message.updated", changedRecord);
  return presentMessage(context, session, changedRecords[0] ?? record);
}

export function editMessage(
  context: ServerContext,
  session: Session,
  messageId: string,
  text: string,
): Promise<Message> {
  return changeMessage(context, session, messageId, (message, now) => {
    if (message.senderId !== session.userId) throw new ApiError("forbidden", "You can only edit your own messages.");
    if (message.text === text) return undefined;
    if (!message.editableUntil) throw new ApiError("conflict", "This message has no text to edit.");
    if (now > new Date(message.editableUntil))
      throw new ApiError("forbidden", "A message can be edited for 24 hours after it is sent.");
    return { text, search_text: foldSearchText(text), edited_at: now };
  });
}

export function unsendMessage(context: ServerContext, session: Session, messageId: string): Promise<Message> {
  return changeMessage(context, session, messageId, (message, now) => {
    if (message.senderId !== session.userId) throw new ApiError("forbidden", "You can only unsend your own messages.");
    if (message.unsentAt) return undefined;
    return { text: null, search_text: null, reply_to_id: null, reactions: {}, edited_at: null, unsent_at: now };
  });
}

export function setMessageReaction(
  context: ServerContext,
  session: Session,
  messageId: string,
  emoji: string | null,
): Promise<Message> {
  return changeMessage(context, session, messageId, (message) => {
    const reactions = Object.fromEntries(message.reactions.map((reaction) => [reaction.userId, reaction.emoji]));
    const { [session.userId]: currentEmoji = null, ...otherReactions } = reactions;
    if (currentEmoji === emoji) return undefined;
    if (message.unsentAt) throw new ApiError("conflict", "This message was unsent.");
    return { reactions: emoji ? { ...otherReactions, [session.userId]: emoji } : otherReactions };
  });
}

export function markVoicePlayed(context: ServerContext, session: Session, messageId: string): Promise<Message> {
  return changeMessage(context, session, messageId, (message, now) => {
    if (message.kind !== "voice") throw new ApiError("invalid_input", "This isn't a voice message.");
    return message.senderId !== session.userId && !message.playedAt ? { played_at: now } : undefined;
  });
}
