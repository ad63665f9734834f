import { replaceEqualDeep, type QueryClient, type QueryKey } from "@tanstack/react-query";

import { refreshQueries } from "./refreshQueries";

/**
 * Replaces the data of every query under `queryKey`; returning undefined clears a query. Use it for anything that the
 * user may no longer see: `setQueryData` cannot clear a query, marks a stale one as fresh, and lets a fetch undo the edit.
 */
export function editCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  editData: (data: Data) => Data | undefined,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, fetchStatus } = query.state;
    if (data === undefined) continue;
    const editedData = replaceEqualDeep(data, editData(data as Data));
    if (editedData === data) continue;
    // A fetch holds the old data: it appends its page to them, or restores them when it is cancelled.
    void query.cancel({ revert: true });
    query.setState({ data: editedData });
    if (fetchStatus !== "idle") refreshQueries(queryClient, query.queryKey);
  }
}
