import { api, MAX_ANNIVERSARY_PAGE_SIZE, type Anniversary } from "@moonthread/core/base";
import type { UseQueryOptions } from "@tanstack/react-query";

import type { ApiClient } from "@/api/ApiClient";
import { fetchAllPages } from "@/api/pagedData";
import { queryKeys } from "@/api/queryKeys";
import type { Account } from "@/services/account/Account";

export const anniversaryKeys = {
  list: [...queryKeys.anniversaries, "list"],
  deleted: [...queryKeys.anniversaries, "deleted"],
} as const;

export function fetchAllAnniversaries(client: ApiClient, signal?: AbortSignal): Promise<Anniversary[]> {
  return fetchAllPages((cursor) =>
    client.call(api.listAnniversaries, { query: { cursor, limit: MAX_ANNIVERSARY_PAGE_SIZE }, signal }),
  );
}

/** The device holds the whole list, because it re-sorts it each midnight and schedules the nearest reminders. */
export function createAnniversariesQuery({ client }: Account): UseQueryOptions<Anniversary[]> {
  return {
    queryKey: anniversaryKeys.list,
    queryFn: ({ signal }) => fetchAllAnniversaries(client, signal),
    meta: { persistence: "essential" },
  };
}

export function removeCachedAnniversaries(
  { queryClient }: Account,
  predicate: (anniversary: Anniversary) => boolean,
): void {
  queryClient.setQueryData<Anniversary[]>(anniversaryKeys.list, (items) => items?.filter((item) => !predicate(item)));
}

export function cacheAnniversary({ queryClient }: Account, anniversary: Anniversary): void {
  queryClient.setQueryData<Anniversary[]>(
    anniversaryKeys.list,
    (items) => items && [...items.filter((item) => item.id !== anniversary.id), anniversary],
  );
}
