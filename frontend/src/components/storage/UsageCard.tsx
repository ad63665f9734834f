import type { StorageCategory, StorageUsage } from "@moonthread/core/base";
import { STORAGE_CATEGORIES } from "@moonthread/core/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FramedCard } from "@/components/ui/FramedCard";
import { Typography } from "@/components/ui/Typography";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatBytes } from "@/utils/format";

export function UsageCard({ usage }: { usage: StorageUsage }): ReactNode {
  const { colors } = useTheme();
  const { usedBytes, quotaBytes, bytesByCategory } = usage;
  const usedPercentage = Math.floor((100 * usedBytes) / quotaBytes);
  const legend: Record<StorageCategory, { label: string; color?: string }> = {
    albums: { label: "Albums", color: colors.thread },
    memories: { label: "Memories", color: colors.moon },
    chat: { label: "Chat", color: colors.partner },
    bin: { label: "Recycle bins", color: colors.outline },
    other: { label: "Other", color: colors.people[1] },
  };
  const segments = STORAGE_CATEGORIES.filter((category) => category !== "other" || bytesByCategory.other > 0).map(
    (category) => ({ ...legend[category], sizeBytes: bytesByCategory[category] }),
  );

  return (
    <FramedCard style={styles.card}>
      <View style={styles.summary}>
        <Typography variant="eyebrow" color="textSecond">
          Used
        </Typography>
        <Typography variant="serifTitle">{formatBytes(usedBytes)}</Typography>
        <Typography color="textSecond">{`of ${formatBytes(quotaBytes)} · ${usedPercentage || "under 1"}% full`}</Typography>
      </View>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
        {segments.map(
          ({ label, color, sizeBytes }) =>
            sizeBytes > 0 && (
              <View
                key={label}
                style={[styles.segment, { flexGrow: (100 * sizeBytes) / quotaBytes, backgroundColor: color }]}
              />
            ),
        )}
        <View style={{ flexGrow: Math.max(0, 100 - usedPercentage) }} />
      </View>
      {segments.map(({ label, color, sizeBytes }) => (
        <View key={label} accessible style={styles.legendRow}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Typography style={styles.label}>{label}</Typography>
          <Typography variant="bodyStrong">{formatBytes(sizeBytes)}</Typography>
        </View>
      ))}
    </FramedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.xs },
  bar: {
    flexDirection: "row",
    gap: 2,
    height: 14,
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
    overflow: "hidden",
  },
  segment: { minWidth: 6 },
  legendRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  label: { flex: 1 },
});
