import type { MessageKind, MessageQuote } from "@moonthread/core/base";

import type { Account, OutboxOperation } from "@/services/account/Account";
import type { LocalFile } from "@/services/media/LocalFile";

import { getMessageKind, summarizeMessage } from "./messageSummary";

/** This is a stored format. */
export interface OutgoingMessage {
  kind: MessageKind;
  text: string | null;
  replyTo: MessageQuote | null;
}

export const sendMessageOperation: OutboxOperation<OutgoingMessage> = {
  name: "chat.sendMessage",
  describeEntry: ({ payload }) => `Chat: ${summarizeMessage(payload)}`,
  async sendEntry({ socket }, { clientId, coupleId, payload: { kind, text, replyTo } }, [objectKey]) {
    const media = objectKey ? { objectKey } : null;
    // The ack carries the stored message, which `startChatSync` applies before the entry is removed.
    await socket.sendRequest(
      { type: "message.send", clientId, coupleId, kind, text, media, replyToId: replyTo?.id },
      "message.ack",
    );
  },
};

/** Texts share one queue, so they leave in order and wait for no upload. Returns the message's `clientId`. */
export function sendText(account: Account, text: string, replyTo: MessageQuote | null = null): string {
  return account.outbox.enqueueEntry(sendMessageOperation, { kind: "text", text, replyTo }, { queueKey: "chat:text" });
}

/** Sends one message for each of `files`, in order. The first has the quote and the last has the caption. */
export function sendFiles(account: Account, files: LocalFile[], caption = "", replyTo?: MessageQuote): void {
  const queueKey = `chat:files:${files[0]?.name}`;
  for (const file of files) {
    const message: OutgoingMessage = {
      kind: getMessageKind(file.kind),
      text: file === files.at(-1) && caption !== "" ? caption : null,
      replyTo: file === files[0] && replyTo ? replyTo : null,
    };
    account.outbox.enqueueEntry(sendMessageOperation, message, { queueKey, files: [file] });
  }
}
