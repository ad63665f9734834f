import { DAY_MS } from "@moonthread/core";

import { selectUnfilteredMessages } from "../access/messages";
import { addMilliseconds, getRetentionCutoff } from "../clock";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { releaseMedia } from "../media/attachments";
import { createNotifications } from "../notifications/create";

const EXPIRY_WARNING_MS = 3 * DAY_MS;

export async function warnOfExpiringChats(context: ServerContext): Promise<void> {
  const cutoff = getRetentionCutoff(context.clock.now());
  const chats = await context.database
    .selectFrom("chats")
    .innerJoin("couples", "couples.id", "chats.couple_id")
    .select(["chats.id", "couple_id", "user_a_id", "user_b_id"])
    .where("closed_at", ">", cutoff)
    .where("closed_at", "<=", addMilliseconds(cutoff, EXPIRY_WARNING_MS))
    .execute();
  for (const chat of chats) {
    await runTransaction(context.database, (transaction) =>
      createNotifications(context, transaction, {
        userIds: [chat.user_a_id, chat.user_b_id],
        type: "chatExpiring",
        targetId: chat.id,
        // Keyed by couple, so a chat that reopens and closes again gets a new warning.
        dedupeKey: `chatExpiring:${chat.couple_id}`,
      }),
    );
  }
}

/** Returns false when no chat is due. */
function purgeNextChat(context: ServerContext): Promise<boolean> {
  return runTransaction(context.database, async (transaction) => {
    const chat = await transaction
      .selectFrom("chats")
      .select("id")
      .where("closed_at", "<=", getRetentionCutoff(context.clock.now()))
      .limit(1)
      .forUpdate()
      .executeTakeFirst();
    if (!chat) return false;
    const mediaMessages = await selectUnfilteredMessages(transaction)
      .select("id")
      .where("chat_id", "=", chat.id)
      .where("kind", "!=", "text")
      .where("unsent_at", "is", null)
      .execute();
    const messageIds = mediaMessages.map((message) => message.id);
    await releaseMedia(transaction, "message", messageIds);
    await transaction.deleteFrom("chats").where("id", "=", chat.id).execute();
    return true;
  });
}

/** Deletes each chat whose retention period has ended, with its messages and files. */
export async function purgeClosedChats(context: ServerContext): Promise<void> {
  let hasPurgedChat = true;
  while (hasPurgedChat) hasPurgedChat = await purgeNextChat(context);
}
