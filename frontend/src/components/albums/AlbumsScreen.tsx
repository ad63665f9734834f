import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAlbums } from "@/hooks/albums/useAlbumQueries";
import { useGridColumns } from "@/hooks/albums/useGridColumns";
import { splitIntoChunks } from "@/services/albums/gridRows";
import { radius, spacing } from "@/theme/tokens";

import { AlbumCard } from "./AlbumCard";
import { GridSkeleton } from "./GridSkeleton";
import { NewAlbumSheet } from "./NewAlbumSheet";
import { StorageMeter } from "./StorageMeter";
import { TileRow } from "./TileRow";
import { UploadStatus } from "./uploads/UploadStatus";

export function AlbumsScreen(): ReactNode {
  const { items: albums, query } = useAlbums();
  const columnCount = useGridColumns(2);
  const rows = useMemo(() => splitIntoChunks(albums, columnCount), [albums, columnCount]);
  const [isCreating, setIsCreating] = useState(false);

  const header = (
    <ScreenHeader title="Albums" leading="none">
      <IconButton icon={Trash2} label="Recently deleted" onPress={() => router.push("/albums/deleted")} />
    </ScreenHeader>
  );
  return (
    <Screen isTab header={header}>
      <PagedList
        query={query}
        rows={rows}
        rowGap={spacing.page}
        estimatedItemSize={210}
        getRowKey={(row) => row.map((album) => album.id).join()}
        renderRow={(row) => (
          <TileRow columnCount={columnCount} gap={spacing.md}>
            {row.map((album) => (
              <AlbumCard key={album.id} album={album} />
            ))}
          </TileRow>
        )}
        header={
          <View style={styles.summary}>
            <StorageMeter onPress={() => router.push("/me/storage")} />
            <UploadStatus />
          </View>
        }
        skeleton={<GridSkeleton columnCount={columnCount} gap={spacing.md} borderRadius={radius.card} />}
        empty={
          <EmptyState
            icon={Images}
            title="A home for your photos"
            message="Albums keep every photo and video encrypted and at full quality."
            action={{ label: "Start an album", onPress: () => setIsCreating(true) }}
          />
        }
      />
      {albums.length > 0 && <FloatingButton label="New album" onPress={() => setIsCreating(true)} />}
      <NewAlbumSheet visible={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.page },
});
