import { formatDate } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AUDIENCES } from "@/components/audience/audiences";
import { Card } from "@/components/ui/Card";
import { Typography } from "@/components/ui/Typography";
import { splitCountdown } from "@/services/anniversaries/anniversaryText";
import type { LocalAnniversary } from "@/services/anniversaries/localAnniversaries";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { AnniversaryLink } from "./AnniversaryLink";
import { CALENDAR_ICONS, DateCaption } from "./DateCaption";

export function UpcomingTile({ anniversary }: { anniversary: LocalAnniversary }): ReactNode {
  const { colors } = useTheme();
  const { amount, unit } = splitCountdown(anniversary.daysLeft);
  const isToday = anniversary.daysLeft === 0;
  const icon = anniversary.visibility === "private" ? AUDIENCES.private.icon : CALENDAR_ICONS[anniversary.calendar];
  return (
    <AnniversaryLink anniversary={anniversary} style={styles.target}>
      <Card style={[styles.card, isToday && { borderColor: colors.thread }]}>
        <View style={styles.countdown}>
          <Typography variant="serifTitle" color={isToday ? "accent" : "textMain"}>
            {amount}
          </Typography>
          <Typography variant="caption" color="textSecond">
            {unit}
          </Typography>
        </View>
        <Typography variant="smallStrong" numberOfLines={2} style={styles.title}>
          {anniversary.title}
        </Typography>
        <DateCaption icon={icon} text={formatDate(anniversary.nextOccurrence, "D MMM")} />
      </Card>
    </AnniversaryLink>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minWidth: 92, maxWidth: 220 },
  card: { flexGrow: 1, padding: spacing.md, gap: spacing.xs, boxShadow: "none" },
  countdown: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
  title: { flexGrow: 1 },
});
