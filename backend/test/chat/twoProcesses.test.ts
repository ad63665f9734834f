import { randomUUID } from "node:crypto";

import { api } from "@moonthread/core";
import pg from "pg";
import { expect, test } from "vitest";

import { holdProcessLock } from "../../src/realtime/processLock";
import { connectCouple, sendMessage } from "../support/chat";
import { startServerForFile } from "../support/fixtures";
import type { TestUser } from "../support/testServer";
import { waitUntil } from "../support/waitUntil";

const server = await startServerForFile();
const otherServer = await startServerForFile({ environment: server.sharedEnvironment, clock: server.clock });
const { pool } = server.context;

function waitForProcessCount(user: TestUser, expectedCount: number) {
  return waitUntil(`the user to be active on ${expectedCount} processes`, async () => {
    const { rows } = await pool.query("SELECT process_ids FROM user_presence WHERE user_id = $1", [user.id]);
    return rows[0]?.process_ids.length === expectedCount;
  });
}

test("messages, changes and receipts reach a partner on another process", async () => {
  const { userA, socketA, socketB } = await connectCouple(server, otherServer);
  const messages = await Promise.all(["one", "two", "three"].map((text) => sendMessage(socketA, text)));
  for (const message of messages) expect((await socketB.takeFrame("message.new")).message).toEqual(message);

  const unsent = await userA.call(api.unsendMessage, { params: { id: messages[0]!.id } });
  expect((await socketB.takeFrame("message.updated")).message).toEqual(unsent);
  socketB.sendFrame({ type: "message.receipt", id: messages[2]!.id, status: "read" });
  expect(await socketA.takeFrame("message.status")).toMatchObject({ status: "read", seq: 3 });
});

test("partners who send at once through different processes share one sequence with no gap", async () => {
  const { socketA, socketB } = await connectCouple(server, otherServer);
  const seqs = Array.from({ length: 60 }, (_, index) => index + 1);
  const messages = await Promise.all(seqs.map((seq) => sendMessage(seq % 2 ? socketA : socketB, "x")));
  expect(new Set(messages.map((message) => message.seq))).toEqual(new Set(seqs));
});

test("the same clientId sent through two processes at once is stored once", async () => {
  const { userB, socketB } = await connectCouple(server, otherServer);
  const secondSocket = await userB.openSocket();
  for (let seq = 1; seq <= 15; seq++) {
    const fields = { clientId: `c${seq}`, text: "x" };
    const [first, second] = await Promise.all([sendMessage(socketB, fields), sendMessage(secondSocket, fields)]);
    expect(second).toMatchObject({ id: first.id, seq });
  }
});

test("typing and hearts reach the partner in order", async () => {
  const { socketA, socketB } = await connectCouple(server, otherServer);
  socketA.sendFrame({ type: "chat.typing", isTyping: true });
  socketA.sendFrame({ type: "chat.typing", isTyping: false });
  socketA.sendFrame({ type: "chat.heart" });
  await socketB.takeFrame("chat.heart");
  const typingFrames = socketB.frames.filter((frame) => frame.type === "chat.typing");
  expect(typingFrames).toMatchObject([{ isTyping: true }, { isTyping: false }]);
});

test("a partner is online until their last device on any process leaves the foreground", async () => {
  const { userA, userB, socketB } = await connectCouple(server, otherServer);
  const secondSocket = await userB.openSocket();
  await waitForProcessCount(userB, 2);
  await secondSocket.close();
  await waitForProcessCount(userB, 1);
  expect(await userA.call(api.getPartnerPresence)).toMatchObject({ isOnline: true, timeZone: "UTC" });

  socketB.sendFrame({ type: "presence.set", isActive: false });
  await waitForProcessCount(userB, 0);
  expect(await userA.call(api.getPartnerPresence)).toMatchObject({ isOnline: false, lastSeenAt: expect.any(String) });
});

test("a partner who hides their presence reveals no state, time zone or frame", async () => {
  const { userA, userB } = await server.createCouple();
  await userB.call(api.updateMe, { body: { sharesPresence: false } });
  const socketA = await userA.openSocket();
  await userB.openSocket();
  await waitForProcessCount(userB, 1);

  expect(await userA.call(api.getPartnerPresence)).toEqual({ isOnline: false, lastSeenAt: null, timeZone: null });
  expect(await socketA.drainFrames()).toEqual([]);
});

test("a partner goes offline when their process ends without recording it", async () => {
  const { userA, userB } = await server.createCouple();
  const socketA = await userA.openSocket();
  const processId = randomUUID();
  const processClient = new pg.Client(server.sharedEnvironment.DATABASE_URL);
  await processClient.connect();
  await holdProcessLock(processClient, processId);
  await pool.query("INSERT INTO user_presence VALUES ($1, $2, now())", [userB.id, [processId]]);
  expect(await userA.call(api.getPartnerPresence)).toMatchObject({ isOnline: true });

  await processClient.end();
  await waitUntil("the partner to be offline", async () => !(await userA.call(api.getPartnerPresence)).isOnline);
  await otherServer.runRecurringJob("purge_stale_presence");
  expect(await socketA.takeFrame("presence.changed")).toEqual({ type: "presence.changed" });
});
