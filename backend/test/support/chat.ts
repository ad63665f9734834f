import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { ApiError, type MessageSendFrame } from "@moonthread/core";

import type { TestServer } from "./testServer";
import type { TestSocket } from "./TestSocket";

/** Sends a text, or a frame with the given fields. Returns the acked message, or throws the refusal. */
export async function sendMessage(socket: TestSocket, content: string | Partial<MessageSendFrame>) {
  const fields = typeof content === "string" ? { text: content } : content;
  const frame = { type: "message.send", clientId: randomUUID(), kind: "text", ...fields };
  socket.sendFrame(frame);
  socket.socket.setMaxListeners(0);
  for (;;) {
    const index = socket.frames.findIndex((answer) => "clientId" in answer && answer.clientId === frame.clientId);
    const [answer] = index >= 0 ? socket.frames.splice(index, 1) : [];
    if (answer?.type === "message.ack") return answer.message;
    if (answer?.type === "error") throw new ApiError(answer.error.code, answer.error.message);
    await once(socket.socket, "message");
  }
}

/** Creates a couple with one socket each. B's socket is on `serverB`. */
export async function connectCouple(server: TestServer, serverB = server) {
  const { userA, userB, coupleId } = await server.createCouple();
  const deviceB = serverB === server ? userB : await serverB.signIn(userB.email);
  const [socketA, socketB] = await Promise.all([userA.openSocket(), deviceB.openSocket()]);
  return { userA, userB, socketA, socketB, coupleId };
}
