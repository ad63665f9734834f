import { countDaysBetween, formatDate, type DateRule } from "@moonthread/core/base";
import { calendarSystems } from "@moonthread/core/lunar";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Typography } from "@/components/ui/Typography";
import { useToday } from "@/hooks/useToday";
import { listRuleOccurrences } from "@/services/anniversaries/anniversaryEditing";
import { formatDaysRemaining } from "@/services/anniversaries/anniversaryText";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { MoonPhase } from "./MoonPhase";

const LATER_YEAR_COUNT = 3;

/** What happens in the years that lack this date. */
function listFallbackNotes({ calendar, month, day, isLeapMonth }: DateRule): (string | false)[] {
  return [
    isLeapMonth && `Years without this leap month use month ${month}.`,
    calendar === "lunar" && day === 30 && "When the month is short, it falls on day 29.",
    calendar === "solar" && month === 2 && day === 29 && "Outside leap years, it falls on 28 February.",
  ];
}

/** The solar dates of the rule that is being entered. */
export function DatePreview({ rule }: { rule: DateRule }): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const isLunar = rule.calendar === "lunar";
  const originalDate = calendarSystems[rule.calendar].convertToSolar(rule);
  const [nextDate = originalDate, ...laterDates] = listRuleOccurrences(rule, today);
  const laterDatesText = laterDates
    .slice(0, LATER_YEAR_COUNT)
    .map((date) => formatDate(date))
    .join(", ");
  const notes = [
    isLunar && originalDate !== nextDate && `It first fell on ${formatDate(originalDate)}.`,
    isLunar && rule.repeatYearly && `Later years: ${laterDatesText}.`,
    ...(rule.repeatYearly ? listFallbackNotes(rule) : []),
  ].filter(Boolean);
  return (
    <Card aria-live="polite" style={styles.card}>
      <View style={styles.summary}>
        {isLunar ? <MoonPhase day={rule.day} size={32} /> : <Sun size={32} strokeWidth={1.6} color={colors.moon} />}
        <View style={styles.texts}>
          <Typography variant="bodyStrong">{formatDate(nextDate, "dddd D MMMM YYYY")}</Typography>
          <Typography variant="small" color="accent">
            {formatDaysRemaining(countDaysBetween(today, nextDate))}
          </Typography>
        </View>
      </View>
      {notes.length > 0 && (
        <Typography variant="caption" color="textSecond">
          {notes.join("\n")}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
