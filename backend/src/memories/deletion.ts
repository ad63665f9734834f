import { createNotFoundError, MAX_MEMORIES_PER_REQUEST } from "@moonthread/core";

import { selectOwnMemories, selectUnfilteredMemories, type MemoryQuery } from "../access/memories";
import { getRetentionCutoff } from "../clock";
import type { ServerContext } from "../context";
import { markAsPurged } from "../database/purgedRecords";
import type { Row, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { releaseMedia } from "../media/attachments";
import { sendToPublicViewers } from "../sharing/publicFrames";

/** The ids of one batch must fit in a NOTIFY payload. */
const BATCH_SIZE = MAX_MEMORIES_PER_REQUEST;

/** Removes up to `BATCH_SIZE` rows of `query` with their files, and returns them. Likes and comments cascade. */
async function purgeBatch(
  transaction: Transaction,
  query: MemoryQuery,
): Promise<Pick<Row<"memories">, "id" | "visibility" | "deleted_at">[]> {
  const rows = await query
    .select(["memories.id", "memories.visibility", "memories.deleted_at"])
    .limit(BATCH_SIZE)
    .forUpdate()
    .execute();
  if (rows.length === 0) return rows;
  const memoryIds = rows.map((row) => row.id);
  await releaseMedia(transaction, "memory", memoryIds);
  const purgedKeys = await transaction
    .deleteFrom("memories")
    .where("id", "in", memoryIds)
    .returning(["author_id as userId", "client_id as clientId"])
    .execute();
  await markAsPurged(transaction, "memory", purgedKeys);
  return rows;
}

export async function purgeMemory(context: ServerContext, userId: string, memoryId: string): Promise<void> {
  const rows = await runTransaction(context.database, (transaction) => {
    const query = selectOwnMemories(transaction, userId)
      .where("memories.id", "=", memoryId)
      .where("memories.deleted_at", "is not", null);
    return purgeBatch(transaction, query);
  });
  if (rows.length === 0) throw createNotFoundError();
  context.sockets.sendToUsers([userId], { type: "memories.changed" });
}

export async function purgeExpiredMemories(context: ServerContext): Promise<void> {
  const cutoff = getRetentionCutoff(context.clock.now());
  for (;;) {
    const rows = await runTransaction(context.database, (transaction) =>
      purgeBatch(transaction, selectUnfilteredMemories(transaction).where("memories.deleted_at", "<=", cutoff)),
    );
    if (rows.length === 0) return;
  }
}

export async function deleteUserData(context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  for (;;) {
    const rows = await purgeBatch(transaction, selectOwnMemories(transaction, userId));
    if (rows.length === 0) break;
    const memoryIds = rows.filter((row) => row.visibility === "public" && !row.deleted_at).map((row) => row.id);
    if (memoryIds.length === 0) continue;
    const frame = { type: "memories.removed", ids: memoryIds } as const;
    await sendToPublicViewers(context, transaction, { ownerId: userId, excludedUserIds: [], frame });
  }
}
