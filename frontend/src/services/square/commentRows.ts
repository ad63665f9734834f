import type { Comment } from "@moonthread/core/base";

import type { OutboxEntry } from "@/store/outboxSlice";

import type { CommentPayload } from "./operations";

type CommentEntry = OutboxEntry<CommentPayload>;

export type CommentRow = { key: string; isReply: boolean } & ({ comment: Comment } | { entry: CommentEntry });

/** Merges unsent entries into the server's order: newest thread first, each followed by its replies, oldest first. */
export function buildCommentRows(comments: Comment[], entries: CommentEntry[], deletedIds: string[]): CommentRow[] {
  const unsentEntries = entries.filter((entry) => !comments.some((comment) => comment.clientId === entry.clientId));
  // A comment that was cached on sending can arrive again with a later page.
  const uniqueComments = [...new Map(comments.map((comment) => [comment.id, comment])).values()];
  const keptComments = uniqueComments.filter((comment) => !deletedIds.includes(comment.id));
  const threads = keptComments.filter((comment) => comment.parentId === null);

  const createEntryRow = (entry: CommentEntry, isReply: boolean): CommentRow => ({
    key: entry.clientId,
    isReply,
    entry,
  });
  // Keyed by clientId, so that the row keeps its identity once the entry is sent.
  const createCommentRow = (comment: Comment): CommentRow => ({
    key: comment.clientId ?? comment.id,
    isReply: comment.parentId !== null,
    comment,
  });

  // An unsent reply whose thread is gone is listed here too, so that its text stays in view.
  const topRows = unsentEntries
    .filter((entry) => !threads.some((thread) => thread.id === entry.payload.replyTo?.threadId))
    .reverse()
    .map((entry) => createEntryRow(entry, false));
  const threadRows = threads.flatMap((thread) => [
    createCommentRow(thread),
    ...keptComments
      .filter((comment) => comment.parentId === thread.id)
      .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt))
      .map(createCommentRow),
    ...unsentEntries
      .filter((entry) => entry.payload.replyTo?.threadId === thread.id)
      .map((entry) => createEntryRow(entry, true)),
  ]);
  return [...topRows, ...threadRows];
}
