import type { Cleanup } from "./cleanup";

/** A page leaves the screen timeout to the browser. */
export function acquireWakeLock(): Cleanup {
  return () => undefined;
}
