import { createNotFoundError, PAGE_SIZE, type Comment, type Page } from "@moonthread/core";

import { canDeleteComment, selectOwnComments, selectVisibleComments } from "../access/comments";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, decodeCursor } from "../database/pagination";
import type { Row } from "../database/schema";
import { presentUserSummary } from "../users/summaries";
import { getVisibleMemory } from "./engagementTarget";

type CommentRow = Row<"comments"> & Pick<Row<"users">, "nickname" | "avatar_key"> & { can_delete: boolean };

function presentComment(context: ServerContext, session: Session, row: CommentRow): Comment {
  return {
    id: row.id,
    clientId: row.author_id === session.userId ? row.client_id : null,
    memoryId: row.memory_id,
    authorId: row.author_id,
    author: presentUserSummary(context, session, { ...row, id: row.author_id }),
    parentId: row.parent_id,
    text: row.text,
    canDelete: row.can_delete,
    createdAt: row.created_at.toISOString(),
  };
}

/** Answers a create. Its repeat returns the first result even if that has been deleted since, and so has no text. */
export async function getOwnComment(context: ServerContext, session: Session, commentId: string): Promise<Comment> {
  const row = await selectOwnComments(context.database, session.userId)
    .innerJoin("users", "users.id", "comments.author_id")
    .selectAll("comments")
    .select(["users.nickname", "users.avatar_key"])
    .where("comments.id", "=", commentId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return presentComment(context, session, { ...row, can_delete: row.deleted_at === null });
}

export async function listComments(
  context: ServerContext,
  session: Session,
  memoryId: string,
  cursor?: string,
): Promise<Page<Comment>> {
  await getVisibleMemory(context.database, session.userId, memoryId);
  let query = selectVisibleComments(context.database, session.userId)
    .innerJoin("users", "users.id", "comments.author_id")
    .selectAll("comments")
    .select(["users.nickname", "users.avatar_key", canDeleteComment(session.userId).as("can_delete")])
    .where("comments.memory_id", "=", memoryId)
    .orderBy("comments.thread_seq", "desc")
    .orderBy("comments.seq")
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const [threadSeq, seq] = decodeCursor(cursor, ["integer", "integer"]);
    query = query
      .where("comments.thread_seq", "<=", Number(threadSeq))
      .where((builder) => builder("comments.thread_seq", "<", Number(threadSeq)).or("comments.seq", ">", Number(seq)));
  }
  const page = buildPage(await query.execute(), (row) => [row.thread_seq, row.seq]);
  return { ...page, items: page.items.map((row) => presentComment(context, session, row)) };
}
