import type { QueryKey } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";

const lists = [...queryKeys.albums, "lists"];
const details = [...queryKeys.albums, "details"];
const buildContentsKey = (albumId: string): QueryKey => [...queryKeys.albums, "contents", albumId];

export const albumKeys = {
  /** Every paged list of `Album` records. */
  lists,
  ownAndShared: [...lists, "ownAndShared"],
  profile: (userId: string): QueryKey => [...lists, "profile", userId],
  deleted: [...queryKeys.albums, "deleted"],
  details,
  detail: (albumId: string): QueryKey => [...details, albumId],
  /** One album's items, bin and members. */
  contents: buildContentsKey,
  items: (albumId: string): QueryKey => [...buildContentsKey(albumId), "items"],
  item: (albumId: string, itemId: string | undefined): QueryKey => [...buildContentsKey(albumId), "item", itemId],
  bin: (albumId: string): QueryKey => [...buildContentsKey(albumId), "bin"],
  members: (albumId: string): QueryKey => [...buildContentsKey(albumId), "members"],
};
