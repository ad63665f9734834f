import type { ServerContext } from "../context";
import type { Database, Transaction } from "../database/schema";
import { runAfterCommit } from "../database/transaction";
import type { Topic } from "../realtime/ProcessBus";

/** Memories that have stopped being public. */
interface Withdrawal {
  authorId: string;
  /** The author and the partner get frames of their own. */
  insiderIds: string[];
  memoryIds: string[];
}

const WITHDRAWAL_TOPIC: Topic<Withdrawal> = { name: "memoryWithdrawal" };

async function listBlockedUserIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom("blocks")
    .select("blocked_id as id")
    .where("blocker_id", "=", userId)
    .unionAll(database.selectFrom("blocks").select("blocker_id as id").where("blocked_id", "=", userId))
    .execute();
  return rows.map((row) => row.id);
}

function sendToLocalOutsiders(context: ServerContext, withdrawal: Withdrawal, blockedUserIds: string[]): void {
  const excludedUserIds = new Set([...withdrawal.insiderIds, ...blockedUserIds]);
  for (const connection of context.sockets.listAllConnections()) {
    if (excludedUserIds.has(connection.session.userId)) continue;
    connection.sendFrame({ type: "memories.removed", ids: withdrawal.memoryIds });
  }
}

/** After the commit, removes the memories from the open screens of everyone who could see them while they were public. */
export async function announceWithdrawal(
  context: ServerContext,
  transaction: Transaction,
  withdrawal: Withdrawal,
): Promise<void> {
  const blockedUserIds = await listBlockedUserIds(transaction, withdrawal.authorId);
  runAfterCommit(transaction, () => {
    sendToLocalOutsiders(context, withdrawal, blockedUserIds);
    context.bus.publish(WITHDRAWAL_TOPIC, withdrawal);
  });
}

export function subscribeToWithdrawals(context: ServerContext): void {
  // A block list can exceed the size of a NOTIFY payload, so each process reads it.
  context.bus.subscribe(WITHDRAWAL_TOPIC, async (withdrawal) =>
    sendToLocalOutsiders(context, withdrawal, await listBlockedUserIds(context.database, withdrawal.authorId)),
  );
}
