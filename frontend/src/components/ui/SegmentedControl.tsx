import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { Touchable } from "./motion/Touchable";
import { Typography } from "./Typography";

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.input, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.selection, boxShadow: colors.cardShadow },
              ]}
            >
              <Typography variant="smallStrong" color={isSelected ? "textMain" : "textSecond"} centered>
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.pill, borderWidth: 1 },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: layout.minTargetSize,
    padding: 3,
    borderRadius: radius.pill,
  },
  // The minimum width makes segments equal, unless large text needs more for one of them.
  segment: {
    flexGrow: 1,
    minWidth: 100,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
});
