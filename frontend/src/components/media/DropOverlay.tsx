import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Typography } from "@/components/ui/Typography";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Covers a screen while a file is dragged over it. */
export function DropOverlay({ visible }: { visible: boolean }): ReactNode {
  const { colors } = useTheme();
  if (!visible) return null;
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.target, { backgroundColor: colors.card, borderColor: colors.thread }]}
    >
      <ImagePlus size={40} strokeWidth={1.5} color={colors.accent} />
      <Typography variant="heading" centered>
        Drop to add
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    margin: spacing.md,
    gap: spacing.md,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderStyle: "dashed",
    borderRadius: radius.sheet,
    opacity: 0.96,
    pointerEvents: "none",
  },
});
