// Home and its layouts are in the entry chunk. As chunks of their own, each would wait for the one around it.
import "./app/_layout";
import "./app/(account)/_layout";
import "./app/(account)/(tabs)/_layout";
import "./app/(account)/(tabs)/index";

/**
 * In an export, every other route is a chunk of its own. The mode must agree with `asyncRoutes` in app.json, which
 * Expo's dev server ignores for a single-page app.
 */
export const routeContext: ReturnType<typeof require.context> = require.context(
  "./app",
  true,
  /\.tsx$/,
  process.env.NODE_ENV === "production" ? "lazy" : "sync",
);

const PRELOAD_DELAY_MS = 2000;

// Once the first screen is up, the other tabs load one by one, so that they open at once.
setTimeout(async () => {
  const tabKeys = routeContext.keys().filter((key) => key.includes("/(tabs)/"));
  for (const key of tabKeys) await Promise.allSettled([routeContext(key)]);
}, PRELOAD_DELAY_MS);
