import { join } from "node:path";

import { defineConfig } from "@playwright/test";

import { chromiumLaunchOptions } from "./support/chromium";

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
  use: { launchOptions: chromiumLaunchOptions, actionTimeout: 20_000 },
});
