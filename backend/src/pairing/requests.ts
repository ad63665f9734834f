import { ApiError, createNotFoundError, getDateInZone, HOUR_MS, PAGE_SIZE } from "@moonthread/core";
import type { api, CalendarDate, Page, PairRequest, RouteBody, RouteResponse } from "@moonthread/core";
import { sql } from "kysely";

import { findActiveCouple } from "../access/couples";
import { lockUsers, selectVisibleUsers } from "../access/users";
import type { Session } from "../auth/Session";
import { getRetentionCutoff } from "../clock";
import type { ServerContext } from "../context";
import type { Database, Row } from "../database/schema";
import { runAfterCommit, runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { createNotifications } from "../notifications/create";
import { presentUserSummary } from "../users/summaries";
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
    .executeTakeFirstOrThrow(() => createNotFoundError());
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
    .executeTakeFirstOrThrow(() => createNotFoundError());
  context.sockets.sendToUsers([request.sender_id, request.recipient_id], { type: "pairRequests.changed" });
}

export async function listPairRequests(context: ServerContext, session: Session): Promise<Page<PairRequest>> {
  const { userId } = session;
  const retentionCutoff = getRetentionCutoff(context.clock.now());
  const otherUserId = sql<string>`CASE WHEN sender_id = ${userId} THEN recipient_id ELSE sender_id END`;
  const previousStartDate = sql<CalendarDate | null>`(
    SELECT couples.start_date FROM couples
    WHERE (user_a_id, user_b_id) IN ((sender_id, recipient_id), (recipient_id, sender_id))
      AND ended_at > ${retentionCutoff}
    ORDER BY ended_at DESC LIMIT 1)`;
  const rows = await selectVisibleUsers(context.database, userId)
    .innerJoin("pair_requests", (join) => join.on("users.id", "=", otherUserId))
    .select(["users.id", "users.nickname", "users.avatar_key", previousStartDate.as("previous_start_date")])
    .select(["pair_requests.id as request_id", "sender_id", "pair_requests.start_date", "pair_requests.created_at"])
    .where((builder) => builder("sender_id", "=", userId).or("recipient_id", "=", userId))
    .orderBy("pair_requests.created_at", "desc")
    .limit(PAGE_SIZE)
    .execute();
  const items = rows.map<PairRequest>((row) => ({
    id: row.request_id,
    direction: row.sender_id === userId ? "outgoing" : "incoming",
    otherUser: presentUserSummary(context, session, row),
    startDate: row.start_date,
    previousStartDate: row.previous_start_date,
    createdAt: row.created_at.toISOString(),
  }));
  return { items, nextCursor: null };
}
