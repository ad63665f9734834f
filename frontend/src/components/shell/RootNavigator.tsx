import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useSessionState } from "@/hooks/useSession";

export function RootNavigator(): ReactNode {
  const { status } = useSessionState();
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={status === "signedIn"}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={status === "signedOut"}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
