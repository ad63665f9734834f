import { selectVisibleChats } from "../access/messages";
import type { CoupleHook } from "../pairing/CoupleHook";

/** Reopens these two users' closed chat if it is within the retention period, and otherwise creates a chat. */
export const openChat: CoupleHook = async (context, transaction, { coupleId, actorId, partnerId }) => {
  const previousChatIds = selectVisibleChats(transaction, actorId, context.clock.now())
    .select("chats.id")
    .where("partner_id", "=", partnerId);
  const reopenedChat = await transaction
    .updateTable("chats")
    .set({ couple_id: coupleId, closed_at: null })
    .where("id", "in", previousChatIds)
    .returning("id")
    .executeTakeFirst();
  if (reopenedChat) return;

  await transaction.insertInto("chats").values({ id: coupleId, couple_id: coupleId }).execute();
  await transaction
    .insertInto("chat_members")
    .values([
      { chat_id: coupleId, user_id: actorId, partner_id: partnerId },
      { chat_id: coupleId, user_id: partnerId, partner_id: actorId },
    ])
    .execute();
};

/** Sends and edits hold the same row lock, so each either commits before this or finds the chat closed. */
export const closeChat: CoupleHook = async (context, transaction, { coupleId }) => {
  await transaction
    .updateTable("chats")
    .set({ closed_at: context.clock.now() })
    .where("couple_id", "=", coupleId)
    .execute();
};
