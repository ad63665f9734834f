import type { Album } from "@moonthread/core/base";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Images from "lucide-react-native/icons/images";
import { useMemo, useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { useAlbumUploads } from "@/hooks/albums/useAlbumUploads";
import { useGridColumns } from "@/hooks/albums/useGridColumns";
import type { ItemSelection } from "@/hooks/albums/useItemSelection";
import type { ItemWindow } from "@/hooks/albums/useItemWindow";
import { buildItemRows, buildUploadRows, type GridRow } from "@/services/albums/gridRows";
import { isLoadedItem, type GridItem } from "@/services/albums/itemPages";
import { radius, spacing } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

import { GridSkeleton } from "../GridSkeleton";
import { TileRow } from "../TileRow";
import { UploadTile } from "../uploads/UploadTile";
import { AlbumOverview } from "./AlbumOverview";
import { DayHeading } from "./DayHeading";
import { ItemTile } from "./ItemTile";
import { PlaceholderTile } from "./PlaceholderTile";

const TILE_GAP = spacing.xs;

interface Props {
  album: Album;
  pagedItems: ItemWindow;
  selection: ItemSelection;
  onOpenItem(itemId: string): void;
  onAdd(): void;
}

export function ItemGrid({
  album,
  pagedItems: { items, query, moveWindow },
  selection,
  onOpenItem,
  onAdd,
}: Props): ReactNode {
  const columnCount = useGridColumns(3);
  const { sending, failed } = useAlbumUploads(album.id);
  const [showsAllUploads, setShowsAllUploads] = useState(false);
  const itemRows = useMemo(() => buildItemRows(items, columnCount), [items, columnCount]);
  const rows = useMemo(
    () => [...buildUploadRows([...failed, ...sending], columnCount, showsAllUploads), ...itemRows],
    [failed, sending, columnCount, showsAllUploads, itemRows],
  );

  function renderTile(item: GridItem): ReactNode {
    if (!isLoadedItem(item)) return <PlaceholderTile key={item.id} />;
    return <ItemTile key={item.id} item={item} selection={selection} onOpen={onOpenItem} />;
  }

  function renderRow(row: GridRow): ReactNode {
    if (row.type === "heading") return <DayHeading date={row.date} items={row.items} selection={selection} />;
    if (row.type === "moreUploads") {
      const label = `Show ${formatCount(row.hiddenCount, "more upload")}`;
      return <Button compact variant="plain" label={label} onPress={() => setShowsAllUploads(true)} />;
    }
    return (
      <TileRow columnCount={columnCount} gap={TILE_GAP}>
        {row.type === "uploads"
          ? row.uploads.map((upload) => <UploadTile key={upload.clientId} upload={upload} />)
          : row.items.map(renderTile)}
      </TileRow>
    );
  }

  const emptyState = album.canUpload ? (
    <EmptyState
      icon={ImagePlus}
      title="Add the first photo"
      message="Choose as many as you like. Each one is kept exactly as it was taken."
      action={{ label: "Choose photos", onPress: onAdd }}
    />
  ) : (
    <EmptyState
      icon={Images}
      title="Nothing here yet"
      message={`Photos will appear as ${album.owner.nickname} adds them.`}
    />
  );
  return (
    <PagedList
      query={query}
      rows={rows}
      rowGap={TILE_GAP}
      estimatedItemSize={118}
      extraData={selection}
      getRowKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderRow={renderRow}
      onFirstVisibleItemChanged={({ item: row }) => moveWindow("items" in row ? row.items[0]?.id : undefined)}
      header={<AlbumOverview album={album} />}
      skeleton={
        album.itemCount === 0 ? (
          emptyState
        ) : (
          <GridSkeleton columnCount={columnCount} gap={TILE_GAP} borderRadius={radius.small} />
        )
      }
      empty={emptyState}
    />
  );
}
