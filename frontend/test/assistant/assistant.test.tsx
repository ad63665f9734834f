import { api, MINUTE_MS } from "@moonthread/core/base";
import { ASSISTANT_ERRORS, DEFAULT_HELP_NOTICE } from "@moonthread/core/contract";
import { fireEvent, screen } from "@testing-library/react-native";
import { fetch } from "expo/fetch";

import { formatPlainText, parseReply } from "@/services/assistant/replyFormat";

import { pressButton, pressModalButton } from "../support/actions";
import { InMemoryServer } from "../support/InMemoryServer";
import { createPage, PAIRED_USER } from "../support/records";
import { advanceTime, renderApp } from "../support/renderApp";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

const START_EVENT = { type: "start", questionId: "question", replyId: "reply" };
const QUESTION = { id: "question", role: "user", text: "Hello", helpNotice: null, isAwaitingReply: false };
const REPLY = { ...QUESTION, id: "reply", role: "assistant", text: "The whole reply" };

/** Makes the next expo/fetch call answer with a body that delivers one byte at a time. */
function mockResponseStream() {
  const { ReadableStream } = jest.requireActual("node:stream/web");
  let controller;
  const body = new ReadableStream({ start: (streamController) => void (controller = streamController) });
  jest.mocked(fetch).mockImplementationOnce(async (_url, { signal }) => {
    signal.addEventListener("abort", () => controller.error(new Error("aborted")));
    return { ok: true, status: 200, body };
  });
  return {
    async sendEvents(...events) {
      const text = events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join("");
      for (const byte of new TextEncoder().encode(text)) controller.enqueue(Uint8Array.of(byte));
      await advanceTime(10);
    },
    async close() {
      controller.close();
      await advanceTime(10);
    },
  };
}

function renderAssistant(storedMessages = [QUESTION]) {
  const server = new InMemoryServer()
    .setHandler(api.getAssistantStatus, () => ({
      isConfigured: true,
      remainingCount: 47,
      helpNotice: DEFAULT_HELP_NOTICE,
    }))
    .setHandler(api.listAiMessages, () => createPage(storedMessages))
    .setHandler(api.stopAiReply, () => undefined);
  return renderApp("/assistant", { server });
}

async function sendQuestion() {
  fireEvent.changeText(await screen.findByLabelText("Ask anything"), "Hello");
  await pressButton("Send");
}

async function startReply(storedMessages?) {
  const stream = mockResponseStream();
  const { server } = await renderAssistant(storedMessages);
  await sendQuestion();
  await stream.sendEvents(START_EVENT, { type: "delta", text: "月亮🌙" });
  return { server, stream };
}

test("a reply is displayed while it streams, although its characters are split across chunks", async () => {
  await startReply();
  expect(screen.getByText("月亮🌙")).toBeOnTheScreen();
});

test("Stop is sent to the server", async () => {
  const { server } = await startReply();
  await pressButton("Stop");
  expect(server.listRequests(api.stopAiReply)).toHaveLength(1);
});

test("a stream without heartbeats times out and offers Try again", async () => {
  await startReply();
  await advanceTime(MINUTE_MS);
  expect(screen.getByText("The assistant is unavailable, try again")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("after the system cuts the stream, the stored reply replaces the error", async () => {
  const { server, stream } = await startReply([REPLY, QUESTION]);
  await stream.close();
  server.pushFrame({ type: "assistant.changed" });
  expect(await screen.findByText("The whole reply")).toBeOnTheScreen();
  expect(screen.queryByText("The assistant is unavailable, try again")).toBeNull();
});

test("a refused question returns to the composer", async () => {
  jest
    .mocked(fetch)
    .mockResolvedValueOnce({ ok: false, status: 429, json: async () => ({ error: ASSISTANT_ERRORS.dailyLimit }) });
  await renderAssistant();
  await sendQuestion();
  expect(screen.getByText(ASSISTANT_ERRORS.dailyLimit.message)).toBeOnTheScreen();
  expect(screen.getByLabelText("Ask anything")).toHaveDisplayValue("Hello");
});

test("the check-in sends its answers as one question", async () => {
  mockResponseStream();
  await renderAssistant();
  for (const name of [/^Check in/, "Very close", "Making plans", "Affection"]) await pressButton(name);
  await pressModalButton("Ask the assistant");
  expect(JSON.parse(jest.mocked(fetch).mock.lastCall[1].body).messages).toEqual([
    { role: "user", text: expect.stringMatching(/very close.*making plans.*affection/s) },
  ]);
});

test("the history lists a conversation with its mode and role", async () => {
  const conversation = {
    id: "c1",
    mode: "roleplay",
    roleName: "pirate",
    title: "Ahoy",
    updatedAt: PAIRED_USER.createdAt,
  };
  const server = new InMemoryServer().setHandler(api.listAiConversations, () => createPage([conversation]));
  await renderApp("/assistant/history", { server });
  expect(await screen.findByText(/^Role-play · pirate/)).toBeOnTheScreen();
});

test.each([
  ["**Bold** and *soft*", "Bold and soft"],
  ["Still **strea", "Still strea"],
  ["2 * 3 = 6", "2 * 3 = 6"],
  ["## Plan\n\n---\n* one\n2. two", "Plan\n• one\n2. two"],
  ["> “Miss you”", "Miss you"],
  ["<b>[a](b)</b>", "<b>[a](b)</b>"],
])("the reply %j reads as %j", (text, expectedText) => {
  expect(formatPlainText(parseReply(text))).toBe(expectedText);
});
