import { createContext } from "react";

import type { Network } from "@/api/Network";
import type { PushService } from "@/services/notifications/PushService";

import { useRequiredContext } from "./useRequiredContext";

/** The external dependencies that an entry point passes to `startApp`. */
export interface AppDependencies {
  network: Network;
  pushService: PushService;
}

export const AppDependenciesContext = createContext<AppDependencies | null>(null);

export function useAppDependencies(): AppDependencies {
  return useRequiredContext(AppDependenciesContext, "AppDependenciesContext");
}
