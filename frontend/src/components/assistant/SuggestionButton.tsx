import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  text: string;
  icon: LucideIcon;
  accessibilityLabel?: string;
  onPress(): void;
}

export function SuggestionButton({ text, icon: Icon, accessibilityLabel = text, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.input }]}
    >
      <Typography variant="small" style={styles.text}>
        {text}
      </Typography>
      <Icon size={16} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: layout.minTargetSize,
    padding: spacing.md,
    borderRadius: radius.medium,
  },
  text: { flex: 1 },
});
