import { api, MAX_MEMORIES_PER_REQUEST } from "@moonthread/core/base";

import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import type { Account } from "@/services/account/Account";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { listCachedMemories, removeCachedMemories, updateCachedMemories } from "./memoryCache";

/** A reconnect refetches only the lists on screen; the other cached lists may hold memories narrowed meanwhile. */
async function removeHiddenMemories({ client, queryClient, userId }: Account): Promise<void> {
  const foreignMemories = listCachedMemories(queryClient).filter((memory) => memory.authorId !== userId);
  const uncheckedIds = [...new Set(foreignMemories.map((memory) => memory.id))];
  while (uncheckedIds.length > 0) {
    const body = { ids: uncheckedIds.splice(0, MAX_MEMORIES_PER_REQUEST) };
    const { ids: hiddenIds } = await client.call(api.findHiddenMemories, { body });
    removeCachedMemories(queryClient, (memory) => hiddenIds.includes(memory.id));
  }
}

/** Keeps cached memories current, and removes those that the user may no longer see. */
export function startMemorySync(account: Account): Cleanup {
  const { socket, queryClient, userId } = account;
  return combineCleanups(
    // After a failure, the next reconnect or each list's own refetch removes them.
    socket.onFrame("ready", () => void removeHiddenMemories(account).catch(() => undefined)),
    socket.onFrame("memories.changed", () => refreshQueries(queryClient, queryKeys.memories)),
    socket.onFrame("memories.removed", ({ ids }) => {
      const wasCached = listCachedMemories(queryClient).some((memory) => ids.includes(memory.id));
      removeCachedMemories(queryClient, (memory) => ids.includes(memory.id));
      // This frame can reach every device at once, so only those that hold or may be receiving the memory refetch.
      if (wasCached || queryClient.isFetching({ queryKey: queryKeys.memories }) > 0) {
        refreshQueries(queryClient, queryKeys.memories);
      }
    }),
    socket.onFrame("couple.ended", () =>
      updateCachedMemories(
        queryClient,
        (memory) => memory.visibility === "partner",
        (memory) => (memory.authorId === userId ? { ...memory, visibility: "private" } : undefined),
      ),
    ),
  );
}
