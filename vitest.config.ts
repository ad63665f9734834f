import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,backend,dev}/test/**/*.test.ts", "e2e/headless/**/*.test.ts"],
    globalSetup: "backend/test/support/globalSetup.ts",
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    // Each worker's servers open up to 26 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Importing the server takes seconds, and no test mocks a module.
    isolate: false,
  },
  resolve: { tsconfigPaths: true },
});
