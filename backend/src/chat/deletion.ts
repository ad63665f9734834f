import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";

/** Messages and their files stay: the former partner keeps the closed chat until `purgeClosedChats` deletes it. */
export async function deleteUserData(_context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom("user_presence").where("user_id", "=", userId).execute();
}
