import { DAY_MS, hasErrorCode, SECOND_MS } from "@moonthread/core/base";
import { QueryCache, QueryClient } from "@tanstack/react-query";

import { isRefusal } from "./errors";
import type { SocketStatus } from "./SocketClient";

const MAX_RETRIES = 2;

export function createQueryClient(getSocketStatus: () => SocketStatus): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // react-query keeps the last data after an error; a 404 means the viewer may no longer see that data.
      onError: (error, query) => {
        if (hasErrorCode(error, "not_found", "forbidden")) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        // Offline reading needs unobserved queries to stay; the persisted copy is bounded in queryPersistence.ts.
        gcTime: DAY_MS,
        // `startAccountSync` refetches when the connection attempt ends, and would discard an earlier response.
        refetchOnMount: () => getSocketStatus() !== "connecting",
        retry: (failureCount, error) => failureCount < MAX_RETRIES && !isRefusal(error),
      },
      // Writes that may wait go through the outbox; every other write fails at once when offline.
      mutations: { networkMode: "always" },
    },
  });
}
