import { defineConfig } from "@playwright/test";

import browserConfig from "../playwright.config";

const LOCAL_HOUR = 18;

// The demo's latest messages are sent in the evening, whenever this runs. `Etc/GMT+5` is five hours behind UTC.
const hoursBehindUtc = ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
process.env.TZ = `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;

export default defineConfig(browserConfig, {
  testDir: ".",
  testMatch: "renderShowcase.ts",
  outputDir: "../.output/results",
});
