import { join } from "node:path";

import { defineConfig } from "@playwright/test";

import { chromiumLaunchOptions } from "./support/chromium";

/** A test's page closes before optimized code would repay its compilation. */
const V8_FLAGS = "--js-flags=--no-maglev --no-turbofan --single-threaded-gc --min-semi-space-size=32";

export default defineConfig({
  testDir: "browser",
  // Absolute, because the configurations in subdirectories extend this one.
  globalSetup: join(import.meta.dirname, "../backend/test/support/globalSetup.ts"),
  outputDir: ".output/results",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  use: {
    launchOptions: { ...chromiumLaunchOptions, args: [...chromiumLaunchOptions.args, V8_FLAGS] },
    actionTimeout: 20_000,
  },
});
