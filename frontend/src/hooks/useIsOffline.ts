import { useSyncExternalStore } from "react";

import { useAccount } from "./useAccount";

/** True when the device has no network or the server is unreachable. */
export function useIsOffline(): boolean {
  const { status } = useAccount().socket;
  return useSyncExternalStore(status.subscribe, () => status.getValue() === "offline");
}
