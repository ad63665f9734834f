import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Entrance } from "@/components/ui/motion/Entrance";
import { layout, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Floats above the top edge of its parent, which is the bar below the thread. */
export function JumpToLatestButton({ unreadCount, onPress }: { unreadCount?: number; onPress(): void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Entrance style={styles.position}>
      <IconButton
        icon={ChevronDown}
        label="Jump to latest"
        color="textMain"
        badgeCount={unreadCount}
        onPress={onPress}
        style={{ backgroundColor: colors.selection, boxShadow: colors.floatingShadow }}
      />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  position: { position: "absolute", top: -(layout.minTargetSize + spacing.md), right: spacing.md },
});
