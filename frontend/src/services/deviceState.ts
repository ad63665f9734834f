import { api, buildRoutePath } from "@moonthread/core/base";
import { addEventListener as addNetworkListener, configure } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Feeds connectivity and foreground state into react-query's managers, which the rest of the app reads. */
export function connectDeviceState(serverUrl: string): void {
  // Without this, NetInfo polls a Google address on iOS.
  configure({
    reachabilityUrl: serverUrl + buildRoutePath(api.getHealth),
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  // `isInternetReachable` is ignored: Android reports its own probe, which fails where that host is blocked.
  onlineManager.setEventListener((setOnline) => addNetworkListener((state) => setOnline(state.isConnected !== false)));
  focusManager.setEventListener((setFocused) => {
    setFocused(AppState.currentState !== "background");
    const subscription = AppState.addEventListener("change", (state) => setFocused(state === "active"));
    return () => subscription.remove();
  });
}
