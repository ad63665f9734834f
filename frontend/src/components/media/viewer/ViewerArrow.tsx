import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { layout, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const ARROWS = {
  previous: { icon: ChevronLeft, label: "Previous" },
  next: { icon: ChevronRight, label: "Next" },
};

/** Does for a mouse or a keyboard what a swipe does. */
export function ViewerArrow({ direction, onPress }: { direction: keyof typeof ARROWS; onPress(): void }): ReactNode {
  const { colors } = useTheme();
  return (
    <IconButton
      {...ARROWS[direction]}
      color="onButton"
      onPress={onPress}
      style={[
        styles.arrow,
        styles[direction],
        { backgroundColor: colors.scrim, boxShadow: `inset 0 0 0 1px ${colors.fieldBorder}` },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Centred on the window, so that a caption does not move the button from under the pointer.
  arrow: { position: "absolute", top: "50%", marginTop: -layout.minTargetSize / 2 },
  previous: { left: spacing.sm },
  next: { right: spacing.sm },
});
