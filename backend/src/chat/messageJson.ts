// A plain message is serialized once for all its sockets, and each frame embeds that text.
import type { Message } from "@moonthread/core";
import compileSerializer from "fast-json-stringify";

export type MessageFrameType = "message.new" | "message.updated";

/** For ids, instants and enum values, which the server makes and which need no escaping. */
const SERVER_STRING = { type: "string", format: "unsafe", nullable: true } as const;
const USER_STRING = { type: "string", nullable: true } as const;

const PLAIN_MESSAGE_PROPERTIES = {
  id: SERVER_STRING,
  chatId: SERVER_STRING,
  coupleId: SERVER_STRING,
  senderId: SERVER_STRING,
  clientId: USER_STRING,
  seq: { type: "integer" },
  rev: { type: "integer" },
  kind: SERVER_STRING,
  text: USER_STRING,
  media: { type: "null" },
  status: SERVER_STRING,
  replyTo: { type: "null" },
  reactions: { type: "array", items: { type: "object", properties: { userId: SERVER_STRING, emoji: USER_STRING } } },
  editableUntil: SERVER_STRING,
  editedAt: SERVER_STRING,
  unsentAt: SERVER_STRING,
  playedAt: SERVER_STRING,
  createdAt: SERVER_STRING,
} as const satisfies Record<keyof Message, object>;

/** Equals `JSON.stringify` for a message with no file and no quote, and is faster. */
export const serializePlainMessage: (message: Message) => string = compileSerializer({
  type: "object",
  properties: PLAIN_MESSAGE_PROPERTIES,
});

export function serializeAckFrame({ clientId, id, status }: Message, messageJson: string): string {
  const ackFields = `"clientId":${JSON.stringify(clientId)},"id":"${id}","status":"${status}"`;
  return `{"type":"message.ack",${ackFields},"message":${messageJson}}`;
}

export function serializeMessageFrame(type: MessageFrameType, messageJson: string): string {
  return `{"type":"${type}","message":${messageJson}}`;
}
