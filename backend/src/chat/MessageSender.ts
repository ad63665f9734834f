import { randomUUID } from "node:crypto";

import type { ServerContext } from "../context";
import type { Connection } from "../realtime/Connection";
import { appendBatch, type MessageDraft } from "./appendMessages";
import { Batcher } from "./Batcher";
import { deliverMessage } from "./delivery";
import type { SendRequest } from "./frameParsers";
import { KeyedQueue } from "./KeyedQueue";
import type { MessageRecord } from "./messageRecords";
import { isPlainMessage } from "./presenter";
import { foldSearchText } from "./searchText";
import { storeMessage } from "./storeMessage";

function buildDraft(senderId: string, { clientId, kind, text, coupleId, replyToId }: SendRequest): MessageDraft {
  return {
    id: randomUUID(),
    sender_id: senderId,
    expected_couple_id: coupleId ?? null,
    client_id: clientId,
    kind,
    text: text || null,
    search_text: text ? foldSearchText(text) : null,
    reply_to_id: replyToId ?? null,
  };
}

/**
 * Handles `message.send`. Plain messages share commits. Every other message, and any that its batch skipped or failed
 * to store, gets a transaction of its own, so one bad message cannot fail or block its neighbours.
 */
export class MessageSender {
  /** One message per sender is in flight, which keeps their order across both paths. */
  private readonly senderQueue = new KeyedQueue();
  private readonly batcher = new Batcher<MessageDraft, MessageRecord>((drafts) =>
    appendBatch(this.context, drafts).catch((error: Error) => {
      this.context.logger.warn({ reason: error.message, draftCount: drafts.length }, "message batch failed");
    }),
  );

  constructor(private readonly context: ServerContext) {}

  sendMessage(connection: Connection, request: SendRequest): Promise<void> {
    const draft = buildDraft(connection.session.userId, request);
    return this.senderQueue.enqueueTask(draft.sender_id, async () => {
      const batchedRecord = isPlainMessage(draft) ? await this.batcher.submitItem(draft) : undefined;
      const record = batchedRecord ?? (await storeMessage(this.context, draft, request.media?.objectKey));
      // A repeat is announced too: the process that stored the original may have ended before delivering it.
      const frameType = record.id === draft.id ? "message.new" : "message.updated";
      await deliverMessage(this.context, frameType, record, connection);
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.senderQueue.waitUntilIdle();
  }
}
