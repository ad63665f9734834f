import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { radius, spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/format";

interface Props {
  count: number;
  label: string;
  onPress?(): void;
}

export function ProfileStatistic({ count, label, onPress }: Props): ReactNode {
  const content = (
    <>
      <Typography variant="serifTitle">{formatNumber(count)}</Typography>
      <Typography variant="caption" color="textSecond">
        {label}
      </Typography>
    </>
  );
  if (!onPress) return <View style={styles.statistic}>{content}</View>;
  return (
    <Touchable
      role="link"
      aria-label={`${formatNumber(count)} ${label}`}
      onPress={() => onPress()}
      style={styles.statistic}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  statistic: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.small,
  },
});
