import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Typography } from "@/components/ui/Typography";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  text: string;
  icon?: LucideIcon;
  edge: "top" | "bottom";
}

/** A short figure in a picture's leading corner. */
export function MediaBadge({ text, icon: Icon, edge }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, styles[edge], { backgroundColor: colors.scrim }]}>
      {Icon && <Icon size={10} color={colors.onButton} fill={colors.onButton} />}
      <Typography variant="timer" color="onButton" maxFontSizeMultiplier={1.3}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    left: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    pointerEvents: "none",
  },
  top: { top: 6 },
  bottom: { bottom: 6 },
});
