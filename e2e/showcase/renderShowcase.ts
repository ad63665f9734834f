// Renders the README's screenshots from the demo data: `npm run screenshots:readme`.
import { mkdir } from "node:fs/promises";
import { join } from "node:path";

import type { Page } from "@playwright/test";

import { DEMO_PEOPLE } from "../../dev/server/demo/people";
import { seedDemo } from "../../dev/server/demo/seedDemo";
import { expect, test } from "../support/fixtures";
import { writePhoneStrip } from "./phoneStrip";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../docs/screenshots");
const MAX_FILE_BYTES = 400_000;

const SCREENS = [
  { path: "/", expectedText: "We missed the last ferry" },
  { path: "/chat", expectedText: "I'd know you anywhere" },
  { path: "/anniversaries", expectedText: "Mid-Autumn" },
  { path: "/albums", expectedText: "Night walks" },
  { path: "/square", expectedText: "Eleven years today" },
];

async function captureScreen(page: Page, colorScheme: "dark" | "light") {
  await page.emulateMedia({ colorScheme });
  await page.waitForLoadState("networkidle");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await page.evaluate(async () => {
    // `decode` never settles for a lazy image that is off screen.
    for (const image of Array.from(document.images)) image.loading = "eager";
    await Promise.allSettled([document.fonts.ready, ...Array.from(document.images, (image) => image.decode())]);
    for (let frame = 0; frame < 20; frame++) await new Promise(requestAnimationFrame);
  });
  return page.screenshot({ animations: "disabled" });
}

test("renders five screens of the demo in both colour schemes", async ({ server, openApp }) => {
  await seedDemo(server.context, server.url, server.clock);
  await server.waitForJobs();
  const user = await server.signIn(DEMO_PEOPLE.mei.email, process.env.TZ);
  const partner = await server.signIn(DEMO_PEOPLE.jun.email, process.env.TZ);
  await openApp(partner, "/me", { timezoneId: process.env.TZ });
  const page = await openApp(user, "/", { timezoneId: process.env.TZ, deviceScaleFactor: 2 });

  const screenshots = { dark: [], light: [] };
  for (const { path, expectedText } of SCREENS) {
    await page.goto(path);
    await page.getByText(expectedText).filter({ visible: true }).last().waitFor();
    screenshots.dark.push(await captureScreen(page, "dark"));
    screenshots.light.push(await captureScreen(page, "light"));
  }

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [colorScheme, images] of Object.entries(screenshots)) {
    const { size } = await writePhoneStrip(images, join(OUTPUT_DIRECTORY, `${colorScheme}.webp`));
    expect(size).toBeLessThan(MAX_FILE_BYTES);
  }
});
