import { api, type Person } from "@moonthread/core/base";

import { useAccount } from "@/hooks/useAccount";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { squareKeys } from "@/services/square/squareKeys";

/** Debounces `searchText`. While it is empty, the result is the partner and followed users. */
export function usePeopleSearch(searchText: string): PagedQuery<Person> {
  const { client } = useAccount();
  const query = useDebouncedValue(searchText.trim());
  return usePagedQuery({
    queryKey: squareKeys.search(query),
    fetchPage: (cursor, signal) => client.call(api.searchUsers, { query: { query, cursor }, signal }),
    meta: query === "" ? undefined : { persistence: "never" },
  });
}
