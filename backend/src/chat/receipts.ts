import { RECEIPT_STATUSES, type ReceiptStatus } from "@moonthread/core";
import { sql } from "kysely";

import { selectUnfilteredMessages } from "../access/messages";
import type { ServerContext } from "../context";
import type { Database } from "../database/schema";
import { runTransaction } from "../database/transaction";

export interface Receipt {
  userId: string;
  messageId: string;
  status: ReceiptStatus;
}

interface MovedWatermark {
  chat_id: string;
  user_id: string;
  partner_id: string;
  message_id: string;
  seq: number;
}

/** A receipt matches a member row only in the user's own open chat, so any other message id has no effect. */
async function advanceWatermarks(
  database: Database,
  status: ReceiptStatus,
  receipts: Receipt[],
): Promise<MovedWatermark[]> {
  const userIds = receipts.map((receipt) => receipt.userId);
  const messageIds = receipts.map((receipt) => receipt.messageId);
  const messages = selectUnfilteredMessages(database).select(["id", "chat_id", "seq"]);
  const isRead = status === "read";
  const { rows } = await sql<MovedWatermark>`
    UPDATE chat_members AS member
    SET delivered_seq = greatest(delivered_seq, latest.seq),
      read_seq = ${sql.ref(isRead ? "latest.seq" : "read_seq")},
      is_mail_sent = false
    FROM (
      SELECT DISTINCT ON (user_id, chat_id) user_id, chat_id, message_id, seq
      FROM unnest(${userIds}::uuid[], ${messageIds}::uuid[]) AS receipt (user_id, message_id)
      JOIN ${messages} AS message ON message.id = receipt.message_id
      ORDER BY user_id, chat_id, seq DESC
    ) AS latest
    WHERE member.chat_id = latest.chat_id AND member.user_id = latest.user_id
      AND ${sql.ref(isRead ? "read_seq" : "delivered_seq")} < latest.seq
      AND (SELECT closed_at FROM chats WHERE id = latest.chat_id) IS NULL
    RETURNING member.chat_id, member.user_id, member.partner_id, latest.message_id, latest.seq`.execute(database);
  return rows;
}

/** Moves watermarks forward, never back, and tells both members about each move. */
export async function applyReceipts({ database, sockets }: ServerContext, receipts: Receipt[]): Promise<void> {
  for (const status of RECEIPT_STATUSES) {
    const statusReceipts = receipts.filter((receipt) => receipt.status === status);
    if (statusReceipts.length === 0) continue;
    // runTransaction retries if the batch deadlocks with another update of several member rows.
    const watermarks = await runTransaction(database, (transaction) =>
      advanceWatermarks(transaction, status, statusReceipts),
    );
    for (const watermark of watermarks) {
      const { chat_id: chatId, message_id: id, seq } = watermark;
      sockets.sendToUsers([watermark.partner_id], { type: "message.status", id, status, chatId, seq });
      if (status === "read") sockets.sendToUsers([watermark.user_id], { type: "chat.read", chatId, seq });
    }
  }
}
