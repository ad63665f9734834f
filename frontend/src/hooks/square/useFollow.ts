import type { UserSummary } from "@moonthread/core/base";

import { useAccount } from "@/hooks/useAccount";
import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { getRelationQueueKey } from "@/services/square/blocking";
import { followOperation } from "@/services/square/operations";

interface Follow {
  isFollowed: boolean;
  setFollowed(isFollowed: boolean): void;
}

/** The server's follow state, with the user's latest unsent tap applied. */
export function useFollow(user: UserSummary, isFollowedOnServer: boolean): Follow {
  const { outbox } = useAccount();
  const latestEntry = useOutboxEntries(followOperation).findLast((entry) => entry.payload.user.id === user.id);
  return {
    isFollowed: latestEntry?.payload.isFollowed ?? isFollowedOnServer,
    setFollowed(isFollowed) {
      outbox.enqueueEntry(followOperation, { user, isFollowed }, { queueKey: getRelationQueueKey(user.id) });
    },
  };
}
