import { createNotFoundError, getDateInZone, HOUR_MS, type api, type Memory, type RouteBody } from "@moonthread/core";

import { lockActiveCouple } from "../access/couples";
import { selectOwnMemories } from "../access/memories";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { isRecordPurged } from "../database/purgedRecords";
import type { Database, Row, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { attachMedia } from "../media/attachments";
import { resolveVisibility } from "../sharing/visibility";
import { checkCanPostPublicly } from "../square/publicPosting";
import { getUserTimeZone } from "../users/timeZone";
import { announceMemories } from "./announcements";
import { presentMemory } from "./presenter";
import { checkHasContent, checkMemoryDate } from "./validation";

type NewMemory = RouteBody<typeof api.createMemory>;

const MEMORIES_PER_USER: RateLimit = { name: "new memories an hour", maxCount: 2000, windowMs: HOUR_MS };

function findMemoryByClientId(
  database: Database,
  authorId: string,
  clientId: string,
): Promise<Row<"memories"> | undefined> {
  return selectOwnMemories(database, authorId)
    .selectAll("memories")
    .where("memories.client_id", "=", clientId)
    .executeTakeFirst();
}

/** Returns `coupleId` if `userId` is or was one of its members, and null otherwise. */
async function findOwnCoupleId(database: Database, userId: string, coupleId: string): Promise<string | null> {
  const couple = await database
    .selectFrom("couples")
    .select("id")
    .where("id", "=", coupleId)
    .where((builder) => builder("user_a_id", "=", userId).or("user_b_id", "=", userId))
    .executeTakeFirst();
  return couple?.id ?? null;
}

/** Returns undefined when a concurrent request with the same `clientId` inserted the row first. */
async function insertMemory(
  context: ServerContext,
  transaction: Transaction,
  authorId: string,
  { clientId, coupleId: expectedCoupleId, text = "", media = [], ...body }: NewMemory,
): Promise<Row<"memories"> | undefined> {
  const now = context.clock.now();
  const couple = await lockActiveCouple(transaction, authorId);
  const visibility = resolveVisibility(body.visibility, couple, expectedCoupleId);
  const row = await transaction
    .insertInto("memories")
    .values({
      author_id: authorId,
      client_id: clientId,
      couple_id: expectedCoupleId ? await findOwnCoupleId(transaction, authorId, expectedCoupleId) : couple?.id,
      text,
      visibility,
      date: body.date ?? getDateInZone(now, await getUserTimeZone(transaction, authorId)),
      created_at: now,
      updated_at: now,
      published_at: visibility === "public" ? now : null,
    })
    .onConflict((conflict) => conflict.columns(["author_id", "client_id"]).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) return undefined;
  if (await isRecordPurged(transaction, "memory", { userId: authorId, clientId })) throw createNotFoundError();

  const objectKeys = media.map((file) => file.objectKey);
  if (objectKeys.length > 0) await attachMedia(transaction, authorId, { type: "memory", id: row.id }, objectKeys);
  await announceMemories(context, transaction, { authorId, couple, memoryIds: [row.id] });
  return row;
}

export async function createMemory(context: ServerContext, session: Session, body: NewMemory): Promise<Memory> {
  const { userId } = session;
  const existingRow = await findMemoryByClientId(context.database, userId, body.clientId);
  if (existingRow) return presentMemory(context, session, existingRow);

  await enforceRateLimit(context, MEMORIES_PER_USER, userId);
  checkHasContent(body.text ?? "", body.media?.length ?? 0);
  checkMemoryDate(context.clock, body.date);
  if (body.visibility === "public") await checkCanPostPublicly(context, userId);
  const row = await runTransaction(context.database, (transaction) => insertMemory(context, transaction, userId, body));
  return row ? presentMemory(context, session, row) : createMemory(context, session, body);
}
