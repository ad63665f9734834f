import { randomUUID } from "node:crypto";

import {
  api,
  buildRoutePath,
  type AssistantEvent,
  type AssistantRefusal,
  type AssistantRequest,
} from "@moonthread/core";

import type { MockProvider } from "./mockProvider";
import type { TestClient } from "./TestClient";

/** Posts a question, and resolves once the response headers arrive. `events` grows until `completion` resolves. */
export async function askAssistant(user: TestClient, text: string, fields: Partial<AssistantRequest> = {}) {
  const body = { conversationId: randomUUID(), mode: "advice", messages: [{ role: "user", text }], ...fields };
  const controller = new AbortController();
  const response = await fetch(user.serverUrl + buildRoutePath(api.askAssistant), {
    method: "POST",
    headers: { authorization: `Bearer ${user.token}`, "content-type": "application/json" },
    body: JSON.stringify(body),
    signal: controller.signal,
  });
  const events: AssistantEvent[] = [];

  async function readEvents() {
    if (!response.ok || !response.body) return;
    let partialLine = "";
    for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
      const lines = (partialLine + chunk).split("\n");
      partialLine = lines.pop() ?? "";
      for (const line of lines) if (line.startsWith("data:")) events.push(JSON.parse(line.slice("data:".length)));
    }
  }

  return {
    conversationId: body.conversationId,
    status: response.status,
    refusal: response.ok ? undefined : ((await response.json()) as AssistantRefusal),
    events,
    /** Resolves to the error if the connection was cut. */
    completion: readEvents().catch((error: Error) => error),
    getText: () => events.map((event) => (event.type === "delta" ? event.text : "")).join(""),
    disconnect: () => controller.abort(),
  };
}

/** Asks `text`, has `provider` answer `replyText`, and waits for the stream to end. */
export async function completeExchange(
  user: TestClient,
  provider: MockProvider,
  text: string,
  replyText: string,
  fields: Partial<AssistantRequest> = {},
) {
  const stream = await askAssistant(user, text, fields);
  const call = await provider.takeCall();
  call.finishReply(replyText);
  await stream.completion;
  return { ...stream, call };
}

/** The newest page of the conversation, oldest first. */
export async function listAiMessages(user: TestClient, id: string) {
  return (await user.call(api.listAiMessages, { params: { id }, query: {} })).items.reverse();
}

export async function listAiTexts(user: TestClient, id: string) {
  return (await listAiMessages(user, id)).map((message) => message.text);
}

export async function getRemainingCount(user: TestClient) {
  return (await user.call(api.getAssistantStatus)).remainingCount;
}

export async function spendMessages(user: TestClient, provider: MockProvider, messageCount: number) {
  await Promise.all(Array.from({ length: messageCount }, () => completeExchange(user, provider, "Hello", "Hi")));
}
