import { api, type Comment, type Memory } from "@moonthread/core/base";
import { useMemo } from "react";

import { useAccount } from "@/hooks/useAccount";
import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { buildCommentRows, type CommentRow } from "@/services/square/commentRows";
import { commentDeletionOperation, commentOperation } from "@/services/square/operations";
import { squareKeys } from "@/services/square/squareKeys";

/** A memory's comments, with unsent comments and deletions applied. */
export function useCommentRows({ id }: Memory): { rows: CommentRow[]; query: PagedQuery<Comment>["query"] } {
  const { client } = useAccount();
  const { items, query } = usePagedQuery({
    queryKey: squareKeys.comments(id),
    fetchPage: (cursor, signal) => client.call(api.listComments, { params: { id }, query: { cursor }, signal }),
  });
  const entries = useOutboxEntries(commentOperation);
  const deletions = useOutboxEntries(commentDeletionOperation);
  const rows = useMemo(() => {
    const ownEntries = entries.filter((entry) => entry.payload.memoryId === id);
    const deletedIds = deletions.map((entry) => entry.payload.commentId);
    return buildCommentRows(items, ownEntries, deletedIds);
  }, [items, entries, deletions, id]);
  return { rows, query };
}
