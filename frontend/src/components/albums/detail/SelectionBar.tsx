import type { Album, AlbumItem } from "@moonthread/core/base";
import Download from "lucide-react-native/icons/download";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useAccount } from "@/hooks/useAccount";
import { binItems } from "@/services/albums/binActions";
import { saveToDevice } from "@/services/media/saveToDevice";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  album: Album;
  items: AlbumItem[];
  onDone(): void;
}

export function SelectionBar({ album, items, onDone }: Props): ReactNode {
  const { colors } = useTheme();
  const account = useAccount();
  const buttonProps = { compact: true, disabled: items.length === 0, style: styles.action };

  function downloadItems(): void {
    const files = items.map((item) => item.media);
    void saveToDevice(account, files);
    onDone();
  }

  function deleteItems(): void {
    binItems(account, album, items);
    onDone();
  }

  return (
    <View style={[styles.bar, { borderTopColor: colors.border }]}>
      <Button {...buttonProps} variant="outlined" icon={Download} label="Download" onPress={downloadItems} />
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
