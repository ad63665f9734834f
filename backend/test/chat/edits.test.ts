import { api, HOUR_MS, type Message } from "@moonthread/core";
import { expect, test } from "vitest";

import { connectCouple, sendMessage } from "../support/chat";
import { startServerForFile } from "../support/fixtures";

const server = await startServerForFile();

/** A has sent "secret plans", and B has replied to it. */
async function startConversation() {
  const couple = await connectCouple(server);
  const original = await sendMessage(couple.socketA, "secret plans");
  const reply = await sendMessage(couple.socketB, { text: "tell me", replyToId: original.id });
  return { ...couple, original, reply, params: { id: original.id } };
}

test("a reply quotes its original", async () => {
  const { userA, original, reply } = await startConversation();
  expect(reply.replyTo).toMatchObject({ id: original.id, senderId: userA.id, text: "secret plans", isUnsent: false });
});

test("a reply cannot quote a message from another chat", async () => {
  const [{ original }, { socketA }] = await Promise.all([startConversation(), connectCouple(server)]);
  await expect(sendMessage(socketA, { text: "hm", replyToId: original.id })).rejects.toMatchObject({
    code: "not_found",
  });
});

test("an edit is marked, and reaches the partner, quotes and search", async () => {
  const { userA, userB, socketB, params } = await startConversation();
  const edited = await userA.call(api.editMessage, { params, body: { text: "picnic" } });

  expect(edited).toMatchObject({ text: "picnic", editedAt: expect.any(String), seq: 1, rev: 3 });
  expect((await socketB.takeFrame("message.updated")).message).toEqual(edited);
  expect((await socketB.takeFrame("message.updated")).message).toMatchObject({ rev: 4, replyTo: { text: "picnic" } });
  expect((await userB.call(api.searchMessages, { query: { query: "picnic" } })).items).toEqual([edited]);
});

test("after 24 hours an edit is refused, but a repeat of an earlier edit succeeds", async () => {
  const { userA, params } = await startConversation();
  server.clock.advanceTime(23 * HOUR_MS);
  const edited = await userA.call(api.editMessage, { params, body: { text: "picnic" } });
  server.clock.advanceTime(HOUR_MS + 1);

  await expect(userA.call(api.editMessage, { params, body: { text: "late" } })).rejects.toThrow("24 hours");
  expect(await userA.call(api.editMessage, { params, body: { text: "picnic" } })).toEqual(edited);
});

test("only the sender edits or unsends", async () => {
  const { userB, params } = await startConversation();
  expect(await userB.request(api.editMessage, { params, body: { text: "x" } })).toMatchObject({ status: 403 });
  expect(await userB.request(api.unsendMessage, { params })).toMatchObject({ status: 403 });
});

test("unsending leaves a line, and takes the text out of quotes and storage", async () => {
  const { userA, userB, original, params } = await startConversation();
  await userA.call(api.unsendMessage, { params });

  expect((await userB.call(api.listMessages)).items).toMatchObject([
    { replyTo: { text: null, isUnsent: true } },
    { text: null, unsentAt: expect.any(String) },
  ]);
  const { rows } = await server.context.pool.query("SELECT * FROM messages WHERE chat_id = $1", [original.chatId]);
  expect(JSON.stringify(rows)).not.toMatch(/secret/i);
});

test("neither a retry nor an edit brings an unsent message back", async () => {
  const { userA, socketA, original, params } = await startConversation();
  const unsent = await userA.call(api.unsendMessage, { params });
  expect(await sendMessage(socketA, { clientId: original.clientId, text: original.text })).toEqual(unsent);
  expect(await userA.request(api.editMessage, { params, body: { text: "x" } })).toMatchObject({ status: 409 });
});

test("each person has one reaction to a message", async () => {
  const { userA, userB, params } = await startConversation();
  await userA.call(api.setMessageReaction, { params, body: { emoji: "🇯🇵" } });
  await userB.call(api.setMessageReaction, { params, body: { emoji: "👍🏽" } });
  await userB.call(api.setMessageReaction, { params, body: { emoji: "❤️" } });
  const { reactions } = await userA.call(api.setMessageReaction, { params, body: { emoji: null } });
  expect(reactions).toEqual([{ userId: userB.id, emoji: "❤️" }]);
});

test("a reaction must be one emoji", async () => {
  const { userB, params } = await startConversation();
  for (const emoji of ["", "a", "❤️❤️"]) {
    await expect(userB.call(api.setMessageReaction, { params, body: { emoji } })).rejects.toThrow("one emoji");
  }
});

test("live frames, and catching up from any revision, both give the thread of a fresh fetch", async () => {
  const { userA, userB, socketA, original, reply, params } = await startConversation();
  const observerSocket = await userB.openSocket();
  await userB.call(api.setMessageReaction, { params, body: { emoji: "❤️" } });
  await userA.call(api.editMessage, { params, body: { text: "picnic" } });
  await sendMessage(socketA, { text: "later", replyToId: reply.id });
  await userB.call(api.unsendMessage, { params: { id: reply.id } });

  const frames = await observerSocket.drainFrames();
  const versions = [original, reply, ...frames.flatMap((frame) => ("message" in frame ? frame.message : []))];
  const buildThread = (messages: Message[]) => new Map(messages.map((message) => [message.seq, message]));
  const expectedThread = buildThread((await userB.call(api.listMessages)).items);
  expect(versions.map((message) => message.rev)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  for (const { rev } of versions) {
    const { items } = await userB.call(api.listChatChanges, { query: { afterRev: rev } });
    expect(buildThread([...versions.slice(0, rev), ...items])).toEqual(expectedThread);
  }
});
