import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AudienceLabel } from "@/components/audience/AudienceLabel";
import { FramedCard } from "@/components/ui/FramedCard";
import { Typography } from "@/components/ui/Typography";
import { describeOccurrence, splitCountdown } from "@/services/anniversaries/anniversaryText";
import type { LocalAnniversary } from "@/services/anniversaries/localAnniversaries";
import { spacing } from "@/theme/tokens";

export function CountdownCard({ anniversary, eyebrow }: { anniversary: LocalAnniversary; eyebrow: string }): ReactNode {
  const { amount, unit } = splitCountdown(anniversary.daysLeft, " left");
  return (
    <FramedCard>
      <Typography variant="eyebrow" color="textSecond" style={styles.eyebrow}>
        {eyebrow}
      </Typography>
      <Typography variant="display" color={anniversary.daysLeft === 0 ? "accent" : "textMain"}>
        {amount}
        <Typography color="textSecond">{unit && ` ${unit}`}</Typography>
      </Typography>
      <Typography variant="heading">{anniversary.title}</Typography>
      <View style={styles.footer}>
        <Typography color="textSecond" style={styles.date}>
          {describeOccurrence(anniversary, "ddd D MMM")}
        </Typography>
        <AudienceLabel visibility={anniversary.visibility} />
      </View>
    </FramedCard>
  );
}

const styles = StyleSheet.create({
  eyebrow: { marginRight: 56 },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  date: { flexGrow: 1, flexShrink: 1 },
});
