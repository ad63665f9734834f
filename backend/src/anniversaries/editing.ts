import { isDeepStrictEqual } from "node:util";

import { ApiError, createNotFoundError, type Anniversary, type api, type RouteBody } from "@moonthread/core";
import type { Updateable } from "kysely";

import { selectOwnAnniversaries } from "../access/anniversaries";
import { lockActiveCouple, type ActiveCouple } from "../access/couples";
import { lockUsers } from "../access/users";
import { getRetentionCutoff } from "../clock";
import type { ServerContext } from "../context";
import { markAsPurged } from "../database/purgedRecords";
import type { Row, Tables, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { planEdit } from "../sharing/versions";
import { resolveVisibility } from "../sharing/visibility";
import { checkAnniversaryLimit } from "./creation";
import { convertToColumns, readDateRule } from "./dateRule";
import { getAnniversary } from "./presenter";
import { runPropagatedWrite } from "./propagation";
import { updateReminder } from "./reminderSchedule";

interface LockedAnniversary {
  row: Row<"anniversaries">;
  couple: ActiveCouple | undefined;
}

/** The couple is locked first, as in an unpairing. */
async function lockOwnAnniversary(
  transaction: Transaction,
  ownerId: string,
  anniversaryId: string,
): Promise<LockedAnniversary> {
  const couple = await lockActiveCouple(transaction, ownerId);
  const row = await selectOwnAnniversaries(transaction, ownerId)
    .selectAll()
    .where("anniversaries.id", "=", anniversaryId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  return { row, couple };
}

function writeChanges(
  context: ServerContext,
  transaction: Transaction,
  { row, couple }: LockedAnniversary,
  changes: Updateable<Tables["anniversaries"]>,
): Promise<void> {
  return runPropagatedWrite(context, transaction, { couple, anniversaryId: row.id }, () =>
    transaction
      .updateTable("anniversaries")
      .set(changes)
      .where("id", "=", row.id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export async function updateAnniversary(
  context: ServerContext,
  ownerId: string,
  anniversaryId: string,
  edit: RouteBody<typeof api.updateAnniversary>,
): Promise<Anniversary> {
  const { version, coupleId, visibility: requestedVisibility, remind, remindDaysBefore, ...contentChanges } = edit;
  const isStale = await runTransaction(context.database, async (transaction) => {
    const locked = await lockOwnAnniversary(transaction, ownerId, anniversaryId);
    const { row, couple } = locked;
    if (row.deleted_at) throw createNotFoundError();

    const currentContent = { title: row.title, ...readDateRule(row) };
    const content = { ...currentContent, ...contentChanges };
    const visibility = requestedVisibility ? resolveVisibility(requestedVisibility, couple, coupleId) : row.visibility;
    const plan = planEdit(row, { version, visibility, changesContent: !isDeepStrictEqual(content, currentContent) });
    if (plan.writes === "nothing") return plan.isStale;

    await writeChanges(context, transaction, locked, {
      ...(plan.writes === "everything" && { title: content.title, ...convertToColumns(content) }),
      visibility,
      // Sharing an old anniversary moves it to the active couple.
      couple_id: visibility === "partner" ? couple?.id : row.couple_id,
      version: row.version + 1,
    });
    return plan.isStale;
  });
  if (isStale) throw new ApiError("stale_version", "This anniversary changed after you started editing it.");
  return updateReminder(context, ownerId, anniversaryId, { remind, remindDaysBefore });
}

export async function deleteAnniversary(context: ServerContext, ownerId: string, anniversaryId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const locked = await lockOwnAnniversary(transaction, ownerId, anniversaryId);
    if (!locked.row.deleted_at) await writeChanges(context, transaction, locked, { deleted_at: context.clock.now() });
  });
}

export async function restoreAnniversary(
  context: ServerContext,
  ownerId: string,
  anniversaryId: string,
): Promise<Anniversary> {
  await runTransaction(context.database, async (transaction) => {
    await lockUsers(transaction, [ownerId]);
    const locked = await lockOwnAnniversary(transaction, ownerId, anniversaryId);
    const deletedAt = locked.row.deleted_at;
    if (!deletedAt) return;
    if (deletedAt <= getRetentionCutoff(context.clock.now())) throw createNotFoundError();
    await checkAnniversaryLimit(transaction, ownerId);
    await writeChanges(context, transaction, locked, { deleted_at: null });
  });
  return getAnniversary(context, ownerId, anniversaryId);
}

export async function purgeDeletedAnniversaries({ database, clock }: ServerContext): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const purgedKeys = await transaction
      .deleteFrom("anniversaries")
      .where("deleted_at", "<=", getRetentionCutoff(clock.now()))
      .returning(["owner_id as userId", "client_id as clientId"])
      .execute();
    await markAsPurged(transaction, "anniversary", purgedKeys);
  });
}
