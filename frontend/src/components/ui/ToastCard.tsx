import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ToastConfigParams } from "react-native-toast-message";

import { useLayout } from "@/hooks/useLayout";
import type { ToastOptions } from "@/services/toasts";
import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { Button } from "./Button";
import { Typography } from "./Typography";

const HEADER_ACTION_WIDTH = layout.minTargetSize + spacing.sm;

const TONES = {
  info: { Icon: Moon, color: "moon" },
  success: { Icon: CircleCheck, color: "success" },
  error: { Icon: CircleAlert, color: "accent" },
} as const;

export interface ToastPlacement {
  /** In a wide window, centres the card over the column beside the rail. */
  avoidsRail?: boolean;
  /** At the top, also covers the position of the Back button. */
  coversLeadingEdge?: boolean;
}

type Props = ToastConfigParams<ToastOptions | undefined> & ToastPlacement;

export function ToastCard({
  text1,
  props,
  position,
  hide,
  isVisible,
  avoidsRail,
  coversLeadingEdge,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { isWide, columnWidth } = useLayout();
  // The library only moves a hidden toast off screen, where its button could still be focused.
  if (!isVisible) return null;
  const { tone = "info", action } = props ?? {};
  const { Icon, color } = TONES[tone];
  // At the top it covers the whole title, and leaves Back and the last header action free.
  const leadingGap = coversLeadingEdge ? spacing.md : HEADER_ACTION_WIDTH;
  const topStyle = {
    width: columnWidth - leadingGap - HEADER_ACTION_WIDTH,
    left: (leadingGap - HEADER_ACTION_WIDTH) / 2,
    minHeight: 56,
  };

  function handleActionPress(): void {
    hide();
    action?.onPress();
  }

  return (
    <View
      role="alert"
      style={[
        styles.card,
        position === "top" ? topStyle : styles.bottomCard,
        isWide && avoidsRail && styles.cardBesideRail,
        action && styles.cardWithAction,
        { backgroundColor: colors.raised, borderColor: colors.border, boxShadow: colors.floatingShadow },
      ]}
    >
      <Icon size={20} color={colors[color]} />
      <Typography variant="small" maxFontSizeMultiplier={1.5} style={styles.message}>
        {text1}
      </Typography>
      {action && <Button label={action.label} variant="plain" compact onPress={handleActionPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.medium,
    borderWidth: 1,
  },
  bottomCard: { maxWidth: 440, minHeight: 48, marginHorizontal: spacing.page },
  cardBesideRail: { marginLeft: layout.railWidth, marginRight: 0 },
  cardWithAction: { paddingRight: spacing.xs },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
});
