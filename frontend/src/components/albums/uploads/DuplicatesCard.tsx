import type { AddedAlbumItem } from "@moonthread/core/base";
import CopyCheck from "lucide-react-native/icons/copy-check";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { IconButton } from "@/components/ui/IconButton";
import { useAccount } from "@/hooks/useAccount";
import { removeUploadResults } from "@/services/albums/uploadResults";
import { radius, spacing } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

import { StatusCard } from "./StatusCard";

const PREVIEW_COUNT = 5;

export function DuplicatesCard({ items }: { items: AddedAlbumItem[] }): ReactNode {
  const account = useAccount();
  return (
    <StatusCard
      icon={CopyCheck}
      title={`${formatCount(items.length, "file was", "files were")} already in the album`}
      detail="Nothing is stored twice."
      trailing={
        <IconButton
          icon={X}
          label="Dismiss"
          onPress={() => removeUploadResults(account, (item) => items.includes(item))}
        />
      }
    >
      <View style={styles.previews}>
        {items.slice(0, PREVIEW_COUNT).map((item, index) => (
          <MediaTile key={index} compact media={item.media} showsVideoBadge={false} style={styles.preview} />
        ))}
      </View>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: "row", gap: spacing.xs },
  preview: { width: 44, height: 44, borderRadius: radius.small },
});
