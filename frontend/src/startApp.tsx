// Reads the "reduce motion" setting. A named import is evaluated on first use, which is too late for the first screen.
import "@/components/ui/motion/animation";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { SessionProvider } from "@/components/shell/SessionProvider";
import { AppDependenciesContext, type AppDependencies } from "@/hooks/useAppDependencies";
import { connectDeviceState } from "@/services/deviceState";

export function startApp(routeContext: ReturnType<typeof require.context>, dependencies: AppDependencies): void {
  // `RootNavigator` hides the splash screen once the fonts and the session have loaded.
  void preventAutoHideAsync();
  connectDeviceState();

  function App(): ReactNode {
    return (
      <AppDependenciesContext value={dependencies}>
        <SessionProvider>
          <ExpoRoot context={routeContext} />
        </SessionProvider>
      </AppDependenciesContext>
    );
  }
  registerRootComponent(App);
}
