import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { AccentFill } from "./AccentFill";
import { InlineIcon } from "./InlineIcon";
import { Touchable } from "./motion/Touchable";
import { Typography } from "./Typography";

interface Props {
  label: string;
  onPress(): void;
  /** When defined, the chip is a radio button: put it in a view with the role "radiogroup". */
  selected?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, icon: Icon, disabled }: Props): ReactNode {
  const { colors } = useTheme();
  const Surface = selected ? AccentFill : View;
  const color = selected ? "onButton" : "textSecond";
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Surface
        style={[
          styles.pill,
          !selected && { backgroundColor: colors.card, boxShadow: `inset 0 0 0 1px ${colors.border}` },
        ]}
      >
        {Icon && <InlineIcon icon={Icon} size={15} color={colors[color]} />}
        <Typography variant="smallStrong" color={color} style={styles.label}>
          {label}
        </Typography>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: layout.minTargetSize,
    maxWidth: "100%",
    paddingVertical: spacing.xs,
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: layout.minTargetSize,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
