import { getDateInZone, truncateText, type CalendarDate, type MessageKind } from "@moonthread/core";
import { sql } from "kysely";

import type { Collection, WithFiles } from "../Collection";
import type { ExportScope } from "../ExportScope";
import { buildDirectoryName } from "../fileNames";
import { renderBubble, renderFile, renderGroups, renderUserText } from "../keepsake/fragments";
import { buildHtml, type Html } from "../keepsake/html";
import { selectExportedChats, selectExportedMessages } from "../queries";

const MAX_QUOTE_CHARACTERS = 80;

interface ExportedChat {
  id: string;
  partnerId: string;
  partner: string;
  closedAt: Date | null;
}

interface ExportedMessage {
  id: string;
  seq: number;
  senderId: string;
  kind: MessageKind;
  text: string | null;
  replyToId: string | null;
  /** The start of the text, or else the kind, of the message that this one answers. */
  quote: string | null;
  /** Maps a user id to that user's emoji. */
  reactions: Record<string, string>;
  createdAt: Date;
  editedAt: Date | null;
  unsentAt: Date | null;
}

const KIND_LABELS = { text: "Message", image: "Photo", video: "Video", voice: "Voice message" };

async function loadQuotes(scope: ExportScope, messageIds: string[]): Promise<Map<string | null, string>> {
  if (messageIds.length === 0) return new Map();
  const messages = await selectExportedMessages(scope)
    .select(["id", "kind", "text"])
    .where("id", "in", messageIds)
    .execute();
  return new Map(
    messages.map(({ id, kind, text }) => [id, text ? truncateText(text, MAX_QUOTE_CHARACTERS) : KIND_LABELS[kind]]),
  );
}

async function loadMessages(scope: ExportScope, afterSeq: number, limit: number): Promise<ExportedMessage[]> {
  const messages = await selectExportedMessages(scope)
    .select(["id", "seq", "sender_id as senderId", "kind", "text", "reply_to_id as replyToId", "reactions"])
    .select(["created_at as createdAt", "edited_at as editedAt", "unsent_at as unsentAt"])
    .select(sql<string | null>`NULL`.as("quote"))
    .where("seq", ">", afterSeq)
    .orderBy("seq")
    .limit(limit)
    .execute();
  const quotedIds = messages.flatMap((message) => message.replyToId ?? []);
  const quotes = await loadQuotes(scope, quotedIds);
  for (const message of messages) message.quote = quotes.get(message.replyToId) ?? null;
  return messages;
}

function createChatCollection(scope: ExportScope, chat: ExportedChat, index: number): Collection<ExportedMessage> {
  const { session, nickname, timeZone } = scope;
  const timeFormat = new Intl.DateTimeFormat("en-GB", { timeStyle: "short", timeZone });
  const getDate = (message: ExportedMessage): CalendarDate => getDateInZone(message.createdAt, timeZone);

  function renderMessage(message: WithFiles<ExportedMessage>): Html {
    const isOwn = message.senderId === session.userId;
    const sender = isOwn ? nickname : chat.partner;
    if (message.unsentAt) return buildHtml`<p class="note"><bdi>${sender}</bdi> unsent a message</p>`;
    const quote = message.quote && buildHtml`<blockquote dir="auto">${message.quote}</blockquote>`;
    return renderBubble({
      isOwn,
      sender,
      content: buildHtml`${quote}${message.files.map(renderFile)}${renderUserText(message.text)}`,
      footnote: `${message.editedAt ? "edited · " : ""}${timeFormat.format(message.createdAt)}`,
      reactions: Object.values(message.reactions).join(""),
    });
  }

  return {
    section: "chats",
    directory: `chats/${buildDirectoryName(index, chat.partner)}`,
    title: `Chat with ${chat.partner}`,
    metadata: {
      id: chat.id,
      closedAt: chat.closedAt,
      nicknames: { [session.userId]: nickname, [chat.partnerId]: chat.partner },
    },
    fileOwnerType: "message",
    canHaveFiles: (message) => message.kind !== "text",
    pageSize: 1000,
    loadItems: (previous, limit) => loadMessages({ ...scope, chatId: chat.id }, previous?.seq ?? 0, limit),
    getDate,
    renderItems: (messages) =>
      renderGroups(messages, "day", getDate, (group) => buildHtml`${group.map(renderMessage)}`),
  };
}

/** The open chat, then the closed ones. */
export async function listChatCollections(scope: ExportScope): Promise<Collection[]> {
  const chats = await selectExportedChats(scope)
    .innerJoin("users", "users.id", "chat_members.partner_id")
    .select(["chats.id", "partner_id as partnerId", "nickname as partner", "closed_at as closedAt"])
    .orderBy("closed_at", "desc")
    .execute();
  return chats.map((chat, index) => createChatCollection(scope, chat, index));
}
