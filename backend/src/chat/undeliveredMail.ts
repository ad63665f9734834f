import { MINUTE_MS } from "@moonthread/core";
import { sql } from "kysely";

import { selectUnfilteredMessages } from "../access/messages";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { enqueueJob, type JobType } from "../jobs/queue";
import { sendFallbackMail } from "../notifications/fallbackMail";
import { findChat } from "./chatRows";

const MAIL_DELAY_MS = 15 * MINUTE_MS;

export const UNDELIVERED_MAIL_JOB: JobType<{ userId: string }> = { name: "send_undelivered_mail" };

/** Queues one e-mail for each user whose oldest undelivered message has waited `MAIL_DELAY_MS`. */
export async function enqueueUndeliveredMails({ database, clock }: ServerContext): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const oldestUndeliveredAt = selectUnfilteredMessages(transaction)
      .select("created_at")
      .where("chat_id", "=", sql.ref<string>("chat_members.chat_id"))
      .where("seq", ">", sql.ref<number>("chat_members.delivered_seq"))
      .where("sender_id", "=", sql.ref<string>("chat_members.partner_id"))
      .where("unsent_at", "is", null)
      .orderBy("seq")
      .limit(1);
    const recipients = await transaction
      .updateTable("chat_members")
      .from("chats")
      .set({ is_mail_sent: true })
      .whereRef("chats.id", "=", "chat_members.chat_id")
      .whereRef("chats.last_seq", ">", "chat_members.delivered_seq")
      .where("chats.closed_at", "is", null)
      .where("is_mail_sent", "=", false)
      .where(oldestUndeliveredAt, "<=", addMilliseconds(clock.now(), -MAIL_DELAY_MS))
      .returning("user_id as userId")
      .execute();
    for (const recipient of recipients) await enqueueJob(transaction, UNDELIVERED_MAIL_JOB, recipient);
  });
}

export async function sendUndeliveredMail(context: ServerContext, userId: string): Promise<void> {
  // A job that is retried after a mail outage may find that the user has been back, or has unpaired.
  const chat = await findChat(context.database, userId, context.clock.now());
  if (chat?.is_mail_sent) await sendFallbackMail(context, userId, "messages");
}
