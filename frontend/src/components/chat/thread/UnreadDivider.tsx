import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Typography } from "@/components/ui/Typography";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function UnreadDivider(): ReactNode {
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors.thread }]} />;
  return (
    <View style={styles.divider}>
      {line}
      <Typography role="heading" aria-level={2} variant="eyebrow" color="accent">
        New messages
      </Typography>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  line: { flex: 1, height: 1, opacity: 0.5 },
});
