import type { LucideIcon } from "lucide-react-native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { AccentFill } from "./AccentFill";
import { Touchable } from "./motion/Touchable";

interface Props {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
}

/** A screen's main action. Render it as the last child of `Screen`. */
export function FloatingButton({ label, onPress, icon: Icon = Plus }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { boxShadow: colors.floatingShadow }]}
    >
      <AccentFill style={styles.surface}>
        <Icon size={26} color={colors.onButton} />
      </AccentFill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: spacing.page, bottom: spacing.lg, borderRadius: radius.pill },
  surface: { width: 56, height: 56, borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
