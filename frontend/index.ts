import { startApp } from "@/startApp";

import { pushService } from "./device/pushService";
import { serverUrl } from "./device/serverUrl";

startApp({
  network: { serverUrl, createWebSocket: (url) => new WebSocket(url) },
  pushService,
});
