import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
