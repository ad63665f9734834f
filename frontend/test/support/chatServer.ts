import { api, type Message } from "@moonthread/core/base";

import { CHAT, createMessage } from "./chatRecords";
import { InMemoryServer } from "./InMemoryServer";
import { createPage } from "./records";

export function createChatServer(messages: Message[] = [createMessage(1)], chat = CHAT) {
  return new InMemoryServer()
    .setHandler(api.getChat, () => chat)
    .setHandler(api.listChatChanges, () => ({ chat, items: [], rev: chat.rev, hasMore: false }))
    .setHandler(api.listMessages, () => ({
      ...createPage([...messages].reverse()),
      newerCursor: null,
      anchorId: null,
    }));
}
