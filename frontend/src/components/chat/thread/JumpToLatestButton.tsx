import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CountBadge } from "@/components/ui/CountBadge";
import { IconButton } from "@/components/ui/IconButton";
import { Entrance } from "@/components/ui/motion/Entrance";
import { layout, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Floats above the top edge of its parent, which is the bar below the thread. */
export function JumpToLatestButton({ unreadCount = 0, onPress }: { unreadCount?: number; onPress(): void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Entrance style={styles.position}>
      <IconButton
        icon={ChevronDown}
        label={unreadCount > 0 ? `Jump to latest, ${unreadCount} new` : "Jump to latest"}
        color="textMain"
        onPress={onPress}
        style={{ backgroundColor: colors.selection, boxShadow: colors.floatingShadow }}
      />
      <CountBadge count={unreadCount} style={styles.badge} />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  position: { position: "absolute", top: -(layout.minTargetSize + spacing.md), right: spacing.md },
  badge: { position: "absolute", top: -9, alignSelf: "center", pointerEvents: "none" },
});
