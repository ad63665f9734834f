import { selectUnfilteredMessages } from "../access/messages";
import { Batcher } from "../concurrency/Batcher";
import type { ServerContext } from "../context";
import type { Connection } from "../realtime/Connection";
import type { Topic } from "../realtime/ProcessBus";
import { SOCKET_CLOSE_RESTART } from "../realtime/SocketHub";
import { serializeAckFrame, serializeMessageFrame, serializePlainMessage, type MessageFrameType } from "./messageJson";
import { isPlainMessage, loadMessageRecords, type MessageRecord } from "./messageRecords";
import { presentMessage } from "./presenter";

type MessageEvent = [frameType: MessageFrameType, messageId: string, senderId: string, recipientId: string];

const MESSAGE_TOPIC: Topic<MessageEvent> = { name: "message" };

function listMemberConnections({ sockets }: ServerContext, senderId: string, recipientId: string): Connection[] {
  return sockets.listConnections(recipientId).concat(sockets.listConnections(senderId));
}

/** A device that misses a frame would not know it. Reconnecting makes it catch up. */
function closeAfterMissedFrame(context: ServerContext, connections: Connection[], error: unknown): void {
  context.logger.warn({ err: error }, "message delivery failed");
  for (const connection of connections) connection.socket.close(SOCKET_CLOSE_RESTART);
}

async function deliverLocally(
  context: ServerContext,
  type: MessageFrameType,
  record: MessageRecord,
  sendingConnection?: Connection,
): Promise<void> {
  const { message, recipientId, replyToId } = record;
  const connections = listMemberConnections(context, message.senderId, recipientId);
  const sharedJson = isPlainMessage(message.kind, replyToId) ? serializePlainMessage(message) : undefined;
  try {
    for (const connection of connections) {
      const json = sharedJson ?? JSON.stringify(await presentMessage(context, connection.session, record));
      connection.sendSerializedFrame(
        connection === sendingConnection ? serializeAckFrame(message, json) : serializeMessageFrame(type, json),
      );
    }
  } catch (error) {
    closeAfterMissedFrame(context, connections, error);
  }
}

/** Sends a committed message to both members' sockets on every process. `sendingConnection` gets an ack instead. */
export function deliverMessage(
  context: ServerContext,
  frameType: MessageFrameType,
  record: MessageRecord,
  sendingConnection?: Connection,
): Promise<void> {
  context.bus.publish(MESSAGE_TOPIC, [frameType, record.message.id, record.message.senderId, record.recipientId]);
  return deliverLocally(context, frameType, record, sendingConnection);
}

async function deliverRemoteEvents(context: ServerContext, events: MessageEvent[]): Promise<void> {
  const messageIds = events.map(([, messageId]) => messageId);
  const records = await loadMessageRecords(selectUnfilteredMessages(context.database).where("id", "in", messageIds));
  const recordsById = new Map(records.map((record) => [record.message.id, record]));
  for (const [frameType, messageId] of events) {
    const record = recordsById.get(messageId);
    if (record) await deliverLocally(context, frameType, record);
  }
}

/** Delivers the messages that other processes commit. Events hold ids only, so each batch costs one read. */
export function subscribeToRemoteMessages(context: ServerContext): void {
  const batcher = new Batcher<MessageEvent>((events) => deliverRemoteEvents(context, events));
  context.bus.subscribe(MESSAGE_TOPIC, async (event) => {
    const [, , senderId, recipientId] = event;
    const connections = listMemberConnections(context, senderId, recipientId);
    if (connections.length === 0) return;
    await batcher.submitItem(event).catch((error: unknown) => closeAfterMissedFrame(context, connections, error));
  });
}
