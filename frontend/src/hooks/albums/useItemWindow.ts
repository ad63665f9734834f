import type { AlbumItem } from "@moonthread/core/base";
import { replaceEqualDeep, useQueries, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import type { PagedData } from "@/api/pagedData";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { albumKeys } from "@/services/albums/albumKeys";
import { evictPage, fetchGridPage, fetchPageRange, type GridData, type GridItem } from "@/services/albums/itemPages";

/** The first pages are the offline copy: they are never evicted, and they alone outlive the screen. */
const PINNED_PAGE_COUNT = 3;
/** This many pages stay loaded on each side of the one on screen. */
const WINDOW_RADIUS = 3;

export interface ItemWindow extends PagedQuery<GridItem> {
  /** Reports the first item on screen; undefined means the top of the grid. */
  moveWindow(itemId: string | undefined): void;
}

/** One page in the shape of a list, so that `removeCachedItems` reaches it. */
type ReloadedPage = PagedData<AlbumItem>;

function collectPages(results: UseQueryResult<ReloadedPage>[]): ReloadedPage[] {
  return results.flatMap(({ data }) => data ?? []);
}

function findPageIndex(data: GridData | undefined, itemId: string | undefined): number | undefined {
  if (!data || itemId === undefined) return undefined;
  const pageIndex = data.pages.findIndex((page) => page.items.some((item) => item.id === itemId));
  return pageIndex < 0 ? undefined : pageIndex;
}

/** Reloads the evicted pages from `firstIndex` to `lastIndex`, by start cursor. Each is freed on leaving that range. */
function useReloadedPages(
  albumId: string,
  data: GridData | undefined,
  firstIndex: number,
  lastIndex: number,
): Map<string | undefined, ReloadedPage["pages"][number] | undefined> {
  const account = useAccount();
  const queries = (data?.pages ?? []).flatMap((page, index): UseQueryOptions<ReloadedPage> | [] => {
    if (!page.isEvicted || index < firstIndex || index > lastIndex) return [];
    const range = { startCursor: data?.pageParams[index], endCursor: page.nextCursor };
    return {
      queryKey: [...albumKeys.items(albumId), range],
      queryFn: async ({ signal }) => ({
        pages: [await fetchPageRange(account, albumId, range, signal)],
        pageParams: [range.startCursor],
      }),
      gcTime: 0,
      meta: { persistence: "never" },
    };
  });
  const results = useQueries({ queries, combine: collectPages });
  return useMemo(() => new Map(results.map(({ pageParams, pages }) => [pageParams[0], pages[0]])), [results]);
}

/** An album's items. Those far from both the grid's position and `openItemId` are reduced to stubs. */
export function useItemWindow(albumId: string, openItemId: string | undefined): ItemWindow {
  const account = useAccount();
  const { queryClient } = account;
  // Without this, reopening the album would start with every page of the last scroll.
  useEffect(
    () => () => {
      const cachedData = queryClient.getQueryData<GridData>(albumKeys.items(albumId));
      if (!cachedData || cachedData.pages.length <= PINNED_PAGE_COUNT) return;
      queryClient.setQueryData(albumKeys.items(albumId), {
        pages: cachedData.pages.slice(0, PINNED_PAGE_COUNT),
        pageParams: cachedData.pageParams.slice(0, PINNED_PAGE_COUNT),
      });
    },
    [albumId, queryClient],
  );
  const { query } = usePagedQuery({
    queryKey: albumKeys.items(albumId),
    fetchPage: (cursor, signal) => fetchGridPage(account, albumId, cursor, signal),
  });
  const data: GridData | undefined = query.data;

  const [gridPageIndex, setGridPageIndex] = useState(0);
  const viewerPageIndex = findPageIndex(data, openItemId) ?? gridPageIndex;
  const firstIndex = Math.min(gridPageIndex, viewerPageIndex) - WINDOW_RADIUS;
  const lastIndex = Math.max(gridPageIndex, viewerPageIndex) + WINDOW_RADIUS;
  const reloadedPages = useReloadedPages(albumId, data, firstIndex, lastIndex);

  useEffect(() => {
    const cachedQuery = queryClient.getQueryCache().find<GridData>({ queryKey: albumKeys.items(albumId) });
    const cachedData = cachedQuery?.state.data;
    if (!cachedData) return;
    const pages = cachedData.pages.map((page, index) => {
      const reloadedPage = reloadedPages.get(cachedData.pageParams[index]);
      // The stubs follow a reloaded page, so that no row moves when it leaves the window again.
      if (page.isEvicted) return reloadedPage ? evictPage(reloadedPage) : page;
      return index < PINNED_PAGE_COUNT || (index >= firstIndex && index <= lastIndex) ? page : evictPage(page);
    });
    const nextData = replaceEqualDeep(cachedData, { ...cachedData, pages });
    // `setQueryData` would mark a stale list as fresh.
    if (nextData !== cachedData) cachedQuery.setState({ data: nextData });
  }, [albumId, queryClient, data, reloadedPages, firstIndex, lastIndex]);

  const items = useMemo(
    () => data?.pages.flatMap((page, index) => (reloadedPages.get(data.pageParams[index]) ?? page).items) ?? [],
    [data, reloadedPages],
  );
  return {
    items,
    query,
    moveWindow: (itemId) => setGridPageIndex(findPageIndex(data, itemId) ?? (itemId ? gridPageIndex : 0)),
  };
}
