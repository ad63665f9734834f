import { api, hasErrorCode, type Memory } from "@moonthread/core/base";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccount } from "@/hooks/useAccount";
import { listCachedMemories, removeCachedMemories } from "@/services/memories/memoryCache";
import { memoryKeys } from "@/services/memories/memoryKeys";

/** Starts from the copy in any cached list, so the memory opens at once and offline. */
export function useMemory(memoryId: string): UseQueryResult<Memory> {
  const { client, queryClient } = useAccount();
  const isRequested = (memory: Memory): boolean => memory.id === memoryId;
  return useQuery({
    queryKey: memoryKeys.detail(memoryId),
    queryFn: ({ signal }) =>
      client.call(api.getMemory, { params: { id: memoryId }, signal }).catch((error: unknown) => {
        if (hasErrorCode(error, "not_found")) removeCachedMemories(queryClient, isRequested);
        throw error;
      }),
    initialData: () => listCachedMemories(queryClient).find(isRequested),
    initialDataUpdatedAt: 0,
    meta: { persistence: "never" },
  });
}
