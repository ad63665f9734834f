import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FloatingHearts } from "@/components/chat/hearts/FloatingHearts";
import { AlertRouter } from "@/components/notifications/AlertRouter";
import { PairingCelebration } from "@/components/pairing/PairingCelebration";
import { PendingInviteRedirect } from "@/components/pairing/PendingInviteRedirect";
import { DialogHost } from "@/components/ui/DialogHost";
import { useLayout } from "@/hooks/useLayout";
import { useMe } from "@/hooks/useMe";

import { SideRail } from "./SideRail";

export function AccountNavigator(): ReactNode {
  const { isWide } = useLayout();
  const hasProfile = useMe().nickname !== "";
  return (
    <View style={styles.row}>
      {isWide && hasProfile && <SideRail />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      <FloatingHearts />
      <DialogHost />
      <PairingCelebration />
      {hasProfile && <PendingInviteRedirect />}
      {hasProfile && <AlertRouter />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
});
