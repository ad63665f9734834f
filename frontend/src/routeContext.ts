export const routeContext: ReturnType<typeof require.context> = require.context("./app", true, /\.tsx$/);
