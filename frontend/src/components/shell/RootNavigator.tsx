import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { useSessionState } from "@/hooks/useSession";
import { useAppFonts } from "@/theme/useAppFonts";

export function RootNavigator(): ReactNode {
  const { status } = useSessionState();
  const isReady = useAppFonts() && status !== "loading";
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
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
