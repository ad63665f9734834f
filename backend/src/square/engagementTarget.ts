import { createNotFoundError } from "@moonthread/core";
import type { SelectQueryBuilder } from "kysely";

import { selectVisibleMemories } from "../access/memories";
import { lockUsers } from "../access/users";
import type { ServerContext } from "../context";
import type { Database, Row, Tables, Transaction } from "../database/schema";
import { runAfterCommit } from "../database/transaction";

/** The memory that a like or comment belongs to. */
export type EngagementTarget = Pick<Row<"memories">, "id" | "author_id" | "visibility">;

function selectTarget(
  database: Database,
  viewerId: string,
  memoryId: string,
): SelectQueryBuilder<Tables, "memories", EngagementTarget> {
  return selectVisibleMemories(database, viewerId).select(["id", "author_id", "visibility"]).where("id", "=", memoryId);
}

export function getVisibleMemory(database: Database, viewerId: string, memoryId: string): Promise<EngagementTarget> {
  return selectTarget(database, viewerId, memoryId).executeTakeFirstOrThrow(createNotFoundError);
}

/** Like `getVisibleMemory`, and a narrowing of the memory or a block of `userId` waits until `transaction` ends. */
export async function lockVisibleMemory(
  transaction: Transaction,
  userId: string,
  memoryId: string,
): Promise<EngagementTarget> {
  // A block locks both users, so locking one suffices and different users' likes do not serialize.
  await lockUsers(transaction, [userId]);
  return selectTarget(transaction, userId, memoryId).forShare().executeTakeFirstOrThrow(createNotFoundError);
}

export function announceEngagement(
  context: ServerContext,
  transaction: Transaction,
  memoryId: string,
  userIds: string[],
): void {
  runAfterCommit(transaction, () =>
    context.sockets.sendToUsers(new Set(userIds), { type: "engagement.changed", memoryId }),
  );
}
