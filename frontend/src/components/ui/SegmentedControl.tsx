import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { Touchable } from "./motion/Touchable";
import { Typography } from "./Typography";

const MIN_TRACK_WIDTH = 200;

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const { colors } = useTheme();
  // Makes the segments equally wide, unless large text needs more room for one of them.
  const minWidth = MIN_TRACK_WIDTH / options.length;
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
                { minWidth },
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
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
});
