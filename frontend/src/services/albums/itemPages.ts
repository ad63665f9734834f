import { api, type AlbumItem, type Page } from "@moonthread/core/base";
import type { InfiniteData } from "@tanstack/react-query";

import { fetchAllPages } from "@/api/pagedData";
import type { Account } from "@/services/account/Account";

import { albumKeys } from "./albumKeys";

/** A phone shows about 20 tiles at once, so the default page would not outrun a fling. */
const GRID_PAGE_SIZE = 60;

/** What remains of an item on an evicted page: enough to lay out its row and to select it. */
type ItemStub = Pick<AlbumItem, "id" | "takenAt">;
export type GridItem = AlbumItem | ItemStub;

interface GridPage extends Page<GridItem> {
  isEvicted?: boolean;
}

export type GridData = InfiniteData<GridPage, string | undefined>;

export function isLoadedItem(item: GridItem): item is AlbumItem {
  return "media" in item;
}

export async function loadItem({ client }: Account, albumId: string, item: GridItem): Promise<AlbumItem> {
  return isLoadedItem(item) ? item : client.call(api.getAlbumItem, { params: { id: albumId, itemId: item.id } });
}

export function evictPage({ items, nextCursor }: GridPage): GridPage {
  return { items: items.map(({ id, takenAt }) => ({ id, takenAt })), nextCursor, isEvicted: true };
}

/** Fetches every item between two cursors, so the page still adjoins its neighbours after insertions and deletions. */
export async function fetchPageRange(
  { client }: Account,
  albumId: string,
  { startCursor, endCursor }: { startCursor: string | undefined; endCursor: string | null },
  signal: AbortSignal,
): Promise<Page<AlbumItem>> {
  const items = await fetchAllPages((cursor = startCursor) =>
    client.call(api.listAlbumItems, {
      params: { id: albumId },
      query: { cursor, endCursor: endCursor ?? undefined, limit: GRID_PAGE_SIZE },
      signal,
    }),
  );
  return { items, nextCursor: endCursor };
}

/** Once any page is evicted, a refetch keeps the page boundaries and requests only the pages that are loaded. */
export async function fetchGridPage(
  account: Account,
  albumId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<GridPage> {
  const data = account.queryClient.getQueryData<GridData>(albumKeys.items(albumId));
  const cachedPage = data?.pages[data.pageParams.indexOf(cursor)];
  if (cachedPage?.isEvicted) return cachedPage;
  if (cachedPage?.nextCursor && data?.pages.some((page) => page.isEvicted)) {
    return fetchPageRange(account, albumId, { startCursor: cursor, endCursor: cachedPage.nextCursor }, signal);
  }
  const query = { cursor, limit: GRID_PAGE_SIZE };
  return account.client.call(api.listAlbumItems, { params: { id: albumId }, query, signal });
}

/** The consecutive loaded items around `itemId`; empty if that item is not loaded. */
export function findLoadedNeighbors(items: GridItem[], itemId: string | undefined): AlbumItem[] {
  const itemIndex = items.findIndex((item) => item.id === itemId && isLoadedItem(item));
  if (itemIndex < 0) return [];
  const startIndex = items.findLastIndex((item, index) => index < itemIndex && !isLoadedItem(item)) + 1;
  const endIndex = items.findIndex((item, index) => index > itemIndex && !isLoadedItem(item));
  return items.slice(startIndex, endIndex < 0 ? undefined : endIndex).filter(isLoadedItem);
}
