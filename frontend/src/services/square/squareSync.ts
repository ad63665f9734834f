import { api } from "@moonthread/core/base";

import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import type { Account } from "@/services/account/Account";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { cacheEngagement, removeCachedUser } from "./squareCache";
import { squareKeys } from "./squareKeys";

/** Keeps counts, comments, follows and blocks current. */
export function startSquareSync({ client, queryClient, socket }: Account): Cleanup {
  const engagementRequests = new Map<string, AbortController>();

  async function refreshEngagement(memoryId: string): Promise<void> {
    refreshQueries(queryClient, squareKeys.comments(memoryId));
    refreshQueries(queryClient, squareKeys.likes(memoryId));
    // An earlier request must not answer after this one.
    engagementRequests.get(memoryId)?.abort();
    const controller = new AbortController();
    engagementRequests.set(memoryId, controller);
    // After a failure the counts stay as they are until the list is next fetched.
    const engagement = await client
      .call(api.getEngagement, { params: { id: memoryId }, signal: controller.signal })
      .catch(() => undefined);
    if (controller.signal.aborted) return;
    engagementRequests.delete(memoryId);
    if (engagement) cacheEngagement(queryClient, memoryId, engagement);
  }

  return combineCleanups(
    socket.onFrame("engagement.changed", ({ memoryId }) => void refreshEngagement(memoryId)),
    socket.onFrame("memories.removed", ({ ids }) => {
      refreshQueries(queryClient, squareKeys.reportQueue);
      const queryKeysToReset = ids.flatMap((id) => [squareKeys.comments(id), squareKeys.likes(id)]);
      for (const queryKey of queryKeysToReset) void queryClient.resetQueries({ queryKey });
    }),
    socket.onFrame("memories.changed", () => refreshQueries(queryClient, queryKeys.likes)),
    socket.onFrame("follows.changed", () => {
      refreshQueries(queryClient, queryKeys.people);
      refreshQueries(queryClient, squareKeys.feed("following"));
    }),
    socket.onFrame("blocks.changed", ({ userId, isBlocked }) =>
      isBlocked ? removeCachedUser(queryClient, userId) : refreshQueries(queryClient),
    ),
    // A followed user's new memory arrives as a notification, ahead of the next poll.
    socket.onFrame("notifications.changed", () => refreshQueries(queryClient, squareKeys.allFeedUpdates)),
  );
}
