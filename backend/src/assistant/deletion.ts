import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";

export async function deleteUserData(_context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  for (const table of ["ai_conversations", "ai_reservations", "ai_daily_usage"] as const) {
    await transaction.deleteFrom(table).where("user_id", "=", userId).execute();
  }
}
