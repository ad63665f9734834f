import { api, buildRoutePath } from "@moonthread/core/base";
import { ASSISTANT_HEARTBEAT_MS } from "@moonthread/core/contract";
import type { AssistantEvent, AssistantRefusal, AssistantRequest } from "@moonthread/core/base";
import { createParser } from "eventsource-parser";
import { fetch } from "expo/fetch";

import type { ApiClient } from "@/api/ApiClient";
import { NetworkError } from "@/api/errors";

const IDLE_TIMEOUT_MS = 2.5 * ASSISTANT_HEARTBEAT_MS;

export type ReplyEvent = AssistantEvent | ({ type: "refusal" } & AssistantRefusal);

/** Posts `request` and reports each event. Throws `NetworkError` unless the last one is `done`, `error` or `refusal`. */
export async function streamReply(
  client: ApiClient,
  request: AssistantRequest,
  onEvent: (event: ReplyEvent) => void,
): Promise<void> {
  const controller = new AbortController();
  const startIdleTimer = (): ReturnType<typeof setTimeout> => setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  let isComplete = false;
  const parser = createParser({
    onEvent({ data }) {
      const event = JSON.parse(data) as AssistantEvent;
      isComplete = event.type === "done" || event.type === "error";
      onEvent(event);
    },
  });

  try {
    const response = await fetch(client.serverUrl + buildRoutePath(api.askAssistant), {
      method: api.askAssistant.method,
      headers: { ...client.authorizationHeaders, Accept: "text/event-stream", "Content-Type": "application/json" },
      body: JSON.stringify(request),
      signal: controller.signal,
    });
    if (!response.ok || !response.body) {
      const refusal = (await response.json()) as AssistantRefusal;
      const error = client.handleErrorResponse(response.status, refusal);
      if (error instanceof NetworkError) throw error;
      return onEvent({ ...refusal, type: "refusal" });
    }
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
    if (!isComplete) throw new Error("no done or error event was received");
  } catch (error) {
    throw new NetworkError(`reply stream failed: ${(error as Error).message}`);
  } finally {
    clearTimeout(idleTimer);
  }
}
