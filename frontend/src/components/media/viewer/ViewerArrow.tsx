import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { spacing } from "@/theme/tokens";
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
      style={[styles[direction], { backgroundColor: colors.scrim }]}
    />
  );
}

const styles = StyleSheet.create({
  previous: { position: "absolute", left: spacing.sm },
  next: { position: "absolute", right: spacing.sm },
});
