import { api, type Message } from "@moonthread/core/base";

import type { Account, OutboxOperation } from "@/services/account/Account";
import { getCachedUser } from "@/services/account/currentUser";

import { getChatReplica } from "./ChatReplica";
import { fillChatDraft } from "./draft";

/** This is a stored format. */
export type MessageChange = { messageId: string } & (
  { type: "edit"; text: string } | { type: "react"; emoji: string | null } | { type: "unsend" } | { type: "play" }
);

const DESCRIPTIONS: Record<MessageChange["type"], string> = {
  edit: "Chat: an edit",
  react: "Chat: a reaction",
  unsend: "Chat: unsending a message",
  play: "Chat: marking a voice message as played",
};

const FAILURE_NOTICES = {
  edit: "Your edit wasn't saved.",
  react: "Your reaction wasn't saved.",
  unsend: "That message wasn't unsent.",
};

function requestChange({ client }: Account, change: MessageChange): Promise<Message> {
  const params = { id: change.messageId };
  switch (change.type) {
    case "edit":
      return client.call(api.editMessage, { params, body: { text: change.text } });
    case "react":
      return client.call(api.setMessageReaction, { params, body: { emoji: change.emoji } });
    case "unsend":
      return client.call(api.unsendMessage, { params });
    case "play":
      return client.call(api.markVoicePlayed, { params });
  }
}

export const changeMessageOperation: OutboxOperation<MessageChange> = {
  name: "chat.changeMessage",
  describeEntry: ({ payload }) => DESCRIPTIONS[payload.type],
  async sendEntry(account, { payload }) {
    getChatReplica(account).applyMessage(await requestChange(account, payload));
  },
  handleFailure(account, { clientId, coupleId, payload: change }, error) {
    // The thread draws pending changes from the outbox, so removing the entry rolls the change back.
    account.outbox.removeEntry(clientId);
    if (change.type === "edit" && coupleId === getCachedUser(account).coupleId) fillChatDraft(account, change.text);
    if (change.type !== "play") account.showNotice(`${FAILURE_NOTICES[change.type]} ${error.message}`);
  },
};

/** Changes to one message are sent in order. */
export function changeMessage(account: Account, change: MessageChange): void {
  account.outbox.enqueueEntry(changeMessageOperation, change, { queueKey: `chat:message:${change.messageId}` });
}
