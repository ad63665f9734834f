import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { layout } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { TabButton } from "./TabButton";
import { useTabs } from "./useTabs";

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { isWide } = useLayout();
  const tabs = useTabs();
  if (isWide) return null;

  function selectTab(routeName: string): void {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  const barStyle = {
    height: layout.tabBarHeight + insets.bottom,
    paddingBottom: insets.bottom,
    backgroundColor: isDark ? colors.ground[2] : colors.card,
    borderTopColor: colors.border,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {tabs.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          placement="bar"
          selected={state.routes[state.index]?.name === tab.routeName}
          onPress={() => selectTab(tab.routeName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
});
