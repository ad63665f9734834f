import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";

export async function deleteUserData(_context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom("anniversaries").where("owner_id", "=", userId).execute();
  await transaction.deleteFrom("reminders").where("user_id", "=", userId).execute();
}
