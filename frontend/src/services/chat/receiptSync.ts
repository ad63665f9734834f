import type { Message, ReceiptStatus } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { getChatReplica } from "./ChatReplica";
import { hasGap } from "./chatState";

/** Sends a receipt whenever this device is ahead of the server's watermarks. */
export function startReceiptSync(account: Account): Cleanup {
  const { socket } = account;
  const replica = getChatReplica(account);
  let reportedSeqs = { delivered: 0, read: 0 };

  function sendReceipt(status: ReceiptStatus, { id, seq }: Pick<Message, "id" | "seq">, serverSeq: number): void {
    if (seq <= Math.max(serverSeq, reportedSeqs[status])) return;
    if (socket.sendFrame({ type: "message.receipt", id, status })) reportedSeqs[status] = seq;
  }

  function sendReceipts(): void {
    const state = replica.state.getValue();
    // A receipt covers every earlier message, so it must not pass over a gap.
    if (!state || hasGap(state)) return;
    const { chat, recent, lastSeen } = state;
    const lastReceived = recent.messages.findLast((message) => message.senderId === chat.partner.id);
    if (lastReceived) sendReceipt("delivered", lastReceived, chat.deliveredSeq);
    if (lastSeen) sendReceipt("read", lastSeen, chat.readSeq);
  }

  function resetReportedSeqs(): void {
    reportedSeqs = { delivered: 0, read: 0 };
  }

  return combineCleanups(
    // A receipt has no ack, so one that was sent on a closed connection may be lost.
    socket.status.subscribe(resetReportedSeqs),
    replica.generation.subscribe(resetReportedSeqs),
    replica.state.subscribe(sendReceipts),
  );
}
