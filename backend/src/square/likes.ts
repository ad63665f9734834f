import { ApiError, createNotFoundError, HOUR_MS, type Engagement, type Page, type Person } from "@moonthread/core";

import { loadEngagement } from "../access/engagement";
import { selectVisibleLikes } from "../access/likes";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, selectPage } from "../database/pagination";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { createNotifications } from "../notifications/create";
import { announceEngagement, getVisibleMemory, lockVisibleMemory } from "./engagementTarget";
import { presentPersonPage } from "./people";

const LIKES_PER_USER: RateLimit = { name: "likes an hour", maxCount: 1000, windowMs: HOUR_MS };

export async function getEngagement(
  { database }: ServerContext,
  viewerId: string,
  memoryId: string,
): Promise<Engagement> {
  const memory = await getVisibleMemory(database, viewerId, memoryId);
  const engagement = (await loadEngagement(database, viewerId, [memory])).get(memoryId);
  if (!engagement) throw createNotFoundError();
  return engagement;
}

export async function likeMemory(context: ServerContext, userId: string, memoryId: string): Promise<Engagement> {
  await enforceRateLimit(context, LIKES_PER_USER, userId);
  await runTransaction(context.database, async (transaction) => {
    const memory = await lockVisibleMemory(transaction, userId, memoryId);
    if (memory.visibility === "private") throw new ApiError("conflict", "A private memory can't be liked.");
    const insertion = await transaction
      .insertInto("likes")
      .values({ memory_id: memoryId, user_id: userId, created_at: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (insertion.numInsertedOrUpdatedRows === 0n) return;
    announceEngagement(context, transaction, memoryId, [userId, memory.author_id]);
    await createNotifications(context, transaction, {
      userIds: [memory.author_id],
      type: "like",
      actorId: userId,
      targetId: memoryId,
      dedupeKey: `like:${memoryId}:${userId}`,
    });
  });
  return getEngagement(context, userId, memoryId);
}

export async function unlikeMemory(context: ServerContext, userId: string, memoryId: string): Promise<Engagement> {
  await runTransaction(context.database, async (transaction) => {
    const memory = await lockVisibleMemory(transaction, userId, memoryId);
    const deletion = await transaction
      .deleteFrom("likes")
      .where("user_id", "=", userId)
      .where("memory_id", "=", memoryId)
      .executeTakeFirstOrThrow();
    if (deletion.numDeletedRows > 0n) announceEngagement(context, transaction, memoryId, [userId, memory.author_id]);
  });
  return getEngagement(context, userId, memoryId);
}

export async function listLikes(
  context: ServerContext,
  session: Session,
  memoryId: string,
  cursor?: string,
): Promise<Page<Person>> {
  await getVisibleMemory(context.database, session.userId, memoryId);
  const query = selectVisibleLikes(context.database, session.userId)
    .select(["likes.user_id as id", "likes.created_at"])
    .where("likes.memory_id", "=", memoryId);
  const rows = await selectPage(query, ["likes.created_at", "likes.user_id"], cursor).execute();
  const page = buildPage(rows, (row) => [row.created_at, row.id]);
  return presentPersonPage(context, session, page);
}
