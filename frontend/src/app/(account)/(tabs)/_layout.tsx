import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { BottomTabBar } from "@/components/shell/BottomTabBar";
import { TabScene } from "@/components/shell/TabScene";

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <BottomTabBar {...props} />}
    />
  );
}
