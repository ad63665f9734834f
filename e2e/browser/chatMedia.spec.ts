import { createTestImage, createTestVideo } from "@moonthread/backend/test/support/media";
import { api } from "@moonthread/core";
import type { Page } from "@playwright/test";

import {
  attachFiles,
  getComposer,
  getMessage,
  getStatus,
  sendAttachments,
  setPageVisibility,
  typeAndSend,
} from "../support/chat";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

async function createPhotoFile(color?: string) {
  return {
    name: "photo.jpg",
    mimeType: "image/jpeg",
    buffer: await createTestImage({ width: 800, height: 600, color }),
  };
}

async function startRecording(page: Page) {
  await page.getByRole("button", { name: "Record a voice message" }).click();
  await expect(page.getByRole("timer")).toHaveText(/0:(?!0[01])/);
}

test("photos, a rotated video and a voice message reach the partner, who plays them", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  const pageA = await openApp(userA, "/chat", { permissions: ["microphone"] });
  const pageB = await openApp(userB, "/chat");

  await attachFiles(pageA, [await createPhotoFile("#4a6cc0"), await createPhotoFile()]);
  await pageA.getByLabel("Add a caption").waitFor();
  await checkScreen(pageA, "chat-attachments");
  await sendAttachments(pageA, "From the ferry");
  await expect(getMessage(pageB, "From the ferry").locator("img[src*='/api/']")).toHaveJSProperty("naturalWidth", 800);
  await expect(pageB.getByRole("button", { name: "Open photo" })).toHaveCount(2);

  const videoBytes = await createTestVideo({ durationSec: 3, width: 640, height: 360, rotation: 90 });
  await attachFiles(pageA, [{ name: "arrow.mp4", mimeType: "video/mp4", buffer: Buffer.from(videoBytes) }]);
  await sendAttachments(pageA);
  const poster = await pageB.getByRole("button", { name: "Open video" }).boundingBox();
  expect(poster.width / poster.height).toBeCloseTo(9 / 16, 1);
  await pageB.getByRole("button", { name: "Open video" }).click();
  const video = pageB.getByRole("dialog").locator("video");
  await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.played.length)).toBeGreaterThan(0);
  await expect(video).toHaveJSProperty("videoHeight", 640);
  await pageB.getByRole("button", { name: "Close" }).click();

  await startRecording(pageA);
  await pageA.getByRole("button", { name: "Send voice message" }).click();
  await pageA.getByRole("img", { name: "Not played yet" }).waitFor();
  await pageB.evaluate(() => {
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      this.addEventListener("timeupdate", () => (window["hasPlayedToEnd"] ||= this.ended), { capture: true });
      return play.call(this);
    };
  });
  await pageB.getByRole("button", { name: "Play voice message" }).click();
  await expect.poll(() => pageB.evaluate(() => window["hasPlayedToEnd"])).toBe(true);
  await expect(pageA.getByRole("img", { name: "Not played yet" })).toHaveCount(0);
  await checkScreen(pageA, "chat-thread");

  await pageB.getByRole("button", { name: "Photos and videos" }).click();
  await pageB.getByRole("button", { name: "Open video, 0:03, sent" }).waitFor();
  await checkScreen(pageB, "chat-media");
  await pageB.getByRole("button", { name: "Open photo, sent" }).first().click();
  await expect(pageB.getByRole("dialog")).toContainText("From the ferry");
  await checkScreen(pageB, "chat-viewer");
});

test("an interrupted recording waits for Send or Discard, and the next one works", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  const page = await openApp(userA, "/chat", { permissions: ["microphone"] });
  await startRecording(page);
  await setPageVisibility(page, "hidden");
  await page.getByRole("button", { name: "Play voice message" }).waitFor();
  await setPageVisibility(page, "visible");
  expect((await userB.call(api.listMessages)).items).toEqual([]);

  await page.getByRole("button", { name: "Discard recording" }).click();
  await startRecording(page);
  await page.getByRole("button", { name: "Send voice message" }).click();
  await expect(getStatus(page, "Voice message", "Sent")).toBeVisible();
});

test("typed text survives a pasted photo and a restart, and does not come back once sent", async ({
  server,
  openApp,
}) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, "/chat");
  await getComposer(page).fill("about last night");
  await getComposer(page).evaluate(
    (input, bytes) => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(new File([new Uint8Array(bytes)], "photo.jpg", { type: "image/jpeg" }));
      input.dispatchEvent(new ClipboardEvent("paste", { clipboardData, bubbles: true }));
    },
    [...(await createTestImage())],
  );
  await sendAttachments(page);
  await getStatus(page, "Photo", "Sent").waitFor();
  await page.reload();
  await expect(getComposer(page)).toHaveValue("about last night");

  await getComposer(page).press("Enter");
  await getStatus(page, "about last night", "Sent").waitFor();
  await page.reload();
  await expect(getComposer(page)).toHaveValue("");
});

test.describe("with no storage left", () => {
  test.use({ serverOptions: { environment: { STORAGE_QUOTA_BYTES: "100" } } });

  test("a refused photo keeps its caption and Retry, and the text behind it is sent", async ({ server, openApp }) => {
    const { userA } = await server.createCouple();
    const page = await openApp(userA, "/chat");
    await attachFiles(page, [await createPhotoFile()]);
    await page.getByLabel("Add a caption").waitFor();
    await page.context().setOffline(true);
    await sendAttachments(page, "The view");
    await typeAndSend(page, "home soon");
    await checkScreen(page, "chat-offline");
    await page.context().setOffline(false);

    await expect(getMessage(page, "The view")).toContainText("Storage full");
    await expect(getMessage(page, "The view").getByRole("button", { name: "Retry" })).toBeVisible();
    await expect(getStatus(page, "home soon", "Sent")).toBeVisible();
    await checkScreen(page, "chat-failed");
  });
});
