import type { Memory } from "@moonthread/core/base";

import { useAccount } from "@/hooks/useAccount";
import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { likeOperation } from "@/services/square/operations";

interface Like {
  isLiked: boolean;
  likeCount: number;
  toggleLike(): void;
}

/** The memory's like state, with the user's latest unsent tap applied. */
export function useLike(memory: Memory): Like {
  const { outbox } = useAccount();
  const latestEntry = useOutboxEntries(likeOperation).findLast((entry) => entry.payload.memoryId === memory.id);
  const isLiked = latestEntry?.payload.isLiked ?? memory.likedByMe;
  return {
    isLiked,
    likeCount: memory.likeCount + Number(isLiked) - Number(memory.likedByMe),
    toggleLike() {
      const payload = { memoryId: memory.id, memoryAuthorId: memory.authorId, isLiked: !isLiked };
      outbox.enqueueEntry(likeOperation, payload, { queueKey: `like:${memory.id}` });
    },
  };
}
