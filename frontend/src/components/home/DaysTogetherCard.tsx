import { countDaysTogether, formatDate, type Couple } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FramedCard } from "@/components/ui/FramedCard";
import { Typography } from "@/components/ui/Typography";
import { useToday } from "@/hooks/useToday";
import { getNextMilestone } from "@/services/memories/milestones";
import { spacing } from "@/theme/tokens";
import { formatCount, formatNumber } from "@/utils/format";

import { MilestoneThread } from "./MilestoneThread";

export function DaysTogetherCard({ couple }: { couple: Couple }): ReactNode {
  const today = useToday(couple.timeZone);
  const { name, daysLeft, progress } = getNextMilestone(couple.startDate, today);
  return (
    <FramedCard>
      <Typography role="heading" aria-level={1} variant="eyebrow" color="textSecond" style={styles.eyebrow}>
        Days together
      </Typography>
      <Typography testID="days-together" variant="display">
        {formatNumber(countDaysTogether(couple.startDate, today))}
      </Typography>
      <MilestoneThread progress={progress} />
      <View style={styles.captions}>
        <Typography variant="small" color="textSecond">
          Since {formatDate(couple.startDate)}
        </Typography>
        <Typography variant="smallStrong" color={daysLeft === 0 ? "accent" : "textMain"}>
          {daysLeft === 0 ? `It's ${name} today` : `${formatCount(daysLeft, "day")} to ${name}`}
        </Typography>
      </View>
    </FramedCard>
  );
}

const styles = StyleSheet.create({
  // Clears the moon in the card's corner.
  eyebrow: { marginRight: 56 },
  captions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.md },
});
