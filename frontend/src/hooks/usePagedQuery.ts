import type { Page } from "@moonthread/core/base";
import { useInfiniteQuery, type QueryKey, type QueryMeta, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import type { PagedData } from "@/api/pagedData";

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<Item>>;
  enabled?: boolean;
  staleTime?: number;
  meta?: QueryMeta;
}

export interface PagedQuery<Item> {
  items: Item[];
  query: UseInfiniteQueryResult<PagedData<Item>>;
}

/** A cursor-paginated list, for `PagedList`. */
export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery<Page<Item>, Error, PagedData<Item>, QueryKey, string | undefined>({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const { data } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return { items, query };
}
