import type { Album, AlbumItem } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAccount } from "@/hooks/useAccount";
import { setAlbumCover } from "@/services/albums/albumActions";
import { formatNumber } from "@/utils/format";

interface Props {
  album: Album;
  items: AlbumItem[];
  onDone(): void;
}

export function SelectionHeader({ album, items, onDone }: Props): ReactNode {
  const account = useAccount();
  const onlyItem = items.length === 1 ? items[0] : undefined;

  function setCover(item: AlbumItem): void {
    setAlbumCover(account, album, item);
    onDone();
  }

  return (
    <ScreenHeader
      title={items.length > 0 ? `${formatNumber(items.length)} selected` : "Select items"}
      leading="close"
      onLeadingPress={onDone}
    >
      {album.canEdit && onlyItem && (
        <Button compact variant="plain" label="Set as cover" onPress={() => setCover(onlyItem)} style={styles.action} />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: "34%" },
});
