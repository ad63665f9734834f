import { router } from "expo-router";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CoupleThread } from "@/components/chat/CoupleThread";
import { NotificationBell } from "@/components/notifications/NotificationBell";
import { IconButton } from "@/components/ui/IconButton";
import { spacing } from "@/theme/tokens";

export function HomeTopBar(): ReactNode {
  return (
    <View style={styles.bar}>
      <IconButton icon={WandSparkles} label="Assistant" onPress={() => router.push("/assistant")} />
      <CoupleThread />
      <NotificationBell />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.sm,
    paddingTop: spacing.md,
  },
});
