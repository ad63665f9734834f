import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AudienceLabel } from "@/components/audience/AudienceLabel";
import { Card } from "@/components/ui/Card";
import { Typography } from "@/components/ui/Typography";
import { describeOccurrence, splitCountdown } from "@/services/anniversaries/anniversaryText";
import type { LocalAnniversary } from "@/services/anniversaries/localAnniversaries";
import { spacing, typography } from "@/theme/tokens";
import { useScaledLength } from "@/theme/useScaledLength";

import { CALENDAR_ICONS, DateCaption } from "./DateCaption";

const COUNTDOWN_WIDTH = 58;

export function AnniversaryRow({ anniversary }: { anniversary: LocalAnniversary }): ReactNode {
  const { title, calendar, visibility, daysLeft } = anniversary;
  const { amount, unit } = splitCountdown(daysLeft);
  const countdownWidth = useScaledLength(COUNTDOWN_WIDTH, typography.serifTitle.maxScale);
  return (
    <Card style={styles.card}>
      <View style={[styles.countdown, { minWidth: countdownWidth }]}>
        {daysLeft === 0 ? (
          <Typography variant="bodyStrong" color="accent">
            {amount}
          </Typography>
        ) : (
          <>
            <Typography variant="serifTitle" color={daysLeft < 0 ? "textSecond" : "textMain"}>
              {amount}
            </Typography>
            <Typography variant="caption" color="textSecond">
              {unit}
            </Typography>
          </>
        )}
      </View>
      <View style={styles.details}>
        <View style={styles.texts}>
          <Typography variant="bodyStrong">{title}</Typography>
          <DateCaption icon={CALENDAR_ICONS[calendar]} text={describeOccurrence(anniversary)} />
        </View>
        <AudienceLabel visibility={visibility} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", minHeight: 80, padding: spacing.md },
  countdown: { alignItems: "center" },
  details: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 2 },
});
