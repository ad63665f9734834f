import { createNotFoundError, PAGE_SIZE, type Comment, type Page } from "@moonthread/core";
import type { SelectQueryBuilder } from "kysely";

import { canDeleteComment, selectVisibleComments } from "../access/comments";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { buildPage, decodeCursor } from "../database/pagination";
import type { Database, Row, Tables } from "../database/schema";
import { presentUserSummary } from "../users/summaries";
import { getVisibleMemory } from "./engagementTarget";

type CommentRow = Row<"comments"> & Pick<Row<"users">, "nickname" | "avatar_key"> & { can_delete: boolean };

function selectCommentRows(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, "memories" | "comments" | "users", CommentRow> {
  return selectVisibleComments(database, viewerId)
    .innerJoin("users", "users.id", "comments.author_id")
    .selectAll("comments")
    .select(["users.nickname", "users.avatar_key", canDeleteComment(viewerId).as("can_delete")]);
}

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

export async function getComment(context: ServerContext, session: Session, commentId: string): Promise<Comment> {
  const row = await selectCommentRows(context.database, session.userId)
    .where("comments.id", "=", commentId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return presentComment(context, session, row);
}

export async function listComments(
  context: ServerContext,
  session: Session,
  memoryId: string,
  cursor?: string,
): Promise<Page<Comment>> {
  await getVisibleMemory(context.database, session.userId, memoryId);
  let query = selectCommentRows(context.database, session.userId)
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
