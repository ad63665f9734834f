import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** A heart on its way along the thread to the next milestone. Decorative; `progress` is between 0 and 1. */
export function MilestoneThread({ progress }: { progress: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.line, { flexGrow: progress, backgroundColor: colors.thread }]} />
      <Heart size={14} color={colors.thread} fill={colors.thread} />
      <View style={[styles.line, { flexGrow: 1 - progress, backgroundColor: colors.border }]} />
      <View style={[styles.goal, { backgroundColor: colors.moon }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", alignItems: "center", gap: 3, marginBottom: spacing.sm },
  line: { height: 2, borderRadius: radius.pill },
  goal: { width: 7, height: 7, borderRadius: radius.pill },
});
