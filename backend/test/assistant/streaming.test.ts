import { setImmediate as waitForNextTurn } from "node:timers/promises";

import { api, MAX_ASSISTANT_TURN_LENGTH } from "@moonthread/core";
import { expect, onTestFinished, test } from "vitest";

import { askAssistant, completeExchange, getRemainingCount, listAiMessages, listAiTexts } from "../support/assistant";
import { startServerForTest } from "../support/fixtures";
import { formatChunk } from "../support/mockProvider";
import { startServerProcess } from "../support/serverProcess";
import { TestClient } from "../support/TestClient";
import { startTestServer } from "../support/testServer";
import { waitUntil } from "../support/waitUntil";
import { startAssistantForFile } from "./fixtures";

const { provider, server } = await startAssistantForFile();

const UNAVAILABLE_EVENT = {
  type: "error",
  error: { code: "unavailable", message: "The assistant is unavailable, try again" },
};

/** Starts a reply through the process at `serverUrl`, and waits for its first word. `user` calls the file's server. */
async function startReply(serverUrl = server.url) {
  const user = await server.createUser();
  const stream = await askAssistant(new TestClient(serverUrl, user.token), "A story?");
  const call = await provider.takeCall();
  call.sendText("Once");
  await waitUntil("the first word", stream.getText);
  return { user, stream, call };
}

async function expectUnansweredAtNoCost(user, conversationId) {
  expect(await listAiMessages(user, conversationId)).toMatchObject([{ text: "A story?", isAwaitingReply: false }]);
  expect(await getRemainingCount(user)).toBe(50);
}

test("text is relayed as it arrives, and stored once complete", async () => {
  const { user, stream, call } = await startReply();
  expect(await listAiMessages(user, stream.conversationId)).toMatchObject([{ isAwaitingReply: true }]);
  call.finishReply(" upon a time");
  await stream.completion;
  expect(stream.events.map((event) => event.type)).toEqual(["start", "delta", "delta", "done"]);
  expect(await listAiTexts(user, stream.conversationId)).toEqual(["A story?", "Once upon a time"]);
});

test("a stream that arrives byte by byte, with empty chunks, is reassembled", async () => {
  const { stream, call } = await startReply();
  for (const byte of Buffer.from(`data: {"choices":[]}\n\n: comment\n\n${formatChunk(" 月亮🌙")}`)) {
    call.response.write(Buffer.of(byte));
    await waitForNextTurn();
  }
  call.finishReply();
  await stream.completion;
  expect(stream.getText()).toBe("Once 月亮🌙");
});

test.each([
  ["is cut", (call) => call.response.destroy()],
  ["ends without a finish_reason", (call) => call.response.end()],
  ["carries an error chunk", (call) => call.response.end('data: {"error":{"message":"overloaded"}}\n\n')],
  ["carries malformed JSON", (call) => call.response.end("data: {\n\n")],
  ["is stopped by a content filter", (call) => call.finishReply("", "content_filter")],
])("a stream that %s fails at no cost", async (_description, failCall) => {
  const { user, stream, call } = await startReply();
  failCall(call);
  await stream.completion;
  expect(stream.events.at(-1)).toEqual(UNAVAILABLE_EVENT);
  await expectUnansweredAtNoCost(user, stream.conversationId);
});

test.each([
  ["status 401", (call) => call.response.writeHead(401).end()],
  ["status 500", (call) => call.response.writeHead(500).end()],
  ["a blank reply", (call) => call.finishReply(" \n")],
])("%s from the provider fails at no cost", async (_description, failCall) => {
  const user = await server.createUser();
  const stream = await askAssistant(user, "A story?");
  failCall(await provider.takeCall());
  await stream.completion;
  expect(stream.events.at(-1)).toEqual(UNAVAILABLE_EVENT);
  await expectUnansweredAtNoCost(user, stream.conversationId);
});

test("a stream that stalls is aborted after AI_TIMEOUT_SEC", async () => {
  const otherServer = await startServerForTest({ environment: { ...server.sharedEnvironment, AI_TIMEOUT_SEC: "2" } });
  const { stream, call } = await startReply(otherServer.url);
  await Promise.all([call.closed, stream.completion]);
  expect(stream.events.at(-1)).toEqual(UNAVAILABLE_EVENT);
});

test("a reply that reaches the model's token limit is kept", async () => {
  const { user, stream, call } = await startReply();
  call.finishReply(" upon", "length");
  await stream.completion;
  expect(await listAiTexts(user, stream.conversationId)).toEqual(["A story?", "Once upon"]);
});

test("an endless reply is truncated, and its request is closed", async () => {
  const { stream, call } = await startReply();
  call.sendText("a".repeat(MAX_ASSISTANT_TURN_LENGTH));
  await Promise.all([call.closed, stream.completion]);
  expect(stream.getText()).toHaveLength(MAX_ASSISTANT_TURN_LENGTH);
  expect(stream.events.at(-1)).toEqual({ type: "done" });
});

test("a reply is completed and stored after the client disconnects", async () => {
  const { user, stream, call } = await startReply();
  const socket = await user.openSocket();
  stream.disconnect();
  await listAiMessages(user, stream.conversationId);
  call.finishReply(" upon a time");
  await socket.takeFrame("assistant.changed");
  expect(await listAiTexts(user, stream.conversationId)).toEqual(["A story?", "Once upon a time"]);
  expect(await getRemainingCount(user)).toBe(49);
});

test("Stop on another process closes the provider's request and keeps the text so far", async () => {
  const otherServer = await startServerForTest({ environment: server.sharedEnvironment });
  const { user, stream, call } = await startReply(otherServer.url);
  await user.call(api.stopAiReply, { params: { id: stream.conversationId } });
  await Promise.all([call.closed, stream.completion]);
  expect(await listAiTexts(user, stream.conversationId)).toEqual(["A story?", "Once"]);
  expect(await getRemainingCount(user)).toBe(49);
});

test("Stop before the first word stores no reply and counts as a message", async () => {
  const user = await server.createUser();
  const stream = await askAssistant(user, "A story?");
  const call = await provider.takeCall();
  await user.call(api.stopAiReply, { params: { id: stream.conversationId } });
  await Promise.all([call.closed, stream.completion]);
  expect(await listAiTexts(user, stream.conversationId)).toEqual(["A story?"]);
  expect(await getRemainingCount(user)).toBe(49);
});

test("clearing the history during a reply stops it and stores nothing", async () => {
  const { user, stream, call } = await startReply();
  await user.call(api.clearAiHistory);
  await Promise.all([call.closed, stream.completion]);
  expect((await user.call(api.listAiConversations, { query: {} })).items).toEqual([]);
  expect(await getRemainingCount(user)).toBe(49);
});

test("a shutdown during a reply costs nothing", async () => {
  const otherServer = await startTestServer({ environment: server.sharedEnvironment });
  const { user, stream } = await startReply(otherServer.url);
  // Skips the drain timeout, which ends in the same call.
  otherServer.registry.app.server.closeAllConnections();
  await otherServer.stop();
  await expectUnansweredAtNoCost(user, stream.conversationId);
});

test("a crash during a reply costs nothing", async () => {
  const serverProcess = await startServerProcess(server.sharedEnvironment);
  onTestFinished(() => serverProcess.stop());
  const { user, stream } = await startReply(serverProcess.url);
  const isAwaitingReply = async () => (await listAiMessages(user, stream.conversationId))[0].isAwaitingReply;
  // The two processes have different clocks; only the crash may end this reservation.
  await server.context.pool.query("UPDATE ai_reservations SET expires_at = 'infinity' WHERE user_id = $1", [user.id]);
  expect(await isAwaitingReply()).toBe(true);
  await serverProcess.stop("SIGKILL");
  await waitUntil("the reservation to lapse", async () => !(await isAwaitingReply()));
  await expectUnansweredAtNoCost(user, stream.conversationId);
});

test("a retry replaces the reply without repeating the question", async () => {
  const user = await server.createUser();
  const { conversationId } = await completeExchange(user, provider, "A story?", "First");
  await completeExchange(user, provider, "A story?", "Second", { conversationId, isRetry: true });
  expect(await listAiTexts(user, conversationId)).toEqual(["A story?", "Second"]);
});
