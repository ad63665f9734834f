import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** Marks the queries under `queryKey` (default: all) stale and refetches the active ones. */
export function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): void {
  // `invalidateQueries` alone lets a query's first fetch finish, and that response may predate the change.
  void queryClient
    .cancelQueries({ queryKey, type: "active", predicate: (query) => query.state.data === undefined })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}
