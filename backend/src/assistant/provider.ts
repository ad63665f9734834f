import type { AssistantTurn } from "@moonthread/core";
import { OpenAI } from "openai";

import type { AssistantSettings } from "./settings";

export interface Prompt {
  instructions: string;
  /** Starts and ends with the user, and alternates. */
  turns: AssistantTurn[];
}

export interface AssistantProvider {
  /** Yields the reply's text in chunks. Throws unless the reply is complete, which includes an abort by `signal`. */
  streamReply(prompt: Prompt, signal: AbortSignal): AsyncIterable<string>;
}

export function createAssistantProvider({ provider }: AssistantSettings): AssistantProvider | undefined {
  if (!provider) return undefined;
  const { baseUrl, model, apiKey, idleTimeoutMs } = provider;
  // The address and credentials are explicit, because the SDK otherwise reads them from OPENAI_* variables.
  const client = new OpenAI({
    baseURL: baseUrl,
    // The SDK requires a key; a self-hosted server ignores it.
    apiKey: apiKey ?? "none",
    organization: null,
    project: null,
    maxRetries: 0,
    // The SDK's log lines can contain message text.
    logLevel: "off",
  });

  async function* streamReply({ instructions, turns }: Prompt, signal: AbortSignal): AsyncIterable<string> {
    const messages = [
      { role: "system" as const, content: instructions },
      ...turns.map(({ role, text }) => ({ role, content: text })),
    ];
    // The SDK's own timeout ends when the response headers arrive.
    const idleController = new AbortController();
    const idleTimer = setTimeout(() => idleController.abort(), idleTimeoutMs);
    try {
      const chunks = await client.chat.completions.create(
        { model, messages, stream: true },
        { signal: AbortSignal.any([signal, idleController.signal]) },
      );
      let finishReason: string | null | undefined;
      for await (const { choices } of chunks) {
        idleTimer.refresh();
        const [choice] = choices;
        if (choice?.delta?.content) yield choice.delta.content;
        finishReason ??= choice?.finish_reason;
      }
      // The SDK's iterator ends without an error when the stream is cut or aborted.
      if (!finishReason || finishReason === "content_filter") {
        throw new Error(`provider stream ended with finish_reason ${finishReason}`);
      }
    } finally {
      clearTimeout(idleTimer);
    }
  }

  return { streamReply };
}
