import { selectVisibleChats } from "../access/messages";
import type { ServerContext } from "../context";
import type { Database, Row, Transaction } from "../database/schema";

export type ChatRow = Row<"chats"> & Row<"chat_members">;

/** Finds the viewer's chat `chatId`, or their open chat when it is undefined. */
export function findChat(
  database: Database,
  viewerId: string,
  now: Date,
  chatId?: string,
): Promise<ChatRow | undefined> {
  const query = selectVisibleChats(database, viewerId, now).selectAll();
  return (chatId ? query.where("id", "=", chatId) : query.where("closed_at", "is", null)).executeTakeFirst();
}

/** Takes the lock under which `seq` and `rev` are assigned. An unpairing waits until `transaction` ends. */
export function lockOpenChat(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<ChatRow | undefined> {
  return selectVisibleChats(transaction, userId, context.clock.now())
    .selectAll()
    .where("closed_at", "is", null)
    .forNoKeyUpdate("chats")
    .executeTakeFirst();
}
