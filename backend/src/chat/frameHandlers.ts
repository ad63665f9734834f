import { Batcher } from "../concurrency/Batcher";
import { KeyedQueue } from "../concurrency/KeyedQueue";
import type { Feature } from "../FeatureRegistry";
import type { Connection } from "../realtime/Connection";
import {
  heartFrameSchema,
  parseSendFrame,
  presenceFrameSchema,
  receiptFrameSchema,
  typingFrameSchema,
} from "./frameParsers";
import { MessageSender } from "./MessageSender";
import { PresenceTracker } from "./PresenceTracker";
import { applyReceipts, type Receipt } from "./receipts";
import { forwardSignal, type SignalFrame } from "./signals";

export const registerChatFrames: Feature = (registry, context) => {
  const messageSender = new MessageSender(context);
  registry.addUncheckedFrameHandler("message.send", (connection, frame) =>
    messageSender.sendMessage(connection, parseSendFrame(frame)),
  );
  registry.addShutdownHook(() => messageSender.waitUntilIdle());

  const receiptBatcher = new Batcher<Receipt>((receipts) => applyReceipts(context, receipts));
  registry.addFrameHandler("message.receipt", receiptFrameSchema, ({ session }, { id, status }) =>
    receiptBatcher.submitItem({ userId: session.userId, messageId: id, status }),
  );
  registry.addShutdownHook(() => receiptBatcher.waitUntilIdle());

  // The queue keeps "stopped typing" from overtaking "typing".
  const signalQueue = new KeyedQueue();
  const enqueueSignal = ({ session }: Connection, frame: SignalFrame): Promise<void> =>
    signalQueue.enqueueTask(session.userId, () => forwardSignal(context, session.userId, frame));
  registry.addFrameHandler("chat.typing", typingFrameSchema, (connection, { isTyping }) =>
    enqueueSignal(connection, { type: "chat.typing", isTyping }),
  );
  registry.addFrameHandler("chat.heart", heartFrameSchema, (connection) =>
    enqueueSignal(connection, { type: "chat.heart" }),
  );
  registry.addShutdownHook(() => signalQueue.waitUntilIdle());

  const presenceTracker = new PresenceTracker(context);
  registry.addFrameHandler("presence.set", presenceFrameSchema, (connection, { isActive }) =>
    presenceTracker.setActive(connection, isActive),
  );
  registry.addShutdownHook(() => presenceTracker.stop());
};
