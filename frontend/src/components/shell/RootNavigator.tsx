import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { useSessionState } from "@/hooks/useSession";

import { useCompleteInitialState } from "./useCompleteInitialState";

export function RootNavigator(): ReactNode {
  const { status } = useSessionState();
  useEffect(() => SplashScreen.hide(), []);
  useCompleteInitialState();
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
