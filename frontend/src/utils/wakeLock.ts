import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { Cleanup } from "./cleanup";
import { createClientId } from "./clientId";

/** Disables the screen timeout, which would suspend the app, until every holder has run its cleanup. */
export function acquireWakeLock(): Cleanup {
  const tag = createClientId();
  // Both calls reject on Android when the activity has been destroyed, and then there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}
