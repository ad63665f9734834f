import { randomUUID } from "node:crypto";

import { ApiError, createNotFoundError, HOUR_MS, MAX_ANNIVERSARIES_PER_USER } from "@moonthread/core";
import type { Anniversary, api, RouteBody } from "@moonthread/core";

import { selectOwnAnniversaries } from "../access/anniversaries";
import { lockActiveCouple } from "../access/couples";
import { lockUsers } from "../access/users";
import type { ServerContext } from "../context";
import { isRecordPurged } from "../database/purgedRecords";
import type { Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { resolveVisibility } from "../sharing/visibility";
import { convertToColumns } from "./dateRule";
import { getAnniversary } from "./presenter";
import { runPropagatedWrite } from "./propagation";

type NewAnniversary = RouteBody<typeof api.createAnniversary>;

const CREATION_LIMIT: RateLimit = { name: "new anniversaries an hour", maxCount: 1000, windowMs: HOUR_MS };

/** The caller holds `lockUsers` on the owner. */
export async function checkAnniversaryLimit(transaction: Transaction, ownerId: string): Promise<void> {
  const { count } = await selectOwnAnniversaries(transaction, ownerId)
    .select((builder) => builder.fn.countAll<number>().as("count"))
    .where("anniversaries.deleted_at", "is", null)
    .executeTakeFirstOrThrow();
  if (count < MAX_ANNIVERSARIES_PER_USER) return;
  const limitText = MAX_ANNIVERSARIES_PER_USER.toLocaleString("en-US");
  throw new ApiError("conflict", `You can keep up to ${limitText} anniversaries. Delete one to make room.`);
}

async function insertAnniversary(
  context: ServerContext,
  transaction: Transaction,
  ownerId: string,
  body: NewAnniversary,
): Promise<string> {
  const { isLeapMonth = false, repeatYearly = true, remind = true } = body;
  const dateColumns = convertToColumns({ ...body, isLeapMonth, repeatYearly });
  await checkAnniversaryLimit(transaction, ownerId);
  const couple = await lockActiveCouple(transaction, ownerId);
  const visibility = resolveVisibility(body.visibility ?? (couple ? "partner" : "private"), couple, body.coupleId);
  const anniversaryId = randomUUID();

  await runPropagatedWrite(context, transaction, { couple, anniversaryId }, async () => {
    const anniversary = await transaction
      .insertInto("anniversaries")
      .values({
        id: anniversaryId,
        owner_id: ownerId,
        client_id: body.clientId,
        couple_id: couple?.id,
        title: body.title,
        ...dateColumns,
        visibility,
        created_at: context.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto("reminders")
      .values({
        anniversary_id: anniversaryId,
        user_id: ownerId,
        is_enabled: remind,
        days_before: body.remindDaysBefore,
      })
      .execute();
    return anniversary;
  });
  return anniversaryId;
}

export async function createAnniversary(
  context: ServerContext,
  ownerId: string,
  body: NewAnniversary,
): Promise<Anniversary> {
  await enforceRateLimit(context, CREATION_LIMIT, ownerId);
  const anniversaryId = await runTransaction(context.database, async (transaction) => {
    // Serializes the owner's creates, so that neither the `clientId` lookup nor the limit can race.
    await lockUsers(transaction, [ownerId]);
    const existing = await selectOwnAnniversaries(transaction, ownerId)
      .select("anniversaries.id")
      .where("anniversaries.client_id", "=", body.clientId)
      .executeTakeFirst();
    if (existing) return existing.id;
    if (await isRecordPurged(transaction, "anniversary", { userId: ownerId, clientId: body.clientId })) {
      throw createNotFoundError();
    }
    return insertAnniversary(context, transaction, ownerId, body);
  });
  // A repeat returns the first result even if that has been deleted since.
  return getAnniversary(context, ownerId, anniversaryId, selectOwnAnniversaries(context.database, ownerId));
}
