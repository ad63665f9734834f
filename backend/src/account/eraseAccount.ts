import { deleteUserData as deleteAlbums } from "../albums/deletion";
import { deleteUserData as deleteAnniversaries } from "../anniversaries/deletion";
import { deleteUserData as deleteAssistantHistory } from "../assistant/deletion";
import { deleteUserData as deletePresence } from "../chat/deletion";
import { getRetentionCutoff } from "../clock";
import type { ServerContext } from "../context";
import { deleteUserData as deletePurgedRecords } from "../database/purgedRecords";
import type { Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { enqueueJobs, type JobType } from "../jobs/queue";
import { deleteUserData as deleteMedia } from "../media/deletion";
import { deleteUserData as deleteMemories } from "../memories/deletion";
import { deleteUserData as deleteNotifications } from "../notifications/deletion";
import { deleteUserData as deleteSquareActivity } from "../square/deletion";
import { deleteCredentials } from "./credentials";

export const ERASE_ACCOUNT_JOB: JobType<{ userId: string }> = { name: "erase_account" };

/** The next hourly run tries again. */
const MAX_REPEAT_ATTEMPTS = 1;

/** A closed chat whose two accounts are both deleted has no reader, so it becomes due for `purgeClosedChats`. */
async function expireUnreadableChats(context: ServerContext, transaction: Transaction, userId: string): Promise<void> {
  const chatIds = transaction
    .selectFrom("chat_members")
    .innerJoin("users as partner", "partner.id", "chat_members.partner_id")
    .select("chat_id")
    .where("user_id", "=", userId)
    .where("partner.deleted_at", "is not", null);
  await transaction
    .updateTable("chats")
    .set({ closed_at: getRetentionCutoff(context.clock.now()) })
    .where("id", "in", chatIds)
    .execute();
}

/** The anonymous row stays while a closed chat refers to it. */
async function deleteUnreferencedUser(
  _context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction
    .deleteFrom("album_item_counts")
    .where("uploader_id", "=", userId)
    .where("item_count", "=", 0)
    .execute();
  const chatMemberIds = transaction.selectFrom("chat_members").select("user_id").where("user_id", "=", userId);
  await transaction.deleteFrom("users").where("id", "=", userId).where("id", "not in", chatMemberIds).execute();
}

/**
 * Each step is idempotent. Media follows the features whose records own files, and `deletePurgedRecords` follows the
 * steps that call `markAsPurged`.
 */
const ERASURE_STEPS = [
  deleteCredentials,
  deleteSquareActivity,
  deleteMemories,
  deleteAnniversaries,
  deleteAlbums,
  deletePurgedRecords,
  deleteAssistantHistory,
  deletePresence,
  deleteMedia,
  deleteNotifications,
  expireUnreadableChats,
  deleteUnreferencedUser,
];

/** Erases an account that `closeAccount` has closed. Each step commits alone, so an interrupted run keeps its progress. */
export async function eraseAccount(context: ServerContext, userId: string): Promise<void> {
  for (const runStep of ERASURE_STEPS) {
    await runTransaction(context.database, async (transaction) => {
      const closedAccount = await transaction
        .selectFrom("users")
        .select("id")
        .where("id", "=", userId)
        .where("deleted_at", "is not", null)
        .forNoKeyUpdate()
        .executeTakeFirst();
      if (closedAccount) await runStep(context, transaction, userId);
    });
  }
}

/** Erasing again removes a row whose last chat is purged, and whatever a request in flight at the deletion wrote. */
export async function enqueueRemainingErasures({ database }: ServerContext): Promise<void> {
  const payloads = await database
    .selectFrom("users")
    .select("id as userId")
    .where("deleted_at", "is not", null)
    .execute();
  await enqueueJobs(database, ERASE_ACCOUNT_JOB, payloads, MAX_REPEAT_ATTEMPTS);
}
