import { Batcher } from "../concurrency/Batcher";
import { KeyedQueue } from "../concurrency/KeyedQueue";
import type { ServerContext } from "../context";
import type { Connection } from "../realtime/Connection";
import { appendBatch } from "./appendMessages";
import { deliverMessage } from "./delivery";
import { buildDraft, type MessageDraft } from "./drafts";
import type { SendRequest } from "./frameParsers";
import { isPlainMessage, type MessageRecord } from "./messageRecords";
import { storeMessage } from "./storeMessage";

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
    return this.senderQueue.enqueueTask(draft.senderId, async () => {
      const batchedRecord = isPlainMessage(draft.kind, draft.replyToId)
        ? await this.batcher.submitItem(draft)
        : undefined;
      if (batchedRecord) return deliverMessage(this.context, "message.new", batchedRecord, connection);

      const { record, isRepeat } = await storeMessage(this.context, draft, request.media?.objectKey);
      // A repeat is announced too: the process that stored the original may have ended before delivering it.
      return deliverMessage(this.context, isRepeat ? "message.updated" : "message.new", record, connection);
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.senderQueue.waitUntilIdle();
  }
}
