import { api, formatInstant, type Album, type AlbumItem } from "@moonthread/core/base";
import { skipToken, useQuery } from "@tanstack/react-query";
import Trash2 from "lucide-react-native/icons/trash-2";
import Wallpaper from "lucide-react-native/icons/wallpaper";
import { useMemo, type ReactNode } from "react";

import { MediaViewer } from "@/components/media/MediaViewer";
import { useAccount } from "@/hooks/useAccount";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { setAlbumCover } from "@/services/albums/albumActions";
import { albumKeys } from "@/services/albums/albumKeys";
import { binItems } from "@/services/albums/binActions";
import { findLoadedNeighbors, type GridItem } from "@/services/albums/itemPages";
import { formatBytes } from "@/utils/format";

/** The next page is requested this many items before the last loaded one. */
const PREFETCH_DISTANCE = 5;

interface Props {
  album: Album;
  pagedItems: PagedQuery<GridItem>;
  /** Undefined while the viewer is closed. */
  itemId: string | undefined;
  onChangeItem(itemId: string | undefined): void;
}

/** A link may name an item on a page that is not loaded; that item is shown alone. */
function useViewerItems(albumId: string, loadedItems: AlbumItem[], itemId: string | undefined): AlbumItem[] {
  const { client } = useAccount();
  const isMissing = itemId !== undefined && !loadedItems.some((item) => item.id === itemId);
  const { data: linkedItem } = useQuery({
    queryKey: albumKeys.item(albumId, itemId),
    queryFn: isMissing
      ? ({ signal }) => client.call(api.getAlbumItem, { params: { id: albumId, itemId }, signal })
      : skipToken,
    gcTime: 0,
    meta: { persistence: "never" },
  });
  return isMissing && linkedItem?.deletedAt === null ? [linkedItem] : loadedItems;
}

export function AlbumViewer({
  album,
  pagedItems: { items: gridItems, query },
  itemId,
  onChangeItem,
}: Props): ReactNode {
  const account = useAccount();
  const loadedItems = useMemo(() => findLoadedNeighbors(gridItems, itemId), [gridItems, itemId]);
  const items = useViewerItems(album.id, loadedItems, itemId);
  const files = useMemo(() => items.map((item) => item.media), [items]);
  const openIndex = items.findIndex((item) => item.id === itemId);

  const findGridIndex = (index: number): number => gridItems.findIndex((item) => item.id === items[index]?.id);

  function handleIndexChange(index: number): void {
    onChangeItem(items[index]?.id);
    if (query.hasNextPage && findGridIndex(index) >= gridItems.length - PREFETCH_DISTANCE)
      void query.fetchNextPage({ cancelRefetch: false });
  }

  function deleteItem(item: AlbumItem): void {
    onChangeItem(undefined);
    binItems(account, album, [item]);
  }

  return (
    <MediaViewer
      items={files}
      index={openIndex >= 0 ? openIndex : null}
      onClose={() => onChangeItem(undefined)}
      onIndexChange={handleIndexChange}
      getCaption={(index) => {
        const item = items[index];
        if (!item) return {};
        const subtitle = `${formatInstant(item.takenAt, "h:mm a")} · ${formatBytes(item.media.sizeBytes)}`;
        const position = { index: findGridIndex(index), itemCount: gridItems.length };
        return { title: formatInstant(item.takenAt, "D MMMM YYYY"), subtitle, position };
      }}
      actions={(index) => {
        const item = items[index];
        if (!item) return [];
        return [
          album.canEdit && {
            label: "Set as cover",
            icon: Wallpaper,
            onPress: () => setAlbumCover(account, album, item),
          },
          album.canUseBin && { label: "Delete", icon: Trash2, destructive: true, onPress: () => deleteItem(item) },
        ].filter((action) => action !== false);
      }}
    />
  );
}
