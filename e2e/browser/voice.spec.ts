import { api } from "@moonthread/core";
import type { Page } from "@playwright/test";

import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

async function waitForRecordedSecond(page: Page) {
  await expect(page.getByRole("timer")).toHaveText(/0:(?!00)\d\d/);
}

/** Returns the position of the pointer. */
async function holdRecordButton(page: Page) {
  const button = page.getByRole("button", { name: "Record a voice message" });
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  await page.mouse.down();
  await waitForRecordedSecond(page);
  return { x: x + width / 2, y: y + height / 2 };
}

test("sliding left cancels a held recording, and letting go sends the next", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, "/chat", { permissions: ["microphone"] });
  const { x, y } = await holdRecordButton(page);
  await checkScreen(page, "voice-held");
  await page.mouse.move(x - 160, y, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole("timer")).toBeHidden();

  await holdRecordButton(page);
  await page.mouse.up();
  await expect.poll(async () => (await userA.call(api.listMessages)).items).toMatchObject([{ kind: "voice" }]);
  await expect(page.getByRole("button", { name: "Play voice message" })).toHaveCount(1);
});

test("a recording made with the keyboard survives a reload, and can be scrubbed before it is sent", async ({
  server,
  openApp,
}) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, "/chat", { permissions: ["microphone"] });
  await page.getByRole("button", { name: "Record a voice message" }).press("Enter");
  await waitForRecordedSecond(page);
  await checkScreen(page, "voice-locked");
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Play voice message" }).waitFor();
  await checkScreen(page, "voice-kept");

  await page.reload();
  await page.getByRole("slider").press("ArrowRight");
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuetext", /^0:(?!00)/);
  await page.getByRole("button", { name: "Send voice message" }).press("Enter");
  await expect.poll(async () => (await userA.call(api.listMessages)).items).toMatchObject([{ kind: "voice" }]);
});

test("a blocked microphone gets written steps", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, "/chat", { permissions: [] });
  await page.getByRole("button", { name: "Record a voice message" }).click();
  await expect(page.getByRole("dialog", { name: "Microphone access is off" })).toContainText(
    "Set Microphone to Allow.",
  );
});
