import { MINUTE_MS } from "@moonthread/core/base";
import { focusManager } from "@tanstack/react-query";

import { combineCleanups, type Cleanup } from "./cleanup";

/** Calls `listener` at the start of each minute, and on a return to the foreground, as timers stop in the background. */
export function subscribeToClock(listener: () => void): Cleanup {
  const scheduleTick = (): ReturnType<typeof setTimeout> =>
    setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  let timer = scheduleTick();
  function handleTick(): void {
    timer = scheduleTick();
    listener();
  }
  return combineCleanups(() => clearTimeout(timer), focusManager.subscribe(listener));
}
