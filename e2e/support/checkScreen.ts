import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, type Page } from "@playwright/test";
import axe from "axe-core";
import sharp from "sharp";

const COLOR_SCHEMES = ["dark", "light"] as const;
const PHONE_LAYOUT = { name: "390", width: 390, height: 844, textScale: "100%" };
const ALL_LAYOUTS = [
  PHONE_LAYOUT,
  { name: "320", width: 320, height: 640, textScale: "100%" },
  { name: "large-text", width: 390, height: 844, textScale: "200%" },
  { name: "1280", width: 1280, height: 844, textScale: "100%" },
];
const SHEET_GAP_PX = 12;
const OUTPUT_DIRECTORY = join(import.meta.dirname, "../.output/screenshots");

/** Lists measure their rows over several frames after a resize. */
async function waitForLayout(page: Page, frameCount: number) {
  await page.evaluate(async (count) => {
    await document.fonts.ready;
    for (let frame = 0; frame < count; frame++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

async function setTextScale(page: Page, textScale: string) {
  await page.evaluate((scale) => (document.documentElement.style.fontSize = scale), textScale);
}

/** Saves one image for each layout and colour scheme, and a contact sheet of them all as `<name>.png`. */
async function saveScreenshots(page: Page, name: string, layouts: typeof ALL_LAYOUTS) {
  await mkdir(join(OUTPUT_DIRECTORY, name), { recursive: true });
  const originalViewport = page.viewportSize();
  const tiles = [];
  let layoutLeft = 0;
  for (const layout of layouts) {
    await page.setViewportSize(layout);
    await setTextScale(page, layout.textScale);
    for (const [index, colorScheme] of COLOR_SCHEMES.entries()) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page, 12);
      const input = await page.screenshot();
      await writeFile(join(OUTPUT_DIRECTORY, name, `${layout.name}-${colorScheme}.png`), input);
      const [left, top] =
        layouts.length === 1
          ? [index * (layout.width + SHEET_GAP_PX), 0]
          : [layoutLeft, index * (PHONE_LAYOUT.height + SHEET_GAP_PX)];
      tiles.push({ input, left, top, right: left + layout.width, bottom: top + layout.height });
    }
    layoutLeft += layout.width + SHEET_GAP_PX;
  }
  const [width, height] = ["right", "bottom"].map((edge) => Math.max(...tiles.map((tile) => tile[edge])));
  await sharp({ create: { width, height, channels: 3, background: "#6E6367" } })
    .composite(tiles.map(({ input, left, top }) => ({ input, left, top })))
    .toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
  await page.setViewportSize(originalViewport);
  await setTextScale(page, "");
}

async function findAccessibilityFaults(page: Page, runOnly?: string[]) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate((options) => window["axe"].run(options), {
    resultTypes: ["violations"],
    preload: false,
    runOnly,
  });
  return violations
    .filter((violation) => ["serious", "critical"].includes(violation.impact))
    .flatMap((violation) =>
      violation.nodes.map((node) => `${violation.id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

/**
 * Asserts that axe finds no serious or critical fault in either colour scheme. With SCREENSHOTS set to "all" or
 * "phone" it first saves screenshots under `e2e/.output/screenshots`.
 */
export async function checkScreen(page: Page, name: string) {
  const mode = process.env.SCREENSHOTS;
  if (mode) await saveScreenshots(page, name, mode === "all" ? ALL_LAYOUTS : [PHONE_LAYOUT]);
  for (const colorScheme of COLOR_SCHEMES) {
    // The schemes differ in colours only, so the other rules run once.
    const ruleIds = colorScheme === "dark" ? ["color-contrast", "link-in-text-block"] : undefined;
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page, 2);
    // Polled, because text has too little contrast while a toast is fading in or out.
    await expect
      .poll(() => findAccessibilityFaults(page, ruleIds), { message: `axe on ${name}, ${colorScheme}` })
      .toEqual([]);
  }
}
