import { api, hasErrorCode, truncateText } from "@moonthread/core/base";
import type { BlockedUser, Comment, ErrorDetail, UserSummary } from "@moonthread/core/base";

import { updatePagedItems } from "@/api/pagedData";
import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import type { Account, OutboxOperation } from "@/services/account/Account";
import { readDraft, writeDraft } from "@/services/account/drafts";
import type { OutboxEntry } from "@/store/outboxSlice";

import { cacheComment, cacheEngagement, cacheFollow, removeCachedUser, removeUserIfHidden } from "./squareCache";
import { getCommentDraftKey, squareKeys } from "./squareKeys";

const MAX_DESCRIPTION_CHARACTERS = 40;

interface MemoryPayload {
  memoryId: string;
  memoryAuthorId: string;
}

export interface CommentPayload extends MemoryPayload {
  text: string;
  /** The answered comment, and the top-level comment of its thread. */
  replyTo?: { commentId: string; threadId: string };
}

function removeHiddenContent(account: Account, error: ErrorDetail, userId: string): void {
  if (error.code !== "not_found") return;
  refreshQueries(account.queryClient, queryKeys.memories);
  void removeUserIfHidden(account, userId);
}

/** Screens draw unsent entries over server data, so removing the entry is the whole rollback. */
function rollBackEntry(account: Account, entry: OutboxEntry, error: ErrorDetail): void {
  account.outbox.removeEntry(entry.clientId);
  account.showNotice(error.message);
}

/** No screen could show such an entry. As a draft, its text returns if the memory becomes public again. */
async function restoreDraftIfThreadIsGone(
  account: Account,
  { clientId, payload }: OutboxEntry<CommentPayload>,
): Promise<void> {
  const isGone = await account.client.call(api.getMemory, { params: { id: payload.memoryId } }).then(
    (memory) => !memory.canComment,
    (error: unknown) => hasErrorCode(error, "not_found"),
  );
  if (!isGone) return;
  const draftKey = getCommentDraftKey(payload.memoryId);
  writeDraft(account, draftKey, `${readDraft<string>(account, draftKey)?.value ?? ""}\n${payload.text}`.trim());
  account.outbox.removeEntry(clientId);
}

export const likeOperation: OutboxOperation<MemoryPayload & { isLiked: boolean }> = {
  name: "square.like",
  describeEntry: ({ payload }) => (payload.isLiked ? "Like a memory" : "Remove a like"),
  async sendEntry({ client, queryClient }, { payload }) {
    const route = payload.isLiked ? api.likeMemory : api.unlikeMemory;
    cacheEngagement(queryClient, payload.memoryId, await client.call(route, { params: { id: payload.memoryId } }));
  },
  handleFailure(account, entry, error) {
    rollBackEntry(account, entry, error);
    removeHiddenContent(account, error, entry.payload.memoryAuthorId);
  },
};

export const commentOperation: OutboxOperation<CommentPayload> = {
  name: "square.comment",
  describeEntry: ({ payload }) => `Comment: ${truncateText(payload.text, MAX_DESCRIPTION_CHARACTERS)}`,
  async sendEntry({ client, queryClient }, { clientId, payload }) {
    const body = { clientId, text: payload.text, parentId: payload.replyTo?.commentId };
    cacheComment(queryClient, await client.call(api.createComment, { params: { id: payload.memoryId }, body }));
  },
  // The entry holds the user's text, so it stays, with Retry and Delete.
  handleFailure(account, entry, error) {
    account.showNotice(`Your comment wasn't posted. ${error.message}`);
    removeHiddenContent(account, error, entry.payload.memoryAuthorId);
    void restoreDraftIfThreadIsGone(account, entry);
  },
};

export const commentDeletionOperation: OutboxOperation<{ memoryId: string; commentId: string }> = {
  name: "square.deleteComment",
  describeEntry: () => "Delete a comment",
  async sendEntry({ client, queryClient }, { payload: { memoryId, commentId } }) {
    await client.call(api.deleteComment, { params: { id: commentId } }).catch((error: unknown) => {
      if (!hasErrorCode(error, "not_found")) throw error;
    });
    updatePagedItems<Comment>(queryClient, squareKeys.comments(memoryId), (comment) =>
      comment.id === commentId || comment.parentId === commentId ? null : comment,
    );
  },
  handleFailure: rollBackEntry,
};

export const followOperation: OutboxOperation<{ user: UserSummary; isFollowed: boolean }> = {
  name: "square.follow",
  describeEntry: ({ payload }) => `${payload.isFollowed ? "Follow" : "Unfollow"} ${payload.user.nickname}`,
  async sendEntry({ client, queryClient }, { payload: { user, isFollowed } }) {
    await client.call(isFollowed ? api.followUser : api.unfollowUser, { params: { id: user.id } });
    cacheFollow(queryClient, user.id, isFollowed);
  },
  handleFailure(account, entry, error) {
    rollBackEntry(account, entry, error);
    removeHiddenContent(account, error, entry.payload.user.id);
  },
};

export const blockOperation: OutboxOperation<{ user: UserSummary; isBlocked: boolean }> = {
  name: "square.block",
  describeEntry: ({ payload }) => `${payload.isBlocked ? "Block" : "Unblock"} ${payload.user.nickname}`,
  async sendEntry({ client, queryClient, showNotice }, { payload: { user, isBlocked } }) {
    await client.call(isBlocked ? api.blockUser : api.unblockUser, { params: { id: user.id } });
    if (isBlocked) removeCachedUser(queryClient, user.id);
    else updatePagedItems<BlockedUser>(queryClient, queryKeys.blocks, (item) => (item.id === user.id ? null : item));
    showNotice(`${user.nickname} is ${isBlocked ? "blocked" : "unblocked"}.`);
  },
  handleFailure(account, entry, error) {
    const { user, isBlocked } = entry.payload;
    const message = `${user.nickname} is ${isBlocked ? "not" : "still"} blocked. ${error.message}`;
    rollBackEntry(account, entry, { ...error, message });
  },
};

export const squareOperations: OutboxOperation[] = [
  likeOperation,
  commentOperation,
  commentDeletionOperation,
  followOperation,
  blockOperation,
];
