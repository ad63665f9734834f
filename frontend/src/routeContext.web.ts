/** Each route is a chunk of its own. This must agree with `asyncRoutes` in app.json. */
export const routeContext: ReturnType<typeof require.context> = require.context("./app", true, /\.tsx$/, "lazy");

const PRELOAD_DELAY_MS = 2000;

// Once the first screen is up, the other routes load one by one, so that they open offline too.
setTimeout(async () => {
  for (const key of routeContext.keys()) await Promise.allSettled([routeContext(key)]);
}, PRELOAD_DELAY_MS);
