import { trimText, type Comment, type Memory } from "@moonthread/core/base";
import { commentTextSchema, getValidationMessage } from "@moonthread/core/contract";

import { useAccount } from "@/hooks/useAccount";
import { useDraft } from "@/hooks/useDraft";
import type { Account } from "@/services/account/Account";
import { writeDraft } from "@/services/account/drafts";
import { commentOperation } from "@/services/square/operations";
import { getCommentDraftKey, getReplyDraftKey } from "@/services/square/squareKeys";

interface ReplyTarget {
  commentId: string;
  threadId: string;
  nickname: string;
}

interface CommentDraft {
  text: string;
  replyTo: ReplyTarget | undefined;
  errorMessage: string | undefined;
  canSend: boolean;
  setText(text: string): void;
  cancelReply(): void;
  /** Queues the comment, clears the draft and returns the entry's `clientId`. */
  sendComment(): string;
}

export function startReply(account: Account, { id, memoryId, parentId, author }: Comment): void {
  const target: ReplyTarget = { commentId: id, threadId: parentId ?? id, nickname: author.nickname };
  writeDraft(account, getReplyDraftKey(memoryId), target);
}

export function useCommentDraft(memory: Memory): CommentDraft {
  const { outbox } = useAccount();
  const [textDraft, setText] = useDraft<string>(getCommentDraftKey(memory.id));
  const [replyDraft, setReplyTarget] = useDraft<ReplyTarget>(getReplyDraftKey(memory.id));
  const text = textDraft?.value ?? "";
  const replyTo = replyDraft?.value;
  const isBlank = trimText(text) === "";
  const errorMessage = isBlank ? undefined : getValidationMessage(commentTextSchema, text);
  return {
    text,
    replyTo,
    errorMessage,
    canSend: !isBlank && !errorMessage,
    setText,
    cancelReply: () => setReplyTarget(undefined),
    sendComment() {
      const payload = { memoryId: memory.id, memoryAuthorId: memory.authorId, text: trimText(text), replyTo };
      const clientId = outbox.enqueueEntry(commentOperation, payload, { queueKey: `comments:${memory.id}` });
      setText(undefined);
      setReplyTarget(undefined);
      return clientId;
    },
  };
}
