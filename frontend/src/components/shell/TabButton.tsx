import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { CountBadge } from "@/components/ui/CountBadge";
import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { fonts, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import type { Tab } from "./useTabs";

interface Props {
  tab: Tab;
  selected: boolean;
  placement: "bar" | "rail";
  onPress(): void;
}

export function TabButton({
  tab: { icon: Icon, label, badgeCount = 0 },
  selected,
  placement,
  onPress,
}: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const color = selected ? "accent" : "textSecond";
  const selectedRailStyle = { backgroundColor: isDark ? colors.accentWash : colors.card };
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={placement === "bar" ? styles.barButton : [styles.railButton, selected && selectedRailStyle]}
    >
      <Icon size={23} strokeWidth={selected ? 2.2 : 1.8} color={colors[color]} />
      {placement === "bar" ? (
        // Five labels cannot grow within a phone's width; as in the system's tab bar, a long press enlarges one.
        <Text allowFontScaling={false} style={[styles.barLabel, { color: colors[color] }]}>
          {label}
        </Text>
      ) : (
        <Typography variant="bodyStrong" color={color} style={styles.railLabel}>
          {label}
        </Typography>
      )}
      <CountBadge count={badgeCount} style={placement === "bar" && styles.barBadge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  barButton: { flex: 1, alignItems: "center", justifyContent: "center", gap: 3, borderRadius: radius.medium },
  barLabel: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  railButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  railLabel: { flexGrow: 1 },
  barBadge: { position: "absolute", top: spacing.xs, left: "50%", marginLeft: 3 },
});
