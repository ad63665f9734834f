import type { Album } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAccount } from "@/hooks/useAccount";
import { setAlbumCover } from "@/services/albums/albumActions";
import { loadItem, type GridItem } from "@/services/albums/itemPages";
import { showErrorToast } from "@/services/toasts";
import { formatNumber } from "@/utils/format";

interface Props {
  album: Album;
  items: GridItem[];
  onDone(): void;
}

export function SelectionHeader({ album, items, onDone }: Props): ReactNode {
  const account = useAccount();
  const onlyItem = items.length === 1 ? items[0] : undefined;

  async function setCover(item: GridItem): Promise<void> {
    setAlbumCover(account, album, await loadItem(account, album.id, item));
    onDone();
  }

  return (
    <ScreenHeader
      title={items.length > 0 ? `${formatNumber(items.length)} selected` : "Select items"}
      leading="close"
      onLeadingPress={onDone}
    >
      {album.canEdit && onlyItem && (
        <Button
          compact
          variant="plain"
          label="Set as cover"
          onPress={() => void setCover(onlyItem).catch(showErrorToast)}
          style={styles.action}
        />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: "34%" },
});
