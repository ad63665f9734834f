import { sendMessage } from "@moonthread/backend/test/support/chat";
import { createTestVoice, uploadMedia } from "@moonthread/backend/test/support/media";
import { waitUntil } from "@moonthread/backend/test/support/waitUntil";
import { api, DAY_MS, MINUTE_MS, type MessageSendFrame } from "@moonthread/core";

import { PAST_EXCHANGES, RECENT_MESSAGES, type DemoMessage } from "./conversation";
import type { DemoSeeder, DemoUser } from "./DemoSeeder";
import { drawPicture } from "./pictures";

const MESSAGE_INTERVAL_MS = 1.5 * MINUTE_MS;

async function uploadAttachment(
  sender: DemoUser,
  { photo, voiceDurationSec }: DemoMessage,
  seed: number,
): Promise<Pick<MessageSendFrame, "kind" | "media">> {
  if (photo) return { kind: "image", media: await uploadMedia(sender, await drawPicture(photo, seed), "image") };
  if (!voiceDurationSec) return { kind: "text" };
  const recording = await createTestVoice({ durationSec: voiceDurationSec });
  return { kind: "voice", media: await uploadMedia(sender, recording, "audio") };
}

export const seedChat: DemoSeeder = async ({ users, setRecordAge }) => {
  const sockets = { mei: await users.mei.openSocket(), jun: await users.jun.openSocket() };
  const messageIds: string[] = [];

  async function sendExchange(messages: DemoMessage[], startTimeMs: number): Promise<void> {
    for (const [index, message] of messages.entries()) {
      const { sender, text, replyOffset, reaction, isUnread } = message;
      const recipient = sender === "mei" ? "jun" : "mei";
      setRecordAge(Date.now() - startTimeMs - index * MESSAGE_INTERVAL_MS);
      const attachment = await uploadAttachment(users[sender], message, messageIds.length);
      const replyToId = replyOffset ? messageIds.at(-replyOffset) : null;
      const { id, kind } = await sendMessage(sockets[sender], { ...attachment, text, replyToId });
      messageIds.push(id);

      sockets[recipient].sendFrame({ type: "message.receipt", id, status: isUnread ? "delivered" : "read" });
      if (kind === "voice") await users[recipient].call(api.markVoicePlayed, { params: { id } });
      if (reaction) await users[recipient].call(api.setMessageReaction, { params: { id }, body: { emoji: reaction } });
    }
  }

  for (const { daysAgo, startHour, messages } of PAST_EXCHANGES) {
    await sendExchange(messages, new Date(Date.now() - daysAgo * DAY_MS).setHours(startHour, 12));
  }
  await sendExchange(RECENT_MESSAGES, Date.now() - RECENT_MESSAGES.length * MESSAGE_INTERVAL_MS);

  await waitUntil("the last receipt", async () => (await users.jun.call(api.getChat)).unreadCount === 0);
  await Promise.all([sockets.mei.close(), sockets.jun.close()]);
};
