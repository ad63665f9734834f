import type { ReactNode } from "react";
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from "react-native";

import { fonts, radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Draws nothing for 0. It is hidden from screen readers: put the count in the control's label. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.button[0] }, style]}>
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.count, { color: colors.onButton }]}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, height: 18, paddingHorizontal: 5, borderRadius: radius.pill, alignItems: "center" },
  count: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 18 },
});
