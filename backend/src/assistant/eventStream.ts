import { PassThrough } from "node:stream";

import { ASSISTANT_HEARTBEAT_MS } from "@moonthread/core";
import type { FastifyReply } from "fastify";

import type { EventSender } from "./generation";

/** Answers with server-sent events until `produceEvents` resolves. Events after a client disconnect are discarded. */
export async function sendEventStream(
  reply: FastifyReply,
  produceEvents: (sendEvent: EventSender) => Promise<void>,
): Promise<void> {
  const stream = new PassThrough();
  // Without the second header, nginx buffers the whole response.
  void reply.type("text/event-stream; charset=utf-8").header("x-accel-buffering", "no").send(stream);
  const heartbeatTimer = setInterval(() => stream.write(":\n\n"), ASSISTANT_HEARTBEAT_MS);
  try {
    await produceEvents((event) => stream.write(`data: ${JSON.stringify(event)}\n\n`));
  } finally {
    clearInterval(heartbeatTimer);
    stream.end();
  }
  await reply;
}
