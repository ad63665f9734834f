import type { Transaction } from "../database/schema";
import type { SocketHub } from "../realtime/SocketHub";

export interface OutgoingPush {
  userId: string;
  notificationId: string;
}

export interface PushSender {
  /** Runs in the transaction that creates the notifications. A device that is away until `expiresAt` gets no push. */
  sendPushes(transaction: Transaction, sockets: SocketHub, pushes: OutgoingPush[], expiresAt: Date): Promise<void>;
}
