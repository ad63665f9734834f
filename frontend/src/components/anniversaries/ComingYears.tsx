import { formatDate } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListGroup } from "@/components/ui/ListGroup";
import { Typography } from "@/components/ui/Typography";
import { countYears } from "@/services/anniversaries/anniversaryText";
import type { LocalAnniversary } from "@/services/anniversaries/localAnniversaries";
import { spacing } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

const ROW_COUNT = 4;

export function ComingYears({ anniversary }: { anniversary: LocalAnniversary }): ReactNode {
  const dates = anniversary.occurrences.filter((date) => date >= anniversary.nextOccurrence).slice(0, ROW_COUNT);
  return (
    <ListGroup title="Coming years">
      {dates.map((date) => {
        const yearCount = countYears(anniversary, date);
        return (
          <View key={date} style={styles.row}>
            <Typography style={styles.date}>{formatDate(date, "dddd D MMM YYYY")}</Typography>
            <Typography variant="small" color="textSecond">
              {yearCount > 0 ? formatCount(yearCount, "year") : "The first"}
            </Typography>
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  date: { flexGrow: 1, flexShrink: 1 },
});
