import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { ThreadLoader } from "@/components/brand/ThreadLoader";
import { layout, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { playTapHaptic } from "@/utils/haptics";

import { AccentFill } from "./AccentFill";
import { Touchable } from "./motion/Touchable";
import { Typography } from "./Typography";

/** A pill for one line of any size. A label that wraps keeps the same corners. */
const BORDER_RADIUS = 30;
const LABEL_COLORS = { filled: "onButton", outlined: "textMain", plain: "accent" } as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Use when `label` alone is ambiguous, as in a list of identical buttons. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon: Icon,
  compact,
  loading,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  const Surface = variant === "filled" ? AccentFill : View;

  function handlePress(): void {
    if (loading) return;
    playTapHaptic();
    onPress();
  }

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={props.disabled}
      onPress={handlePress}
      style={[styles.target, props.style]}
    >
      <Surface
        style={[
          styles.surface,
          compact && styles.compactSurface,
          variant === "plain" && styles.plainSurface,
          variant === "outlined" && { borderWidth: 1, borderColor: colors.outline },
        ]}
      >
        <View style={[styles.content, loading && styles.hidden]}>
          {Icon && <Icon size={18} color={colors[labelColor]} />}
          <Typography variant={compact ? "smallStrong" : "bodyStrong"} color={labelColor} centered style={styles.label}>
            {label}
          </Typography>
        </View>
        {loading && <ThreadLoader width={60} color={colors[labelColor]} style={styles.loader} />}
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: BORDER_RADIUS, maxWidth: "100%" },
  surface: {
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: BORDER_RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
  compactSurface: { minHeight: layout.minTargetSize, paddingHorizontal: spacing.lg },
  plainSurface: { minWidth: layout.minTargetSize, paddingHorizontal: spacing.sm },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.sm, maxWidth: "100%" },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  loader: { position: "absolute" },
});
