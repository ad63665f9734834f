import type { AppDependencies } from "@/hooks/useAppDependencies";
import { routeContext } from "@/routeContext";
import { startApp } from "@/startApp";

import { registerBackgroundCheck } from "./device/backgroundTask";
import { enableOfflineSupport } from "./device/offlineSupport";
import { pushService } from "./device/pushService";
import { serverUrl } from "./device/serverUrl";

const dependencies: AppDependencies = {
  network: { serverUrl, createWebSocket: (url) => new WebSocket(url) },
  pushService,
};

registerBackgroundCheck(dependencies);
enableOfflineSupport();
startApp(routeContext, dependencies);
