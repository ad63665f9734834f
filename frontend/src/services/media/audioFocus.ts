import type { Cleanup } from "@/utils/cleanup";

let stopCurrentHolder: (() => void) | undefined;

/** Allows one voice message, video or recording at a time: `onLost` runs when another one starts. */
export function acquireAudioFocus(onLost: () => void): Cleanup {
  const stopPreviousHolder = stopCurrentHolder;
  stopCurrentHolder = onLost;
  if (stopPreviousHolder !== onLost) stopPreviousHolder?.();
  return () => {
    if (stopCurrentHolder === onLost) stopCurrentHolder = undefined;
  };
}

export function isAudioFocusHeld(): boolean {
  return stopCurrentHolder !== undefined;
}
