import { randomUUID } from "node:crypto";

import { ApiError, MAX_MEMORIES_PER_REQUEST, MINUTE_MS } from "@moonthread/core";

import { findActiveCouple } from "../access/couples";
import { lockUsers } from "../access/users";
import { announcePublicNarrowing } from "../albums/frames";
import { endMemberships } from "../albums/membership";
import type { Session } from "../auth/Session";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runAfterCommit, runTransaction } from "../database/transaction";
import { enqueueJob } from "../jobs/queue";
import { deleteUserData as deleteNotifications } from "../notifications/deletion";
import { endCouple } from "../pairing/lifecycle";
import { sendToPublicViewers } from "../sharing/publicFrames";
import { deleteUserData as deleteSquareActivity } from "../square/deletion";
import { deleteCredentials } from "./credentials";
import { ERASE_ACCOUNT_JOB } from "./eraseAccount";

const MAX_SESSION_AGE_MS = 10 * MINUTE_MS;
/** The former partner sees it as the name of the closed chat. */
const ANONYMOUS_NICKNAME = "Deleted account";

async function checkSessionIsFresh({ database, clock }: ServerContext, session: Session): Promise<void> {
  await database
    .selectFrom("sessions")
    .select("id")
    .where("id", "=", session.id)
    .where("created_at", ">", addMilliseconds(clock.now(), -MAX_SESSION_AGE_MS))
    .executeTakeFirstOrThrow(() => new ApiError("forbidden", "Please sign in again to delete your account."));
}

async function deletePairRequests(context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  const requests = await transaction
    .deleteFrom("pair_requests")
    .where((builder) => builder.or({ sender_id: userId, recipient_id: userId }))
    .returning(["sender_id", "recipient_id"])
    .execute();
  const otherUserIds = requests.map((request) =>
    request.sender_id === userId ? request.recipient_id : request.sender_id,
  );
  runAfterCommit(transaction, () => context.sockets.sendToUsers(otherUserIds, { type: "pairRequests.changed" }));
}

async function hidePublicMemories(context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  const memories = await transaction
    .updateTable("memories")
    .set({ deleted_at: context.clock.now() })
    .where("author_id", "=", userId)
    .where("visibility", "=", "public")
    .where("deleted_at", "is", null)
    .returning("id")
    .execute();
  // The ids of one frame must fit in a NOTIFY payload.
  for (let start = 0; start < memories.length; start += MAX_MEMORIES_PER_REQUEST) {
    const ids = memories.slice(start, start + MAX_MEMORIES_PER_REQUEST).map((memory) => memory.id);
    const frame = { type: "memories.removed", ids } as const;
    await sendToPublicViewers(context, transaction, { ownerId: userId, excludedUserIds: [], frame });
  }
}

async function hideAlbums(context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  await endMemberships(context, transaction, userId);
  const albums = await transaction
    .updateTable("albums")
    .set({ deleted_at: context.clock.now() })
    .where("owner_id", "=", userId)
    .where("deleted_at", "is", null)
    .returningAll()
    .execute();
  for (const album of albums) await announcePublicNarrowing(context, transaction, { ...album, deleted_at: null });
}

async function anonymizeUser(context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable("users")
    .set({
      auth_id: randomUUID(),
      email: null,
      nickname: ANONYMOUS_NICKNAME,
      avatar_key: null,
      // Longer than any code that a user can enter.
      invite_code: randomUUID(),
      time_zone: "UTC",
      shares_presence: false,
      deleted_at: context.clock.now(),
    })
    .where("id", "=", userId)
    .execute();
}

/** The immediate part of a deletion: no one can sign in to the account or see its content. A job erases the rest. */
export async function closeAccount(context: ServerContext, session: Session): Promise<void> {
  const { userId } = session;
  await checkSessionIsFresh(context, session);
  await runTransaction(context.database, async (transaction) => {
    const couple = await findActiveCouple(transaction, userId);
    await lockUsers(transaction, couple ? [userId, couple.partnerId] : [userId]);
    // This also hides everything that was shared with the partner.
    await endCouple(context, transaction, userId);
    await deletePairRequests(context, transaction, userId);
    await hidePublicMemories(context, transaction, userId);
    await hideAlbums(context, transaction, userId);
    await deleteSquareActivity(context, transaction, userId);
    await deleteNotifications(context, transaction, userId);
    await deleteCredentials(context, transaction, userId);
    await anonymizeUser(context, transaction, userId);
    await enqueueJob(transaction, ERASE_ACCOUNT_JOB, { userId });
  });
}
