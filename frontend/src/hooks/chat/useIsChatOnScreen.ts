import { useFocusEffect } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";

import { useIsAppInForeground } from "@/hooks/useIsAppInForeground";
import { isChatOnScreen } from "@/services/chat/chatVisibility";

/** Publishes and returns `isChatOnScreen`. Only the chat screen calls it. */
export function useIsChatOnScreen(): boolean {
  const isAppInForeground = useIsAppInForeground();
  useFocusEffect(
    useCallback(() => {
      isChatOnScreen.setValue(isAppInForeground);
      return () => isChatOnScreen.setValue(false);
    }, [isAppInForeground]),
  );
  return useSyncExternalStore(isChatOnScreen.subscribe, isChatOnScreen.getValue);
}
