import { ApiError, createNotFoundError, HOUR_MS, type api, type RouteBody } from "@moonthread/core";
import { sql } from "kysely";

import { canDeleteComment, selectOwnComments, selectVisibleComments } from "../access/comments";
import type { ServerContext } from "../context";
import type { Database, Row, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { createNotifications } from "../notifications/create";
import { announceEngagement, lockVisibleMemory } from "./engagementTarget";
import { checkIsNotBarred } from "./publicPosting";

const COMMENTS_PER_USER: RateLimit = { name: "comments an hour", maxCount: 200, windowMs: HOUR_MS };

interface AnsweredComment extends Pick<Row<"comments">, "author_id" | "thread_seq" | "thread_author_id"> {
  thread_id: string;
}

/** Locks the thread's top-level comment, so that its deletion either precedes the new reply or includes it. */
async function lockAnsweredComment(
  transaction: Transaction,
  userId: string,
  memoryId: string,
  commentId: string,
): Promise<AnsweredComment> {
  const comments = selectVisibleComments(transaction, userId).where("comments.memory_id", "=", memoryId);
  const answeredComment = await comments
    .select(["comments.author_id", "comments.thread_seq", "comments.thread_author_id"])
    .select(sql<string>`coalesce(comments.parent_id, comments.id)`.as("thread_id"))
    .where("comments.id", "=", commentId)
    .executeTakeFirstOrThrow(createNotFoundError);
  await comments
    .select("comments.id")
    .where("comments.id", "=", answeredComment.thread_id)
    .forShare("comments")
    .executeTakeFirstOrThrow(createNotFoundError);
  return answeredComment;
}

async function findCreatedCommentId(database: Database, userId: string, clientId: string): Promise<string | undefined> {
  const comment = await selectOwnComments(database, userId)
    .select("id")
    .where("client_id", "=", clientId)
    .executeTakeFirst();
  return comment?.id;
}

/** Returns the comment's id. */
export async function createComment(
  context: ServerContext,
  userId: string,
  memoryId: string,
  { clientId, text, parentId }: RouteBody<typeof api.createComment>,
): Promise<string> {
  await enforceRateLimit(context, COMMENTS_PER_USER, userId);
  return runTransaction(context.database, async (transaction) => {
    // This also locks the user, which serializes concurrent retries of one clientId.
    const memory = await lockVisibleMemory(transaction, userId, memoryId);
    const existingId = await findCreatedCommentId(transaction, userId, clientId);
    if (existingId) return existingId;
    if (memory.visibility !== "public") throw new ApiError("conflict", "Only public memories have comments.");
    await checkIsNotBarred(transaction, userId);

    const answeredComment = parentId ? await lockAnsweredComment(transaction, userId, memoryId, parentId) : undefined;
    const { id: commentId } = await transaction
      .insertInto("comments")
      .values({
        memory_id: memoryId,
        author_id: userId,
        client_id: clientId,
        parent_id: answeredComment?.thread_id,
        parent_seq: answeredComment?.thread_seq,
        parent_author_id: answeredComment?.thread_author_id,
        text,
        created_at: context.clock.now(),
      })
      .returning("id")
      .executeTakeFirstOrThrow();

    // A reply to the memory's author notifies them once, as a reply.
    const typeByRecipient = new Map<string, "comment" | "reply">([[memory.author_id, "comment"]]);
    if (answeredComment) typeByRecipient.set(answeredComment.author_id, "reply");
    for (const [recipientId, type] of typeByRecipient) {
      await createNotifications(context, transaction, {
        userIds: [recipientId],
        type,
        actorId: userId,
        targetId: memoryId,
        commentId,
        dedupeKey: `comment:${commentId}`,
      });
    }
    announceEngagement(context, transaction, memoryId, [userId, ...typeByRecipient.keys()]);
    return commentId;
  });
}

/** Erases a comment and its replies. The caller has authorized it. */
export async function eraseComment(context: ServerContext, transaction: Transaction, commentId: string): Promise<void> {
  const erasure = transaction
    .updateTable("comments")
    .set({ text: "", deleted_at: context.clock.now() })
    .where("deleted_at", "is", null);
  // Two statements: the second one sees the replies that committed while the first waited for its lock.
  const comment = await erasure.where("id", "=", commentId).returning(["memory_id", "author_id"]).executeTakeFirst();
  await erasure.where("parent_id", "=", commentId).execute();
  if (comment) announceEngagement(context, transaction, comment.memory_id, [comment.author_id]);
}

export async function deleteComment(context: ServerContext, userId: string, commentId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const comment = await selectVisibleComments(transaction, userId)
      .select([
        "comments.memory_id",
        "memories.author_id as memory_author_id",
        canDeleteComment(userId).as("can_delete"),
      ])
      .where("comments.id", "=", commentId)
      .executeTakeFirstOrThrow(createNotFoundError);
    if (!comment.can_delete)
      throw new ApiError("forbidden", "Only its writer or the memory's author can delete a comment.");
    await eraseComment(context, transaction, commentId);
    announceEngagement(context, transaction, comment.memory_id, [comment.memory_author_id]);
  });
}
