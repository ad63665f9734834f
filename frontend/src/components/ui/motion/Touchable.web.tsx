import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { reducedMotion } from "./animation";
import { DISABLED_OPACITY, PRESSED_VALUES, type TouchableProps } from "./touchableFeedback";

/** A CSS transition shows the press, so that a control runs no animation code when it mounts. */
export function Touchable({ style, feedback = "shrink", ...props }: TouchableProps): ReactNode {
  const { opacity, scale } = PRESSED_VALUES[feedback];
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        !reducedMotion.getValue() && styles.transition,
        pressed && { opacity, transform: [{ scale }] },
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  transition: {
    transitionProperty: "opacity, transform",
    transitionDuration: "140ms",
    transitionTimingFunction: "ease-out",
  },
  disabled: { opacity: DISABLED_OPACITY },
});
