import { api, type Album, type AlbumItem, type AlbumMember, type DeletedAlbum } from "@moonthread/core/base";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { useAccount } from "@/hooks/useAccount";
import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { findCachedAlbum } from "@/services/albums/albumCache";
import { albumKeys } from "@/services/albums/albumKeys";
import { binOperation } from "@/services/albums/operations";

import { useItemWindow, type ItemWindow } from "./useItemWindow";

export function useAlbums(): PagedQuery<Album> {
  const { client } = useAccount();
  return usePagedQuery({
    queryKey: albumKeys.ownAndShared,
    fetchPage: (cursor, signal) => client.call(api.listAlbums, { query: { cursor }, signal }),
  });
}

export function useProfileAlbums(id: string): PagedQuery<Album> {
  const { client } = useAccount();
  return usePagedQuery({
    queryKey: albumKeys.profile(id),
    fetchPage: (cursor, signal) => client.call(api.listUserAlbums, { params: { id }, query: { cursor }, signal }),
  });
}

export function useDeletedAlbums(): PagedQuery<DeletedAlbum> {
  const { client } = useAccount();
  return usePagedQuery({
    queryKey: albumKeys.deleted,
    fetchPage: (cursor, signal) => client.call(api.listDeletedAlbums, { query: { cursor }, signal }),
  });
}

export function useAlbum(id: string): UseQueryResult<Album> {
  const { client, queryClient } = useAccount();
  return useQuery<Album>({
    queryKey: albumKeys.detail(id),
    queryFn: ({ signal }) => client.call(api.getAlbum, { params: { id }, signal }),
    placeholderData: () => findCachedAlbum(queryClient, id),
  });
}

export function useAlbumMembers(id: string): PagedQuery<AlbumMember> {
  const { client } = useAccount();
  return usePagedQuery({
    queryKey: albumKeys.members(id),
    fetchPage: (cursor, signal) => client.call(api.listAlbumMembers, { params: { id }, query: { cursor }, signal }),
  });
}

/** Hides the items that a queued write moves out of this list, so a refetch cannot bring them back. */
function useQueuedBinChanges<Item extends { id: string }>(
  { items, query }: PagedQuery<Item>,
  isBin: boolean,
): PagedQuery<Item> {
  const entries = useOutboxEntries(binOperation);
  const remainingItems = useMemo(() => {
    const isBinnedById = new Map(entries.flatMap(({ payload }) => payload.itemIds.map((id) => [id, payload.isBinned])));
    return items.filter((item) => (isBinnedById.get(item.id) ?? isBin) === isBin);
  }, [entries, items, isBin]);
  return { items: remainingItems, query };
}

export function useAlbumItems(id: string, openItemId: string | undefined): ItemWindow {
  const itemWindow = useItemWindow(id, openItemId);
  return { ...itemWindow, ...useQueuedBinChanges(itemWindow, false) };
}

export function useAlbumBin(id: string): PagedQuery<AlbumItem> {
  const { client } = useAccount();
  const pagedItems = usePagedQuery({
    queryKey: albumKeys.bin(id),
    fetchPage: (cursor, signal) => client.call(api.listAlbumBin, { params: { id }, query: { cursor }, signal }),
  });
  return useQueuedBinChanges(pagedItems, true);
}
