import { createContext, useSyncExternalStore } from "react";

import type { SessionManager, SessionState } from "@/services/session/SessionManager";

import { useRequiredContext } from "./useRequiredContext";

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, "SessionManagerContext");
}

export function useSessionState(): SessionState {
  const { state } = useSessionManager();
  return useSyncExternalStore(state.subscribe, state.getValue);
}
