// Home and its layouts are in the entry chunk. As chunks of their own, each would wait for the one around it.
import "./app/_layout";
import "./app/(account)/_layout";
import "./app/(account)/(tabs)/_layout";
import "./app/(account)/(tabs)/index";

import { loadSharedChunkOnDemand } from "./sharedChunk";

loadSharedChunkOnDemand();

/** Every other route is a chunk of its own. This must agree with `asyncRoutes` in app.json. */
export const routeContext: ReturnType<typeof require.context> = require.context("./app", true, /\.tsx$/, "lazy");

const PRELOAD_DELAY_MS = 2000;

// Once the first screen is up, the other tabs load one by one, so that they open at once.
setTimeout(async () => {
  const tabKeys = routeContext.keys().filter((key) => key.includes("/(tabs)/"));
  for (const key of tabKeys) await Promise.allSettled([routeContext(key)]);
}, PRELOAD_DELAY_MS);
