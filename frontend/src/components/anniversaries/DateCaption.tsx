import type { CalendarType } from "@moonthread/core/base";
import type { LucideIcon } from "lucide-react-native";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { InlineIcon } from "@/components/ui/InlineIcon";
import { Typography } from "@/components/ui/Typography";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export const CALENDAR_ICONS: Record<CalendarType, LucideIcon> = { solar: Sun, lunar: Moon };

export function DateCaption({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <InlineIcon icon={icon} size={12} color={colors.textSecond} />
      <Typography variant="caption" color="textSecond" style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
