import { useSyncExternalStore } from "react";

import type { SocketStatus } from "@/api/SocketClient";

import { useAccount } from "./useAccount";

export function useSocketStatus(): SocketStatus {
  const { status } = useAccount().socket;
  return useSyncExternalStore(status.subscribe, status.getValue);
}
