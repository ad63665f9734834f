import { randomUUID } from "node:crypto";

import { api, MINUTE_MS } from "@moonthread/core";
import { expect, onTestFinished, test } from "vitest";

import { connectCouple, sendMessage } from "../support/chat";
import { startServerForFile, startServerForTest } from "../support/fixtures";
import { TestClient } from "../support/TestClient";

const server = await startServerForFile();

async function listTexts(user: TestClient) {
  const { items } = await user.call(api.listMessages, { query: { limit: 100 } });
  return items.map((message) => message.text).reverse();
}

test("a message is acked, stored and delivered to the partner", async () => {
  const { userA, userB, socketA, socketB, coupleId } = await connectCouple(server);
  socketA.sendFrame({ type: "message.send", clientId: "c1", kind: "text", text: "tea?", media: null });

  const ack = await socketA.takeFrame("message.ack");
  const { message } = await socketB.takeFrame("message.new");
  expect(ack).toEqual({ type: "message.ack", clientId: "c1", id: message.id, status: "sent", message });
  expect(message).toMatchObject({ coupleId, senderId: userA.id, kind: "text", text: "tea?", seq: 1, rev: 1 });
  expect((await userB.call(api.listMessages)).items).toEqual([message]);
});

test("the sender's other device receives the message, and another couple does not", async () => {
  const [{ userA, socketA }, otherCouple] = await Promise.all([connectCouple(server), connectCouple(server)]);
  const tabletSocket = await (await server.signIn(userA.email)).openSocket();
  const message = await sendMessage(socketA, "yes");

  expect(await tabletSocket.takeFrame("message.new")).toMatchObject({ message });
  expect(JSON.stringify(await otherCouple.socketA.drainFrames())).not.toContain(message.id);
});

test("a retry is acked with the original id, while a deliberate repeat is a new message", async () => {
  const { userA, userB, socketA, socketB } = await connectCouple(server);
  const original = await sendMessage(socketA, { clientId: "c1", text: "tea?" });
  const restartedSocket = await userA.openSocket();

  expect(await sendMessage(restartedSocket, { clientId: "c1", text: "tea?" })).toEqual(original);
  expect(await sendMessage(restartedSocket, { clientId: "c2", text: "tea?" })).toMatchObject({ seq: 2 });
  expect(await listTexts(userB)).toEqual(["tea?", "tea?"]);
  expect((await socketB.drainFrames()).filter((frame) => frame.type === "message.new")).toHaveLength(2);
});

test("a message that is sent just before its socket closes is delivered", async () => {
  const { socketA, socketB } = await connectCouple(server);
  socketA.sendFrame({ type: "message.send", clientId: randomUUID(), kind: "text", text: "good night" });
  await socketA.close();
  expect((await socketB.takeFrame("message.new")).message.text).toBe("good night");
});

test("a socket that sent more frames than may be pending is read again", async () => {
  const { socketA } = await connectCouple(server);
  for (let count = 0; count < 200; count++) socketA.sendFrame({ type: "ping" });
  await expect.poll(() => socketA.frames.filter((frame) => frame.type === "pong")).toHaveLength(200);
  expect(await sendMessage(socketA, "still there?")).toMatchObject({ seq: 1 });
});

test("the partners may use the same clientId", async () => {
  const { userA, socketA, socketB } = await connectCouple(server);
  await sendMessage(socketA, { clientId: "c1", text: "mine" });
  await sendMessage(socketB, { clientId: "c1", text: "yours" });
  expect(await listTexts(userA)).toEqual(["mine", "yours"]);
});

test("the sequence decides the order when the clock goes back", async () => {
  const { userB, socketA, socketB } = await connectCouple(server);
  server.clock.advanceTime(10 * MINUTE_MS);
  await sendMessage(socketA, "one");
  server.clock.advanceTime(-10 * MINUTE_MS);
  await sendMessage(socketB, "two");
  await sendMessage(socketA, "three");
  expect(await listTexts(userB)).toEqual(["one", "two", "three"]);
});

test("a burst of plain messages and replies from both partners keeps each sender's order", async () => {
  const { userA, socketA, socketB } = await connectCouple(server);
  const { id } = await sendMessage(socketA, "start");
  const bursts = await Promise.all(
    [socketA, socketB].map((socket) =>
      Promise.all(
        Array.from({ length: 80 }, (_, index) => sendMessage(socket, { text: "x", replyToId: index % 7 ? null : id })),
      ),
    ),
  );

  for (const burst of bursts) expect(burst).toEqual(burst.toSorted((first, second) => first.seq - second.seq));
  expect(await userA.call(api.getChat)).toMatchObject({ lastSeq: 161, rev: 161 });
});

test("a message that the database rejects fails none of its neighbours", async () => {
  const ownServer = await startServerForTest();
  ownServer.context.logger.level = "silent";
  await ownServer.context.pool.query("ALTER TABLE messages ADD CHECK (text <> 'rejected')");
  const [first, second] = await Promise.all([connectCouple(ownServer), connectCouple(ownServer)]);

  const results = await Promise.allSettled([
    sendMessage(first.socketA, "rejected"),
    sendMessage(first.socketA, "after"),
    sendMessage(first.socketB, "same chat"),
    sendMessage(second.socketA, "other chat"),
  ]);
  expect(results.map((result) => result.status)).toEqual(["rejected", "fulfilled", "fulfilled", "fulfilled"]);
});

test("a locked chat delays only its own messages", async () => {
  const [locked, other] = await Promise.all([connectCouple(server), connectCouple(server)]);
  const client = await server.context.pool.connect();
  onTestFinished(() => client.release());
  await client.query("BEGIN");
  await client.query("SELECT FROM chats WHERE couple_id = $1 FOR UPDATE", [locked.coupleId]);

  const delayedMessage = sendMessage(locked.socketA, "delayed");
  expect(await sendMessage(other.socketA, "prompt")).toMatchObject({ seq: 1 });
  await client.query("COMMIT");
  expect(await delayedMessage).toMatchObject({ seq: 1 });
});

test("a message holds 4,000 characters, each family emoji counting as one", async () => {
  const { socketA } = await connectCouple(server);
  const text = "👨‍👩‍👧‍👦".repeat(4000);
  expect(await sendMessage(socketA, ` ${text}\n`)).toMatchObject({ text });
  await expect(sendMessage(socketA, `${text}!`)).rejects.toThrow("A message can have up to 4,000 characters.");
});

test.each([
  { text: " \u200b " },
  { text: "a\0b" },
  { text: "hi", media: { objectKey: randomUUID() } },
  { kind: "image" as const },
  { text: "hi", replyToId: "not-an-id" },
])("the invalid send %# is refused with its clientId", async (fields) => {
  const socket = await (await server.createUser()).openSocket();
  await expect(sendMessage(socket, fields)).rejects.toMatchObject({ code: "invalid_input" });
});

test("an unpaired user is asked to pair", async () => {
  const socket = await (await server.createUser()).openSocket();
  await expect(sendMessage(socket, "hi")).rejects.toMatchObject({ code: "not_paired" });
});

test("the send limit applies to each sender for a minute", async () => {
  const environment = { ...server.sharedEnvironment, RATE_LIMIT_SCALE: "0.002" };
  const limitedServer = await startServerForTest({ environment, clock: server.clock });
  const { userA, userB } = await server.createCouple();
  const socketA = await new TestClient(limitedServer.url, userA.token).openSocket();
  const socketB = await new TestClient(limitedServer.url, userB.token).openSocket();
  await sendMessage(await userA.openSocket(), "through another process");
  await sendMessage(socketA, "second");

  await expect(sendMessage(socketA, "third")).rejects.toThrow("limit of 2 messages");
  expect(await sendMessage(socketB, "partner")).toMatchObject({ seq: 3 });
  server.clock.advanceTime(MINUTE_MS);
  expect(await sendMessage(socketA, "third")).toMatchObject({ seq: 4 });
});
