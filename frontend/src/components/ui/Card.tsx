import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.border, boxShadow: colors.cardShadow };
  return <View {...props} style={[styles.card, colorStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.page, gap: spacing.md, borderRadius: radius.card, borderWidth: 1 },
});
