import { anonymizeBinNotifications } from "../albums/binNotifications";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";

export async function deleteUserData(_context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  await anonymizeBinNotifications(transaction, userId);
  await transaction
    .deleteFrom("notifications")
    .where((builder) => builder("user_id", "=", userId).or("actor_id", "=", userId))
    .execute();
  await transaction
    .deleteFrom("push_throttles")
    .where((builder) => builder("user_id", "=", userId).or("author_id", "=", userId))
    .execute();
  await transaction.deleteFrom("muted_notification_kinds").where("user_id", "=", userId).execute();
}
