import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { askAssistant, getRemainingCount, spendMessages } from "../support/assistant";
import { startAssistantForFile } from "./fixtures";

const { provider, server } = await startAssistantForFile();

/** It is 23:00 for the user. */
async function createUserWithOneMessageSpent() {
  server.clock.setTime("2030-03-01T15:00:00Z");
  const user = await server.createUser("Mei", { timeZone: "Asia/Shanghai" });
  await spendMessages(user, provider, 1);
  return user;
}

test("of 60 concurrent questions, 50 are answered and 10 get the limit message", async () => {
  const user = await server.createUser();
  const streams = await Promise.all(
    Array.from({ length: 60 }, () => askAssistant(user, "Hello", { conversationId: "same" })),
  );
  const refusedStreams = streams.filter((stream) => stream.status === 429);
  expect(refusedStreams.map((stream) => stream.refusal.error.code)).toEqual(Array(10).fill("daily_limit"));

  for (let index = 0; index < 50; index++) (await provider.takeCall()).finishReply("Hi");
  await Promise.all(streams.map((stream) => stream.completion));
  expect(streams.filter((stream) => stream.events.at(-1)?.type === "done")).toHaveLength(50);
  expect((await askAssistant(user, "Hello")).status).toBe(429);
});

test("the count restarts at the user's midnight", async () => {
  const user = await createUserWithOneMessageSpent();
  expect(await getRemainingCount(user)).toBe(49);
  server.clock.setTime("2030-03-01T16:00:00Z");
  expect(await getRemainingCount(user)).toBe(50);
});

test("a reply that ends after midnight is not charged to the new day", async () => {
  const user = await createUserWithOneMessageSpent();
  const stream = await askAssistant(user, "Hello");
  server.clock.setTime("2030-03-01T16:00:00Z");
  await getRemainingCount(user);
  (await provider.takeCall()).finishReply("Hi");
  await stream.completion;
  expect(await getRemainingCount(user)).toBe(50);
});

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])("moving to %s resets nothing", async (timeZone) => {
  const user = await createUserWithOneMessageSpent();
  await user.call(api.updateMe, { body: { timeZone } });
  expect(await getRemainingCount(user)).toBe(49);
});

test("clearing the history resets nothing", async () => {
  const user = await createUserWithOneMessageSpent();
  await user.call(api.clearAiHistory);
  expect(await getRemainingCount(user)).toBe(49);
});
