import { useSyncExternalStore } from "react";

import type { Cleanup } from "@/utils/cleanup";

const DARK_SCHEME_QUERY = "(prefers-color-scheme: dark)";

function subscribeToColorScheme(listener: () => void): Cleanup {
  const queryList = matchMedia(DARK_SCHEME_QUERY);
  queryList.addEventListener("change", listener);
  return () => queryList.removeEventListener("change", listener);
}

/**
 * Chromium drops a MediaQueryList's change event if its `matches` is read first. react-native-web's `useColorScheme`
 * reads the list that it listens to whenever a route renders, so here listening and reading use separate lists.
 */
export function useIsSystemDark(): boolean {
  return useSyncExternalStore(subscribeToColorScheme, () => matchMedia(DARK_SCHEME_QUERY).matches);
}
