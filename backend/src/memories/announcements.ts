import type { ActiveCouple } from "../access/couples";
import { selectHomeMemories, selectVisibleMemories, STRANGER_ID, type MemoryQuery } from "../access/memories";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runAfterCommit } from "../database/transaction";
import { createNotifications } from "../notifications/create";
import { sendToPublicViewers } from "../sharing/publicFrames";
import { enqueueFollowerFanOut } from "../square/fanOut";

/** The memories that one write touches. The caller holds their row locks and `lockActiveCouple`. */
export interface WriteScope {
  authorId: string;
  couple: ActiveCouple | undefined;
  memoryIds: string[];
}

/** The ids in a scope that others can see, according to the access queries. */
interface Exposure {
  toPublic: string[];
  toPartner: string[];
  onPartnerHome: string[];
}

const NO_EXPOSURE: Exposure = { toPublic: [], toPartner: [], onPartnerHome: [] };

async function loadExposure(transaction: Transaction, { authorId, couple, memoryIds }: WriteScope): Promise<Exposure> {
  async function listIds(query: MemoryQuery): Promise<string[]> {
    const rows = await query.select("memories.id").where("memories.id", "in", memoryIds).execute();
    return rows.map((row) => row.id);
  }
  return {
    toPublic: await listIds(selectVisibleMemories(transaction, STRANGER_ID)),
    toPartner: couple ? await listIds(selectVisibleMemories(transaction, couple.partnerId)) : [],
    onPartnerHome: couple ? await listIds(selectHomeMemories(transaction, couple.partnerId, authorId)) : [],
  };
}

function subtractIds(ids: string[], excludedIds: string[]): string[] {
  return ids.filter((id) => !excludedIds.includes(id));
}

async function notifyPartner(
  context: ServerContext,
  transaction: Transaction,
  { authorId, couple, memoryIds }: WriteScope,
): Promise<void> {
  if (!couple) return;
  for (const [index, memoryId] of memoryIds.entries()) {
    await createNotifications(context, transaction, {
      userIds: [couple.partnerId],
      type: "sharedMemory",
      actorId: authorId,
      targetId: memoryId,
      dedupeKey: `sharedMemory:${couple.id}:${memoryId}`,
      // Sharing many memories at once sends one push.
      push: index === 0,
    });
  }
}

/** Tells each viewer whose view of `scope` differs from `before`. By default, `scope` holds new memories. */
export async function announceMemories(
  context: ServerContext,
  transaction: Transaction,
  scope: WriteScope,
  before: Exposure = NO_EXPOSURE,
): Promise<void> {
  const { authorId, couple } = scope;
  const after = await loadExposure(transaction, scope);
  const partnerIds = couple ? [couple.partnerId] : [];

  const newlySharedIds = subtractIds(after.onPartnerHome, before.onPartnerHome);
  await notifyPartner(context, transaction, { ...scope, memoryIds: newlySharedIds });

  const publishedIds = subtractIds(after.toPublic, before.toPublic);
  for (const memoryId of publishedIds) await enqueueFollowerFanOut(transaction, memoryId);

  const withdrawnIds = subtractIds(before.toPublic, after.toPublic);
  if (withdrawnIds.length > 0) {
    await sendToPublicViewers(context, transaction, {
      ownerId: authorId,
      excludedUserIds: [authorId, ...partnerIds],
      frame: { type: "memories.removed", ids: withdrawnIds },
    });
  }

  const unsharedIds = subtractIds(before.toPartner, after.toPartner);
  runAfterCommit(transaction, () => {
    context.sockets.sendToUsers([authorId], { type: "memories.changed" });
    if (unsharedIds.length > 0) context.sockets.sendToUsers(partnerIds, { type: "memories.removed", ids: unsharedIds });
    if (after.toPartner.length > 0) context.sockets.sendToUsers(partnerIds, { type: "memories.changed" });
  });
}

/** Runs `write` on existing memories, then announces what it changed for each viewer. */
export async function runAnnouncedWrite<Result>(
  context: ServerContext,
  transaction: Transaction,
  scope: WriteScope,
  write: () => Promise<Result>,
): Promise<Result> {
  const before = await loadExposure(transaction, scope);
  const result = await write();
  await announceMemories(context, transaction, scope, before);
  return result;
}
