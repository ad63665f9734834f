import { sql } from "kysely";

import { selectVisibleAnniversaries } from "../access/anniversaries";
import type { ActiveCouple } from "../access/couples";
import type { ServerContext } from "../context";
import type { Row, Transaction } from "../database/schema";
import { runAfterCommit } from "../database/transaction";
import { createNotifications } from "../notifications/create";
import { rescheduleReminders } from "./reminderSchedule";

/** Returns the partner's id if the access query shows them the anniversary. */
async function findViewingPartnerId(
  transaction: Transaction,
  couple: ActiveCouple | undefined,
  anniversaryId: string,
): Promise<string | undefined> {
  if (!couple) return undefined;
  const row = await selectVisibleAnniversaries(transaction, couple.partnerId)
    .select("anniversaries.id")
    .where("anniversaries.id", "=", anniversaryId)
    .executeTakeFirst();
  return row && couple.partnerId;
}

async function shareWithPartner(
  context: ServerContext,
  transaction: Transaction,
  anniversary: Row<"anniversaries">,
  partnerId: string,
): Promise<void> {
  // The partner's switch starts as the owner's. The early reminder is each person's own addition.
  await sql`
    INSERT INTO reminders (anniversary_id, user_id, is_enabled)
    SELECT anniversary_id, ${partnerId}, is_enabled FROM reminders
    WHERE anniversary_id = ${anniversary.id} AND user_id = ${anniversary.owner_id}
    ON CONFLICT DO NOTHING`.execute(transaction);
  await createNotifications(context, transaction, {
    userIds: [partnerId],
    type: "sharedAnniversary",
    actorId: anniversary.owner_id,
    targetId: anniversary.id,
    dedupeKey: `sharedAnniversary:${anniversary.couple_id}:${anniversary.id}`,
  });
}

/**
 * Runs `write` on one anniversary, reschedules its reminders, and tells each user whose view of it has changed.
 * `couple` is the owner's, from `lockActiveCouple`.
 */
export async function runPropagatedWrite(
  context: ServerContext,
  transaction: Transaction,
  { couple, anniversaryId }: { couple: ActiveCouple | undefined; anniversaryId: string },
  write: () => Promise<Row<"anniversaries">>,
): Promise<void> {
  const previousPartnerId = await findViewingPartnerId(transaction, couple, anniversaryId);
  const anniversary = await write();
  const partnerId = await findViewingPartnerId(transaction, couple, anniversaryId);
  if (partnerId && !previousPartnerId) await shareWithPartner(context, transaction, anniversary, partnerId);
  await rescheduleReminders(transaction, anniversary, context.clock.now());

  runAfterCommit(transaction, () => {
    context.sockets.sendToUsers([anniversary.owner_id], { type: "anniversaries.changed" });
    if (partnerId) context.sockets.sendToUsers([partnerId], { type: "anniversaries.changed" });
    else if (previousPartnerId)
      context.sockets.sendToUsers([previousPartnerId], { type: "anniversary.removed", anniversaryId });
  });
}
