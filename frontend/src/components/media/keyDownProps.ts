import type { KeyboardEvent } from "react";
import { Platform } from "react-native";

/** View props that run a handler for each named key while the view has focus in a browser. */
export function createKeyDownProps(handlersByKey: Record<string, () => void>): object {
  function handleKeyDown(event: KeyboardEvent): void {
    const handleKey = handlersByKey[event.key];
    if (!handleKey) return;
    event.preventDefault();
    if (!event.repeat) handleKey();
  }
  return Platform.OS === "web" ? { onKeyDown: handleKeyDown } : {};
}
