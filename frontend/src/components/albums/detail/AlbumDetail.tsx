import type { Album } from "@moonthread/core/base";
import { useLocalSearchParams } from "expo-router";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState, type ReactNode } from "react";

import { DropOverlay } from "@/components/media/DropOverlay";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAlbumItems } from "@/hooks/albums/useAlbumQueries";
import { useItemSelection } from "@/hooks/albums/useItemSelection";
import { useDroppedMedia } from "@/hooks/media/useDroppedMedia";
import { useRecoveredMedia } from "@/hooks/media/useRecoveredMedia";
import { useAccount } from "@/hooks/useAccount";
import { ALBUM_PICK_REQUEST, uploadPickedFiles } from "@/services/albums/uploads";
import type { LocalFile } from "@/services/media/LocalFile";
import { pickMedia } from "@/services/media/pickMedia";
import { formatNumber } from "@/utils/format";

import { AlbumHeader } from "./AlbumHeader";
import { AlbumViewer } from "./AlbumViewer";
import { ItemGrid } from "./ItemGrid";
import { SelectionBar } from "./SelectionBar";

export function AlbumDetail({ album }: { album: Album }): ReactNode {
  const account = useAccount();
  const selection = useItemSelection();
  const [openItemId, setOpenItemId] = useState(useLocalSearchParams<{ itemId?: string }>().itemId);
  const pagedItems = useAlbumItems(album.id, openItemId);
  const { selectedIds, endSelection } = selection;
  const selectedItems = selectedIds && pagedItems.items.filter((item) => selectedIds.has(item.id));

  const importRequest = { ...ALBUM_PICK_REQUEST, targetId: album.id };
  const uploadFiles = (files: LocalFile[]): void => uploadPickedFiles(account, album, files);
  const isDragging = useDroppedMedia({ ...importRequest, enabled: album.canUpload }, uploadFiles);
  useRecoveredMedia(importRequest, uploadFiles);

  function pickFiles(): void {
    void pickMedia(account, { ...importRequest, source: "library", onFileReady: (file) => uploadFiles([file]) });
  }

  const header = selectedItems ? (
    <ScreenHeader
      title={selectedItems.length > 0 ? `${formatNumber(selectedItems.length)} selected` : "Select items"}
      subtitle={album.name}
      leading="close"
      onLeadingPress={endSelection}
    />
  ) : (
    <AlbumHeader album={album} onSelect={pagedItems.items.length > 0 ? () => selection.toggleItems([]) : undefined} />
  );
  return (
    <Screen header={header}>
      <ItemGrid
        album={album}
        pagedItems={pagedItems}
        selection={selection}
        onOpenItem={setOpenItemId}
        onAdd={pickFiles}
      />
      {selectedItems && <SelectionBar album={album} items={selectedItems} onDone={endSelection} />}
      {!selectedItems && album.canUpload && (
        <FloatingButton icon={ImagePlus} label="Upload photos and videos" onPress={pickFiles} />
      )}
      <AlbumViewer album={album} pagedItems={pagedItems} itemId={openItemId} onChangeItem={setOpenItemId} />
      <DropOverlay visible={isDragging} />
    </Screen>
  );
}
