import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";

/** Counts derive from these rows, so deleting them corrects every other user's counts. */
export async function deleteUserData(_context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom("likes").where("user_id", "=", userId).execute();
  await transaction.deleteFrom("comments").where("author_id", "=", userId).execute();
  await transaction.deleteFrom("posting_bars").where("user_id", "=", userId).execute();
  await transaction
    .deleteFrom("follows")
    .where((builder) => builder.or({ follower_id: userId, followee_id: userId }))
    .execute();
  await transaction.deleteFrom("follow_counts").where("user_id", "=", userId).execute();
  await transaction
    .deleteFrom("blocks")
    .where((builder) => builder.or({ blocker_id: userId, blocked_id: userId }))
    .execute();
  await transaction
    .deleteFrom("reports")
    .where((builder) => builder.or({ reporter_id: userId, target_author_id: userId }))
    .execute();
}
