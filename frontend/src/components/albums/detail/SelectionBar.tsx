import type { Album, MediaRef } from "@moonthread/core/base";
import Download from "lucide-react-native/icons/download";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useAccount } from "@/hooks/useAccount";
import { useSubmission } from "@/hooks/useSubmission";
import { binItems } from "@/services/albums/binActions";
import { loadItem, type GridItem } from "@/services/albums/itemPages";
import { saveToDevice } from "@/services/media/saveToDevice";
import { showErrorToast } from "@/services/toasts";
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
  const buttonProps = { compact: true, disabled: items.length === 0, style: styles.action };

  async function downloadItems(): Promise<void> {
    const files: MediaRef[] = [];
    for (const item of items) files.push((await loadItem(account, album.id, item)).media);
    void saveToDevice(account, files);
    onDone();
  }
  const download = useSubmission(() => downloadItems().catch(showErrorToast));

  function deleteItems(): void {
    binItems(account, album, items);
    onDone();
  }

  return (
    <View style={[styles.bar, { borderTopColor: colors.border }]}>
      <Button
        {...buttonProps}
        variant="outlined"
        icon={Download}
        label="Download"
        loading={download.isPending}
        onPress={download.submit}
      />
      {album.canUseBin && <Button {...buttonProps} icon={Trash2} label="Delete" onPress={deleteItems} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  action: { flexGrow: 1 },
});
