import ShieldCheck from "lucide-react-native/icons/shield-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { InlineIcon } from "@/components/ui/InlineIcon";
import { Touchable } from "@/components/ui/motion/Touchable";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Typography } from "@/components/ui/Typography";
import { useMe } from "@/hooks/useMe";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatBytes } from "@/utils/format";

const ALMOST_FULL_FRACTION = 0.9;
/** A few photos in 50 GB would otherwise draw an empty bar. */
const MIN_VISIBLE_FRACTION = 0.02;

/** The signed-in user's storage. Without `onPress` it is a plain card. */
export function StorageMeter({ onPress }: { onPress?(): void }): ReactNode {
  const { colors } = useTheme();
  const { storageUsedBytes, storageQuotaBytes } = useMe();
  const fraction = Math.min(1, storageUsedBytes / storageQuotaBytes);
  const usage = `${formatBytes(storageUsedBytes)} of ${formatBytes(storageQuotaBytes)}`;
  const { Icon, color, note } =
    fraction >= ALMOST_FULL_FRACTION
      ? ({ Icon: TriangleAlert, color: "accent", note: "Almost full" } as const)
      : ({ Icon: ShieldCheck, color: "textSecond", note: "Stored encrypted" } as const);

  const card = (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <Typography variant="bodyStrong">{usage}</Typography>
        <View style={styles.note}>
          <InlineIcon icon={Icon} size={14} color={colors[color]} />
          <Typography variant="caption" color={color}>
            {note}
          </Typography>
        </View>
      </View>
      <ProgressBar label="Storage used" fraction={fraction > 0 ? Math.max(fraction, MIN_VISIBLE_FRACTION) : 0} />
    </Card>
  );
  if (!onPress) return card;
  return (
    <Touchable aria-label={`Storage: ${usage}. ${note}`} onPress={() => onPress()} style={styles.target}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.card },
  card: { padding: spacing.lg },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  note: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
