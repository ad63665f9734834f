import type { AlbumItem } from "@moonthread/core/base";
import Check from "lucide-react-native/icons/check";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { Touchable } from "@/components/ui/motion/Touchable";
import type { ItemSelection } from "@/hooks/albums/useItemSelection";
import { describeItem } from "@/services/albums/albumLabels";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { playTapHaptic } from "@/utils/haptics";

interface Props {
  item: AlbumItem;
  selection: ItemSelection;
  onOpen(itemId: string): void;
}

export const ItemTile = memo(function ItemTile({
  item,
  selection: { selectedIds, toggleItems },
  onOpen,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isSelected = selectedIds?.has(item.id);

  function toggleItem(): void {
    playTapHaptic();
    toggleItems([item]);
  }

  return (
    <Touchable
      role={selectedIds ? "checkbox" : "button"}
      aria-checked={isSelected}
      aria-label={describeItem(item)}
      onPress={() => (selectedIds ? toggleItem() : onOpen(item.id))}
      onLongPress={toggleItem}
      style={[styles.tile, isSelected && { padding: spacing.sm, backgroundColor: colors.accentWash }]}
    >
      <MediaTile compact media={item.media} style={styles.media} />
      {selectedIds && (
        <View
          style={[
            styles.checkbox,
            { borderColor: colors.onButton, backgroundColor: isSelected ? colors.button[0] : colors.scrim },
          ]}
        >
          {isSelected && <Check size={14} strokeWidth={3} color={colors.onButton} />}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: radius.small },
  media: { flex: 1, borderRadius: radius.small },
  checkbox: {
    position: "absolute",
    top: 6,
    left: 6,
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
