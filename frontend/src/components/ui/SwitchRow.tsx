import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { ListRow, type ListRowProps } from "./ListRow";
import { Touchable } from "./motion/Touchable";
import { useSpringValue } from "./motion/useSpringValue";

const THUMB_TRAVEL = 20;

interface Props extends Pick<ListRowProps, "title" | "detail" | "icon" | "disabled"> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A row that is one switch: the whole row is the press target. */
export function SwitchRow({ value, onChange, disabled, ...rowProps }: Props): ReactNode {
  const { colors } = useTheme();
  const translateX = useSpringValue(value ? THUMB_TRAVEL : 0);
  const track = (
    <View style={[styles.track, { backgroundColor: value ? colors.button[0] : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onButton, transform: [{ translateX }] }]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.detail}
      aria-checked={value}
      feedback="fade"
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 30 + THUMB_TRAVEL, height: 30, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
});
