import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runAfterCommit } from "../database/transaction";

/** Deletes the user's sessions, social identities and unused sign-in code, and closes their sockets. */
export async function deleteCredentials(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const email = transaction.selectFrom("users").select("users.email").where("id", "=", userId);
  await transaction.deleteFrom("sign_in_codes").where("email", "=", email).execute();
  await transaction.deleteFrom("identities").where("user_id", "=", userId).execute();
  const sessions = await transaction.deleteFrom("sessions").where("user_id", "=", userId).returning("id").execute();
  runAfterCommit(transaction, () => {
    for (const { id } of sessions) context.sockets.closeSession({ id, userId });
  });
}
