import { addEventListener as addNetworkListener, configure, refresh } from "@react-native-community/netinfo";
import type { NetInfoStateType } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import type { Cleanup } from "@/utils/cleanup";

function subscribeToConnectivity(setOnline: (isOnline: boolean) => void): Cleanup {
  let previousType: NetInfoStateType | undefined;
  // `isInternetReachable` is ignored: Android reports its own probe, which fails where that host is blocked.
  return addNetworkListener(({ type, isConnected }) => {
    // A switch between Wi-Fi and cellular breaks the socket without closing it. Going offline first replaces it.
    if (previousType !== undefined && type !== previousType) setOnline(false);
    previousType = type;
    setOnline(isConnected !== false);
  });
}

function subscribeToAppState(setFocused: (isFocused: boolean) => void): Cleanup {
  setFocused(AppState.currentState !== "background");
  const subscription = AppState.addEventListener("change", (state) => {
    // iOS sends no connectivity events to a suspended app.
    if (state === "active") void refresh();
    setFocused(state === "active");
  });
  return () => subscription.remove();
}

/** Feeds connectivity and foreground state into react-query's managers, which the rest of the app reads. */
export function connectDeviceState(): void {
  // Without this, NetInfo polls a Google address on iOS.
  configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(subscribeToConnectivity);
  focusManager.setEventListener(subscribeToAppState);
}
