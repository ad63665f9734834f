import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { layout, radius, spacing } from "@/theme/tokens";
import { useScaledLength } from "@/theme/useScaledLength";
import { useTheme } from "@/theme/useTheme";

const CELL_MARGIN = 3;
const MIN_COLUMN_WIDTH = 52;

export interface GridOption {
  label: string;
  accessibilityLabel: string;
  caption?: string;
  icon?: ReactNode;
  isSelected: boolean;
  onSelect(): void;
}

export function OptionGrid({
  label,
  columnCount,
  options,
}: {
  label: string;
  columnCount: number;
  options: GridOption[];
}): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.accentWash, borderColor: colors.thread };
  const unselectedStyle = { backgroundColor: colors.card, borderColor: colors.border };
  // With large text, fewer than `columnCount` columns fit.
  const columnStyle: ViewStyle = {
    flexGrow: 1,
    flexBasis: `${100 / columnCount}%`,
    minWidth: useScaledLength(MIN_COLUMN_WIDTH),
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <View key={option.label} style={columnStyle}>
          <Touchable
            role="radio"
            aria-checked={option.isSelected}
            aria-label={option.accessibilityLabel}
            accessibilityHint={option.caption}
            onPress={option.onSelect}
            style={[styles.cell, option.isSelected ? selectedStyle : unselectedStyle]}
          >
            {option.icon}
            <Typography variant="bodyStrong" centered>
              {option.label}
            </Typography>
            {option.caption ? (
              <Typography variant="caption" color="textSecond" centered>
                {option.caption}
              </Typography>
            ) : null}
          </Touchable>
        </View>
      ))}
      {/* Empty columns keep the cells of an incomplete last row as wide as the others. */}
      {Array.from({ length: columnCount - 1 }, (_item, index) => (
        <View key={index} style={columnStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_MARGIN },
  cell: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: layout.minTargetSize + spacing.sm,
    margin: CELL_MARGIN,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.medium,
    borderWidth: 1,
  },
});
