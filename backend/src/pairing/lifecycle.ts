import { ApiError, type CalendarDate } from "@moonthread/core";

import { findActiveCouple } from "../access/couples";
import { lockUsers } from "../access/users";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runAfterCommit } from "../database/transaction";
import { rotateInviteCode } from "../users/inviteCodes";
import { coupleEndHooks, coupleStartHooks } from "./hooks";

export interface NewCouple {
  senderId: string;
  recipientId: string;
  startDate: CalendarDate;
  timeZone: string;
}

/** Creates the couple and returns its id. The caller holds `lockUsers` on both users. */
export async function startCouple(
  context: ServerContext,
  transaction: Transaction,
  { senderId, recipientId, startDate, timeZone }: NewCouple,
): Promise<string> {
  const userIds = [senderId, recipientId];
  const { id: coupleId } = await transaction
    .insertInto("couples")
    .values({
      user_a_id: senderId,
      user_b_id: recipientId,
      start_date: startDate,
      time_zone: timeZone,
      created_at: context.clock.now(),
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  const members = await transaction
    .insertInto("couple_members")
    .values([
      { couple_id: coupleId, user_id: senderId, partner_id: recipientId },
      { couple_id: coupleId, user_id: recipientId, partner_id: senderId },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .returning("user_id")
    .execute();
  if (members.length < userIds.length) throw new ApiError("conflict", "One of you is already paired.");

  const obsoleteRequests = await transaction
    .deleteFrom("pair_requests")
    .where((builder) => builder("sender_id", "in", userIds).or("recipient_id", "in", userIds))
    .returning(["sender_id", "recipient_id"])
    .execute();
  for (const userId of userIds) await rotateInviteCode(transaction, userId);
  const event = { coupleId, actorId: recipientId, partnerId: senderId };
  for (const hook of coupleStartHooks) await hook(context, transaction, event);

  runAfterCommit(transaction, () => {
    context.sockets.sendToUsers(userIds, { type: "couple.started", coupleId });
    const affectedUserIds = new Set(obsoleteRequests.flatMap((request) => [request.sender_id, request.recipient_id]));
    context.sockets.sendToUsers(affectedUserIds, { type: "pairRequests.changed" });
  });
  return coupleId;
}

/** Ends the active couple of `actorId`, with all its consequences. Returns false when there is none to end. */
export async function endCouple(
  context: ServerContext,
  transaction: Transaction,
  actorId: string,
  expectedCoupleId?: string,
): Promise<boolean> {
  const couple = await findActiveCouple(transaction, actorId, expectedCoupleId);
  if (!couple) return false;
  const { id: coupleId, partnerId } = couple;
  await lockUsers(transaction, [actorId, partnerId]);

  // Waits for every transaction that holds `lockActiveCouple`, so the hooks below see what those shared.
  const deletion = await transaction.deleteFrom("couple_members").where("couple_id", "=", coupleId).executeTakeFirst();
  if (deletion.numDeletedRows === 0n) return false;
  await transaction.updateTable("couples").set({ ended_at: context.clock.now() }).where("id", "=", coupleId).execute();
  for (const hook of coupleEndHooks) await hook(context, transaction, { coupleId, actorId, partnerId });

  runAfterCommit(transaction, () =>
    context.sockets.sendToUsers([actorId, partnerId], { type: "couple.ended", coupleId }),
  );
  return true;
}
