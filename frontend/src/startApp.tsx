import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { AppDependenciesContext, type AppDependencies } from "@/hooks/useAppDependencies";
import { connectDeviceState } from "@/services/deviceState";

export function startApp(routeContext: ReturnType<typeof require.context>, dependencies: AppDependencies): void {
  connectDeviceState(dependencies.network.serverUrl);

  function App(): ReactNode {
    return (
      <AppDependenciesContext value={dependencies}>
        <ExpoRoot context={routeContext} />
      </AppDependenciesContext>
    );
  }
  registerRootComponent(App);
}
