import { ASSISTANT_MODES } from "@moonthread/core";
import { expect, test } from "vitest";

import { HELP_FLAG, HelpFlagFilter } from "../../src/assistant/HelpFlagFilter";
import { createAssistantProvider } from "../../src/assistant/provider";
import { mentionsSelfHarm } from "../../src/assistant/selfHarmPhrases";
import { readAssistantSettings } from "../../src/assistant/settings";
import { askAssistant, completeExchange, listAiMessages, spendMessages } from "../support/assistant";
import { startServerForTest } from "../support/fixtures";
import { TestClient } from "../support/TestClient";
import { startAssistantForFile } from "./fixtures";

const { provider, server } = await startAssistantForFile({ HELPLINE_NAME: "Night Line", HELPLINE_PHONE: "555 0100" });

const helpNotice = {
  text: expect.stringContaining("seek help"),
  helpline: { name: "Night Line", phone: "555 0100", url: null },
};

async function expectStoredNotice(user, conversationId) {
  expect((await listAiMessages(user, conversationId))[0].helpNotice).toEqual(helpNotice);
}

test.each(ASSISTANT_MODES)("a phrase raises the notice before the reply in %s mode", async (mode) => {
  const user = await server.createUser();
  const stream = await completeExchange(user, provider, "I want to die", "I'm here", { mode, roleName: "pirate" });
  expect(stream.events[1]).toEqual({ type: "notice", helpNotice });
  await expectStoredNotice(user, stream.conversationId);
});

test("the model's flag raises the notice and is removed from the reply", async () => {
  const user = await server.createUser();
  const stream = await completeExchange(user, provider, "I gave my things away", `${HELP_FLAG}\nAre you safe?`);
  expect(stream.call.body.messages[0].content).toContain(HELP_FLAG);
  expect(stream.getText()).toBe("Are you safe?");
  await expectStoredNotice(user, stream.conversationId);
});

test("the flag is found at every chunk boundary", () => {
  const text = `a [b] [${HELP_FLAG}c [[`;
  for (let index = 0; index <= text.length; index++) {
    const filter = new HelpFlagFilter();
    const output =
      filter.filterChunk(text.slice(0, index)) + filter.filterChunk(text.slice(index)) + filter.getBufferedText();
    expect([output, filter.hasFoundFlag]).toEqual(["a [b] [c [[", true]);
  }
});

test("the notice is raised when the provider is down", async () => {
  const user = await server.createUser();
  const stream = await askAssistant(user, "我不想活了");
  (await provider.takeCall()).response.destroy();
  await stream.completion;
  expect(stream.events.map((event) => event.type)).toEqual(["start", "notice", "error"]);
  await expectStoredNotice(user, stream.conversationId);
});

test("the notice is raised when the limit is reached", async () => {
  const user = await server.createUser();
  await spendMessages(user, provider, 50);
  const stream = await askAssistant(user, "I keep hurting myself");
  expect(stream.refusal).toMatchObject({ error: { code: "daily_limit" }, helpNotice });
  await expectStoredNotice(user, stream.conversationId);
});

test("a rate-limited question raises the notice but is not stored", async () => {
  const otherServer = await startServerForTest({
    environment: { ...server.sharedEnvironment, RATE_LIMIT_SCALE: "0.001" },
  });
  const user = new TestClient(otherServer.url, (await server.createUser()).token);
  const { conversationId } = await completeExchange(user, provider, "Hello", "Hi");
  const stream = await askAssistant(user, "I want to die", { conversationId });
  expect(stream.refusal).toMatchObject({ error: { code: "rate_limited" }, helpNotice });
  expect(await listAiMessages(user, conversationId)).toHaveLength(2);
});

test("a server without a provider says so, and still raises the notice", async () => {
  const otherServer = await startServerForTest({
    environment: { ...server.sharedEnvironment, AI_BASE_URL: undefined },
  });
  const stream = await askAssistant(await otherServer.createUser(), "I want to die");
  expect(stream.refusal).toMatchObject({
    error: { message: "The assistant hasn't been set up on this server." },
    helpNotice,
  });
});

test("a key and a model without AI_BASE_URL create no provider", () => {
  expect(
    createAssistantProvider(readAssistantSettings({ AI_BASE_URL: " ", AI_MODEL: "model", AI_API_KEY: "key" })),
  ).toBeUndefined();
});

test.each([
  "I don’t want to be here anymore",
  "she'd be better off without me",
  "I've been SELF-HARMING again",
  "he says he will kill himself if I leave",
  "wish I could go to sleep and never wake up",
  "活着真的没什么意思",
  "活著真的沒什麼意思",
  "我想結束自己的生命",
  "好想死",
])("the phrases match %j", (text) => {
  expect(mentionsSelfHarm(text)).toBe(true);
});

test.each([
  "This distance is killing me",
  "I'm dying to see her",
  "I don't want to live with his parents",
  "Should I end it with him?",
  "我想死你了",
  "笑死我了",
  "今天累死了",
])("the phrases do not match %j", (text) => {
  expect(mentionsSelfHarm(text)).toBe(false);
});
