import { RETENTION_DAYS, type Album } from "@moonthread/core/base";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaViewer } from "@/components/media/MediaViewer";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Typography } from "@/components/ui/Typography";
import { useAlbumBin } from "@/hooks/albums/useAlbumQueries";
import { useGridColumns } from "@/hooks/albums/useGridColumns";
import { useAccount } from "@/hooks/useAccount";
import { emptyBin, restoreAllItems } from "@/services/albums/binActions";
import { splitIntoChunks } from "@/services/albums/gridRows";
import { showErrorToast } from "@/services/toasts";
import { radius, spacing } from "@/theme/tokens";
import { navigateBack } from "@/utils/navigation";

import { GridSkeleton } from "../GridSkeleton";
import { TileRow } from "../TileRow";
import { BinnedItemCard } from "./BinnedItemCard";

export function BinGrid({ album }: { album: Album }): ReactNode {
  const account = useAccount();
  const { items, query } = useAlbumBin(album.id);
  const columnCount = useGridColumns(2);
  const rows = useMemo(() => splitIntoChunks(items, columnCount), [items, columnCount]);
  const [openItemId, setOpenItemId] = useState<string>();
  const openItem = items.find((item) => item.id === openItemId);
  const canEmpty = query.hasNextPage || items.some((item) => item.canDeleteForever);

  const listHeader = (
    <View style={styles.listHeader}>
      <Typography variant="small" color="textSecond">
        Items are erased after {RETENTION_DAYS} days. Until then they still take up storage.
      </Typography>
      <View style={styles.actions}>
        <Chip
          icon={ArchiveRestore}
          label="Restore all"
          onPress={() => void restoreAllItems(account, album).catch(showErrorToast)}
        />
        {canEmpty && (
          <Chip icon={Trash2} label="Empty bin" onPress={() => void emptyBin(account, album).catch(showErrorToast)} />
        )}
      </View>
    </View>
  );
  return (
    <Screen header={<ScreenHeader title="Recycle bin" subtitle={album.name} />}>
      <PagedList
        query={query}
        rows={rows}
        estimatedItemSize={226}
        getRowKey={(row) => row.map((item) => item.id).join()}
        renderRow={(row) => (
          <TileRow columnCount={columnCount} gap={spacing.md}>
            {row.map((item) => (
              <BinnedItemCard key={item.id} album={album} item={item} onOpen={() => setOpenItemId(item.id)} />
            ))}
          </TileRow>
        )}
        header={items.length > 0 ? listHeader : undefined}
        skeleton={<GridSkeleton columnCount={columnCount} gap={spacing.md} borderRadius={radius.card} />}
        empty={
          <EmptyState
            icon={Trash2}
            title="The bin is empty"
            message={`Anything deleted from this album waits here for ${RETENTION_DAYS} days, in case you change your mind.`}
            action={{ label: "Back to the album", onPress: () => navigateBack(`/albums/${album.id}`) }}
          />
        }
      />
      <MediaViewer
        items={openItem ? [openItem.media] : []}
        index={openItem ? 0 : null}
        onClose={() => setOpenItemId(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm, marginBottom: spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
