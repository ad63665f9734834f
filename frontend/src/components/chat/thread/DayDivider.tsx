import type { CalendarDate } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Typography } from "@/components/ui/Typography";
import { useToday } from "@/hooks/useToday";
import { formatDayLabel } from "@/services/chat/chatFormat";
import { spacing } from "@/theme/tokens";

export function DayDivider({ date }: { date: CalendarDate }): ReactNode {
  const today = useToday();
  return (
    <Typography role="heading" aria-level={2} variant="eyebrow" color="textSecond" centered style={styles.divider}>
      {formatDayLabel(date, today)}
    </Typography>
  );
}

const styles = StyleSheet.create({
  divider: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
