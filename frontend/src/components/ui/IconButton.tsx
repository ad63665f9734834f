import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { layout, radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { AccentFill } from "./AccentFill";
import { CountBadge } from "./CountBadge";
import { Touchable } from "./motion/Touchable";
import type { TextColor } from "./Typography";

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: TextColor;
  /** A white icon on the red gradient. */
  filled?: boolean;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  color = "textSecond",
  filled,
  badgeCount = 0,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const icon = <Icon size={22} color={filled ? colors.onButton : colors[color]} />;
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={[styles.circle, props.style]}
    >
      {filled ? <AccentFill style={styles.circle}>{icon}</AccentFill> : icon}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: layout.minTargetSize,
    height: layout.minTargetSize,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: 3, right: 1 },
});
