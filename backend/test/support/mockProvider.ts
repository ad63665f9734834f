import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

import { waitUntil } from "./waitUntil";

interface CompletionRequest {
  model: string;
  messages: { role: string; content: string }[];
}

export function formatChunk(content: string, finishReason: string | null = null) {
  const choices = [{ index: 0, delta: { content }, finish_reason: finishReason }];
  return `data: ${JSON.stringify({ object: "chat.completion.chunk", choices })}\n\n`;
}

/** One streaming chat completion request, and its response. */
export class ProviderCall {
  /** Resolves when the response has ended or the caller has disconnected. */
  readonly closed: Promise<unknown>;

  constructor(
    readonly headers: IncomingHttpHeaders,
    readonly body: CompletionRequest,
    readonly response: ServerResponse,
  ) {
    this.closed = once(response, "close");
    response.setHeader("content-type", "text/event-stream");
  }

  sendText(text: string) {
    this.response.write(formatChunk(text));
  }

  finishReply(text = "", finishReason = "stop") {
    this.response.end(`${formatChunk(text, finishReason)}data: [DONE]\n\n`);
  }
}

export type MockProvider = Awaited<ReturnType<typeof startMockProvider>>;

/** An OpenAI-compatible server on loopback. Without `handleCall`, calls are queued for `takeCall`. */
export async function startMockProvider(handleCall?: (call: ProviderCall) => unknown, port = 0) {
  const queuedCalls: ProviderCall[] = [];
  const server = createServer((request, response) => {
    if (request.url !== "/v1/chat/completions") return void response.writeHead(404).end();
    json(request)
      .then((body) => new ProviderCall(request.headers, body as CompletionRequest, response))
      .then(handleCall ?? ((call) => queuedCalls.push(call)))
      .catch((error: Error) => response.destroy(error));
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    environment: { AI_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`, AI_MODEL: "stand-in" },
    takeCall: () => waitUntil("a provider call", () => queuedCalls.shift()),
    stop: () => server.close().closeAllConnections(),
  };
}
