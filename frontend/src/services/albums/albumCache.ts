import type { Album, AlbumItem } from "@moonthread/core/base";
import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { editCachedData } from "@/api/editCachedData";
import { updatePagedItems, type PagedData } from "@/api/pagedData";
import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";

import { albumKeys } from "./albumKeys";

export function findCachedAlbum(queryClient: QueryClient, albumId: string): Album | undefined {
  const listedAlbums = queryClient
    .getQueriesData<PagedData<Album>>({ queryKey: albumKeys.lists })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
  return queryClient.getQueryData<Album>(albumKeys.detail(albumId)) ?? listedAlbums.find(({ id }) => id === albumId);
}

export function updateCachedAlbum(queryClient: QueryClient, albumId: string, changes: Partial<Album>): void {
  queryClient.setQueryData<Album>(albumKeys.detail(albumId), (album) => album && { ...album, ...changes });
  updatePagedItems<Album>(queryClient, albumKeys.lists, (album) =>
    album.id === albumId ? { ...album, ...changes } : album,
  );
}

export function discardCachedAlbum(queryClient: QueryClient, albumId: string): void {
  updatePagedItems<Album>(queryClient, albumKeys.lists, (album) => (album.id === albumId ? null : album));
  for (const queryKey of [albumKeys.detail(albumId), albumKeys.contents(albumId)]) {
    editCachedData(queryClient, queryKey, () => undefined);
    refreshQueries(queryClient, queryKey);
  }
}

/** Refetches everything that a change to the album can affect, storage used included. */
export function refreshAlbum(queryClient: QueryClient, albumId: string): void {
  const affectedKeys = [
    albumKeys.detail(albumId),
    albumKeys.contents(albumId),
    albumKeys.lists,
    albumKeys.deleted,
    queryKeys.me,
    queryKeys.storage,
  ];
  for (const queryKey of affectedKeys) refreshQueries(queryClient, queryKey);
}

export function removeCachedItems(queryClient: QueryClient, queryKey: QueryKey, itemIds: string[]): void {
  const removedIds = new Set(itemIds);
  updatePagedItems<AlbumItem>(queryClient, queryKey, (item) => (removedIds.has(item.id) ? null : item));
}

/** The server's order: by date taken, then by id, descending. */
function isSortedBefore(left: AlbumItem, right: AlbumItem): boolean {
  return left.takenAt === right.takenAt ? left.id > right.id : left.takenAt > right.takenAt;
}

/** Does nothing for an item that belongs on a page that is not loaded yet. */
export function insertCachedItem(queryClient: QueryClient, newItem: AlbumItem): void {
  queryClient.setQueryData<PagedData<AlbumItem>>(albumKeys.items(newItem.albumId), (data) => {
    const targetPage = data?.pages.find(
      (page) => page.nextCursor === null || page.items.some((item) => !isSortedBefore(item, newItem)),
    );
    if (!data || !targetPage) return undefined;
    const items = [...targetPage.items.filter((item) => item.id !== newItem.id), newItem];
    items.sort((left, right) => (isSortedBefore(left, right) ? -1 : 1));
    return { ...data, pages: data.pages.map((page) => (page === targetPage ? { ...page, items } : page)) };
  });
}
