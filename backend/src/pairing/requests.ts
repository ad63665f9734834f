import { ApiError, createNotFoundError, getDateInZone, HOUR_MS } from "@moonthread/core";
import type { api, CalendarDate, RouteBody, RouteResponse } from "@moonthread/core";

import { findActiveCouple } from "../access/couples";
import { checkUserIsVisible, lockUsers, selectVisibleUsers } from "../access/users";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Database, Row } from "../database/schema";
import { runAfterCommit, runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { createNotifications } from "../notifications/create";
import { getUserTimeZone } from "../users/timeZone";
import { checkStartDate } from "./couple";
import { startCouple, type NewCouple } from "./lifecycle";

const ATTEMPTS_PER_USER: RateLimit = { name: "invite codes", maxCount: 20, windowMs: HOUR_MS };
const ATTEMPTS_PER_CLIENT: RateLimit = { name: "invite codes from this network", maxCount: 600, windowMs: HOUR_MS };

function findIncomingRequest(
  database: Database,
  recipientId: string,
  column: "pair_requests.id" | "pair_requests.sender_id",
  value: string,
): Promise<Row<"pair_requests"> | undefined> {
  return selectVisibleUsers(database, recipientId)
    .innerJoin("pair_requests", "pair_requests.sender_id", "users.id")
    .selectAll("pair_requests")
    .where("pair_requests.recipient_id", "=", recipientId)
    .where(column, "=", value)
    .executeTakeFirst();
}

function convertToNewCouple(request: Row<"pair_requests">): NewCouple {
  const { sender_id: senderId, recipient_id: recipientId, start_date: startDate, time_zone: timeZone } = request;
  return { senderId, recipientId, startDate, timeZone };
}

async function getInviteCodeOwnerId(database: Database, viewerId: string, inviteCode: string): Promise<string> {
  const owner = await selectVisibleUsers(database, viewerId)
    .select("users.id")
    .where("users.invite_code", "=", inviteCode)
    .executeTakeFirstOrThrow(createNotFoundError);
  return owner.id;
}

export async function createPairRequest(
  context: ServerContext,
  { userId }: Session,
  body: RouteBody<typeof api.createPairRequest>,
  clientAddress: string,
): Promise<RouteResponse<typeof api.createPairRequest>> {
  await enforceRateLimit(context, ATTEMPTS_PER_USER, userId);
  await enforceRateLimit(context, ATTEMPTS_PER_CLIENT, clientAddress);
  const timeZone = await getUserTimeZone(context.database, userId);
  const startDate = body.startDate ?? getDateInZone(context.clock.now(), timeZone);
  checkStartDate(context, startDate, timeZone);

  return runTransaction(context.database, async (transaction) => {
    const recipientId = await getInviteCodeOwnerId(transaction, userId, body.inviteCode);
    if (recipientId === userId) throw new ApiError("invalid_input", "That's your own code. Enter your partner's.");
    await lockUsers(transaction, [userId, recipientId]);
    // A block or an account deletion may have committed while this transaction waited for the lock.
    await checkUserIsVisible(transaction, userId, recipientId);
    if (await findActiveCouple(transaction, userId)) throw new ApiError("conflict", "You're already paired.");
    if (await findActiveCouple(transaction, recipientId)) throw createNotFoundError();

    const reverseRequest = await findIncomingRequest(transaction, userId, "pair_requests.sender_id", recipientId);
    if (reverseRequest) {
      // The earlier date wins, because the later one is usually the unchanged default of today.
      const ownProposal = body.startDate && startDate < reverseRequest.start_date ? { startDate, timeZone } : {};
      const coupleId = await startCouple(context, transaction, {
        ...convertToNewCouple(reverseRequest),
        ...ownProposal,
      });
      return { id: reverseRequest.id, coupleId };
    }

    const proposal = { start_date: startDate, time_zone: timeZone, created_at: context.clock.now() };
    const { id } = await transaction
      .insertInto("pair_requests")
      .values({ sender_id: userId, recipient_id: recipientId, ...proposal })
      .onConflict((conflict) => conflict.columns(["sender_id", "recipient_id"]).doUpdateSet(proposal))
      .returning("id")
      .executeTakeFirstOrThrow();
    await createNotifications(context, transaction, {
      userIds: [recipientId],
      type: "pairRequest",
      actorId: userId,
      targetId: id,
      dedupeKey: `pairRequest:${id}`,
    });
    runAfterCommit(transaction, () =>
      context.sockets.sendToUsers([userId, recipientId], { type: "pairRequests.changed" }),
    );
    return { id, coupleId: null };
  });
}

export async function acceptPairRequest(
  context: ServerContext,
  { userId }: Session,
  requestId: string,
  startDate?: CalendarDate,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const unlockedRequest = await findIncomingRequest(transaction, userId, "pair_requests.id", requestId);
    if (!unlockedRequest) throw createNotFoundError();
    await lockUsers(transaction, [userId, unlockedRequest.sender_id]);
    // A pairing, block or cancellation may have committed while this transaction waited for the lock.
    const request = await findIncomingRequest(transaction, userId, "pair_requests.id", requestId);
    if (!request) throw createNotFoundError();

    const couple = convertToNewCouple(request);
    if (startDate && startDate !== couple.startDate) {
      couple.startDate = startDate;
      couple.timeZone = await getUserTimeZone(transaction, userId);
      checkStartDate(context, startDate, couple.timeZone);
    }
    await startCouple(context, transaction, couple);
  });
}

export async function deletePairRequest(context: ServerContext, { userId }: Session, requestId: string): Promise<void> {
  const request = await context.database
    .deleteFrom("pair_requests")
    .where("id", "=", requestId)
    .where((builder) => builder("sender_id", "=", userId).or("recipient_id", "=", userId))
    .returning(["sender_id", "recipient_id"])
    .executeTakeFirstOrThrow(createNotFoundError);
  context.sockets.sendToUsers([request.sender_id, request.recipient_id], { type: "pairRequests.changed" });
}
