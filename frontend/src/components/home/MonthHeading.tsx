import { formatDate, type CalendarDate } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Typography } from "@/components/ui/Typography";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function MonthHeading({ date, isFirst }: { date: CalendarDate; isFirst: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, !isFirst && styles.spaced]}>
      <View style={[styles.knot, { borderColor: colors.thread }]} />
      <Typography role="heading" aria-level={3} variant="smallStrong">
        {formatDate(date, "MMMM YYYY")}
      </Typography>
      <View style={[styles.line, { backgroundColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginBottom: spacing.md },
  spaced: { marginTop: spacing.md },
  knot: { width: 10, height: 10, borderRadius: 5, borderWidth: 2 },
  line: { flex: 1, height: 1 },
});
