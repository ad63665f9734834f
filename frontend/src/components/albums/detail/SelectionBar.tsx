import type { Album, MediaRef } from "@moonthread/core/base";
import Download from "lucide-react-native/icons/download";
import Trash2 from "lucide-react-native/icons/trash-2";
import Wallpaper from "lucide-react-native/icons/wallpaper";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaActionBar } from "@/components/media/MediaActionBar";
import { useAccount } from "@/hooks/useAccount";
import { useSubmission } from "@/hooks/useSubmission";
import { setAlbumCover } from "@/services/albums/albumActions";
import { binItems } from "@/services/albums/binActions";
import { loadItem, type GridItem } from "@/services/albums/itemPages";
import { saveToDevice } from "@/services/media/saveToDevice";
import { showErrorToast, showToastWhilePending } from "@/services/toasts";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  album: Album;
  items: GridItem[];
  onDone(): void;
}

export function SelectionBar({ album, items, onDone }: Props): ReactNode {
  const { colors } = useTheme();
  const account = useAccount();
  const isEmpty = items.length === 0;

  async function loadFiles(): Promise<MediaRef[]> {
    const files: MediaRef[] = [];
    for (const item of items) files.push((await loadItem(account, album.id, item)).media);
    return files;
  }

  async function downloadItems(): Promise<void> {
    void saveToDevice(account, await showToastWhilePending("Getting them ready…", loadFiles()));
    onDone();
  }
  const download = useSubmission(() => downloadItems().catch(showErrorToast));

  async function setCover(): Promise<void> {
    if (items[0]) setAlbumCover(account, album, await loadItem(account, album.id, items[0]));
    onDone();
  }

  function deleteItems(): void {
    binItems(account, album, items);
    onDone();
  }

  const actions = [
    { label: "Download", icon: Download, disabled: isEmpty || download.isPending, onPress: download.submit },
    album.canEdit && {
      label: "Set as cover",
      icon: Wallpaper,
      disabled: items.length !== 1,
      onPress: () => void setCover().catch(showErrorToast),
    },
    album.canUseBin && { label: "Delete", icon: Trash2, destructive: true, disabled: isEmpty, onPress: deleteItems },
  ].filter((action) => action !== false);

  return (
    <View style={[styles.bar, { borderTopColor: colors.border }]}>
      <MediaActionBar actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.sm, borderTopWidth: 1 },
});
