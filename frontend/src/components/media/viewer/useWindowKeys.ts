import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** Runs a handler for each named key in a browser, unless the focused control has used the key. */
export function useWindowKeys(handlersByKey: Record<string, () => void>): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isBrowserShortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (!event.defaultPrevented && !isBrowserShortcut) handlersByKey[event.key]?.();
  });
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener("keydown", listener);
    return () => window.removeEventListener("keydown", listener);
  }, []);
}
