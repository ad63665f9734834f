import { usePathname } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MoonAndStars } from "@/components/brand/MoonAndStars";
import { Ground } from "@/components/ui/Ground";
import { fonts, layout, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { navigateToTab } from "@/utils/navigation";

import { TabButton } from "./TabButton";
import { useTabs } from "./useTabs";

/** The tabs in a wide window. It stays beside stacked screens too. */
export function SideRail(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabs = useTabs();
  const sectionHref = `/${usePathname().split("/")[1]}`;
  // A screen outside every tab, such as a memory, keeps the tab that opened it selected.
  const [selectedHref, setSelectedHref] = useState("/");
  if (sectionHref !== selectedHref && tabs.some((tab) => tab.href === sectionHref)) setSelectedHref(sectionHref);

  return (
    <Ground style={[styles.rail, { borderRightColor: colors.border, paddingTop: insets.top + spacing.page }]}>
      <View style={styles.brand}>
        <MoonAndStars size={36} />
        <Text allowFontScaling={false} style={[styles.name, { color: colors.textMain }]}>
          Moonthread
        </Text>
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            placement="rail"
            selected={selectedHref === tab.href}
            onPress={() => navigateToTab(tab.href)}
          />
        ))}
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  rail: { width: layout.railWidth, gap: spacing.xl, paddingHorizontal: spacing.lg, borderRightWidth: 1 },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.sm },
  name: { fontFamily: fonts.serif, fontSize: 22 },
  tabs: { gap: spacing.xs },
});
