import { defineConfig } from "@playwright/test";

import browserConfig from "../playwright.config";

export default defineConfig(browserConfig, {
  testDir: ".",
  testMatch: "recordFixture.ts",
  outputDir: "../.output/results",
});
