import { createNotFoundError } from "@moonthread/core";

import { lockActiveCouple, type ActiveCouple } from "../access/couples";
import { selectOwnMemories } from "../access/memories";
import { lockUsers } from "../access/users";
import type { Row, Transaction } from "../database/schema";
import type { WriteScope } from "./announcements";

/** Locks the author, the couple and the memories, in the order of an unpairing. The rows include deleted memories. */
export async function lockOwnMemories(
  transaction: Transaction,
  authorId: string,
  memoryIds: string[],
): Promise<{ couple: ActiveCouple | undefined; rows: Row<"memories">[] }> {
  // Releasing a file updates the author's row.
  await lockUsers(transaction, [authorId]);
  const couple = await lockActiveCouple(transaction, authorId);
  const rows = await selectOwnMemories(transaction, authorId)
    .selectAll("memories")
    .where("memories.id", "in", memoryIds)
    .orderBy("memories.id")
    .forNoKeyUpdate()
    .execute();
  return { couple, rows };
}

export async function lockOwnMemory(
  transaction: Transaction,
  authorId: string,
  memoryId: string,
): Promise<{ scope: WriteScope; row: Row<"memories"> }> {
  const { couple, rows } = await lockOwnMemories(transaction, authorId, [memoryId]);
  const [row] = rows;
  if (!row) throw createNotFoundError();
  return { scope: { authorId, couple, memoryIds: [memoryId] }, row };
}
