import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { BottomTabBar } from "@/components/shell/BottomTabBar";

export default function TabsLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabBar {...props} />} />;
}
