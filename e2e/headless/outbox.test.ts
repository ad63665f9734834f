import { once } from "node:events";
import { connect, createServer, type AddressInfo } from "node:net";
import { pipeline } from "node:stream";

import { startServerForFile } from "@moonthread/backend/test/support/fixtures";
import { api, MESSAGE_EDIT_WINDOW_MS } from "@moonthread/core";
import { expect, onTestFinished, test, vi } from "vitest";

import { changeMessage } from "@/services/chat/changeMessage";
import { readChatDraft } from "@/services/chat/draft";
import { sendFiles, sendText } from "@/services/chat/sendMessage";

import { startDevice } from "./support/fixtures";
import type { HeadlessDevice } from "./support/HeadlessDevice";

const SHORT_TIMEOUTS = { responseMs: 400 };
const server = await startServerForFile();

async function listStoredTexts(user) {
  return (await user.call(api.listMessages)).items.map((message) => message.text).reverse();
}

/** Resolves after `count` more connection attempts. */
async function waitForReconnects(device: HeadlessDevice, count: number) {
  const createWebSocket = vi.spyOn(device.network, "createWebSocket");
  await expect.poll(() => createWebSocket.mock.calls.length).toBeGreaterThanOrEqual(count);
}

/** A TCP proxy in front of `server` that answers 502 while `isDown`. */
async function startGateway() {
  const proxy = createServer((client) => {
    client.on("error", () => client.destroy());
    if (gateway.isDown) client.resume().end("HTTP/1.1 502 Bad Gateway\r\nContent-Length: 0\r\n\r\n");
    else pipeline(client, connect(Number(new URL(server.url).port), "127.0.0.1"), client, () => client.destroy());
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void proxy.close());
  const gateway = { isDown: false, url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}` };
  return gateway;
}

test("a message fails after three timeouts on a live connection, holds up no other, and Retry sends it", async () => {
  const { userA } = await server.createCouple();
  const device = await startDevice(userA, SHORT_TIMEOUTS);
  device.network.filterOutgoingFrame = (frame) => frame.type !== "message.send" || frame.text !== "first";
  const clientId = sendText(device.account, "first");
  sendText(device.account, "second");
  await expect.poll(() => device.outboxEntries).toMatchObject([{ clientId, status: "failed", attemptCount: 3 }]);
  expect(await listStoredTexts(userA)).toEqual(["second"]);

  device.network.clearFilters();
  device.account.outbox.retryEntry(clientId);
  await expect.poll(() => device.listTexts()).toEqual(["second", "first"]);
});

test("timeouts on a dead connection spend no attempt", async () => {
  const { userA } = await server.createCouple();
  const device = await startDevice(userA, SHORT_TIMEOUTS);
  device.network.filterOutgoingFrame = () => false;
  sendText(device.account, "night");
  await waitForReconnects(device, 3);
  expect(device.outboxEntries).toMatchObject([{ status: "sending", attemptCount: 0 }]);

  device.network.clearFilters();
  await expect.poll(() => listStoredTexts(userA)).toEqual(["night"]);
});

test("a launch during a 502 outage keeps the session and sends the queued message once afterwards", async () => {
  const { userA } = await server.createCouple();
  const gateway = await startGateway();
  const device = await startDevice({ serverUrl: gateway.url, token: userA.token });
  device.account.socket.disconnect();
  sendText(device.account, "night");
  gateway.isDown = true;
  await device.restartApp();
  await waitForReconnects(device, 4);
  expect(device.account.socket.status.getValue()).toBe("offline");
  expect(device.isTokenRefused).toBe(false);

  gateway.isDown = false;
  await expect.poll(() => device.outboxEntries).toEqual([]);
  expect(await listStoredTexts(userA)).toEqual(["night"]);
});

test("a lost ack and a restart give one message, and a deliberate repeat gives a second", async () => {
  const { userA, userB } = await server.createCouple();
  const [sender, receiver] = [await startDevice(userA), await startDevice(userB)];
  sender.network.dropNextFrame(["message.ack"], () => sender.account.socket.disconnect());
  sendText(sender.account, "tea?");
  await expect.poll(() => sender.account.socket.isReady).toBe(false);
  await sender.restartApp();
  expect(sender.outboxEntries).toHaveLength(1);
  await expect.poll(() => sender.outboxEntries).toEqual([]);
  expect(await listStoredTexts(userB)).toEqual(["tea?"]);

  sendText(sender.account, "tea?");
  for (const device of [sender, receiver]) await expect.poll(() => device.listTexts()).toEqual(["tea?", "tea?"]);
});

test("texts queued offline leave in order, past an upload that has not finished", async () => {
  const { userA } = await server.createCouple();
  const device = await startDevice(userA);
  device.account.socket.disconnect();
  sendFiles(device.account, [{ name: "film.mp4", kind: "video", purpose: "chat", sizeBytes: 200_000_000 }]);
  for (const text of ["one", "two", "three"]) sendText(device.account, text);
  device.account.socket.connect();
  await expect.poll(() => device.outboxEntries).toMatchObject([{ status: "sending", payload: { kind: "video" } }]);
  expect(await listStoredTexts(userA)).toEqual(["one", "two", "three"]);
});

test("a message queued for a couple that has ended fails, and never reaches the next partner", async () => {
  const { userA, userB } = await server.createCouple();
  const device = await startDevice(userA);
  device.account.socket.disconnect();
  sendText(device.account, "for Jun");
  await userB.call(api.unpair);
  const nextPartner = await server.createUser();
  await server.pairUsers(userA, nextPartner);

  device.account.socket.connect();
  await expect.poll(() => device.outboxEntries).toMatchObject([{ status: "failed", error: { code: "not_paired" } }]);
  expect(await listStoredTexts(nextPartner)).toEqual([]);
});

test("a queued edit that arrives too late returns its text to the composer", async () => {
  const { userA } = await server.createCouple();
  const device = await startDevice(userA);
  sendText(device.account, "see you at six");
  await expect.poll(() => device.listTexts()).toHaveLength(1);
  server.clock.advanceTime(MESSAGE_EDIT_WINDOW_MS + 1);

  const messageId = device.chatState.recent.messages[0].id;
  changeMessage(device.account, { type: "edit", messageId, text: "see you at seven" });
  await expect.poll(() => device.notices).toEqual([expect.stringContaining("Your edit wasn't saved.")]);
  expect(readChatDraft(device.account).text).toBe("see you at seven");
});
