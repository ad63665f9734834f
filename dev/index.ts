// The dev entry of the app. This import must be first for Fast Refresh on the web.
import "@expo/metro-runtime";

import { startApp } from "@/startApp";

import { localPushService } from "./device/localPushService";
import { serverUrl } from "./device/serverUrl";

startApp({
  network: { serverUrl, createWebSocket: (url) => new WebSocket(url) },
  pushService: localPushService,
});
