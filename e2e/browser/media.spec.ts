import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { corpusDirectory } from "@moonthread/backend/test/support/corpus";
import { createTestImage, createTestVideo, downloadMedia, uploadMedia } from "@moonthread/backend/test/support/media";
import type { TestUser } from "@moonthread/backend/test/support/testServer";
import { api, UPLOAD_PART_BYTES, type MediaRef } from "@moonthread/core";
import type { Locator, Page } from "@playwright/test";

import { getVisibleText } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

async function createPhotoFile(name: string, options?: Parameters<typeof createTestImage>[0]) {
  return { name, mimeType: "image/jpeg", buffer: await createTestImage(options) };
}

async function createVideoFile(options: Parameters<typeof createTestVideo>[0]) {
  return { name: "clip.mp4", mimeType: "video/mp4", buffer: Buffer.from(await createTestVideo(options)) };
}

async function chooseFiles(button: Locator, files: TestFile[] | string[]) {
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles(files);
}

async function addToMemory(page: Page, files: TestFile[] | string[]) {
  await page.getByRole("button", { name: /^Add photos/ }).click();
  await chooseFiles(page.getByRole("dialog").getByRole("button", { name: /^Choose/ }), files);
}

async function transferFiles(page: Page, eventName: "paste" | "dragover" | "drop", files: TestFile[]) {
  const serializedFiles = files.map(({ buffer, ...file }) => ({ ...file, bytes: [...buffer] }));
  await page.getByLabel("Your memory").evaluate(
    (target, { eventName, serializedFiles }) => {
      const dataTransfer = new DataTransfer();
      for (const { bytes, name, mimeType } of serializedFiles) {
        dataTransfer.items.add(new File([new Uint8Array(bytes)], name, { type: mimeType }));
      }
      const options = { bubbles: true, cancelable: true, dataTransfer, clipboardData: dataTransfer };
      target.dispatchEvent(
        eventName === "paste" ? new ClipboardEvent(eventName, options) : new DragEvent(eventName, options),
      );
    },
    { eventName, serializedFiles },
  );
}

async function saveMemory(page: Page, user: TestUser, expectedFileCount: number) {
  await expect(page.getByRole("button", { name: /^Remove / })).toHaveCount(expectedFileCount);
  await page.getByRole("button", { name: /^Save/ }).click();
  await expect.poll(async () => (await user.call(api.listMemories)).items).toHaveLength(1);
  return (await user.call(api.listMemories)).items[0].media;
}

async function createMemoryPath(user: TestUser, files: MediaRef[]) {
  const media = files.map(({ objectKey }) => ({ objectKey }));
  const body = { clientId: randomUUID(), text: "The last ferry", visibility: "private", media } as const;
  return `/memories/${(await user.call(api.createMemory, { body })).id}`;
}

test("a profile picture is cropped to a square, saved, and can be removed", async ({ server, openApp }) => {
  const user = await server.createUser("Mei");
  const page = await openApp(user, "/me/profile");
  await page.getByRole("button", { name: "Add a picture" }).click();
  const photo = await createPhotoFile("me.jpg", { width: 1600, height: 1200 });
  await chooseFiles(page.getByRole("button", { name: "Choose a photo" }), [photo]);
  await page.getByRole("button", { name: "Change picture" }).waitFor();
  await checkScreen(page, "edit-profile");
  await page.getByRole("button", { name: "Save" }).click();
  await getVisibleText(page, "Profile saved").waitFor();
  const { avatarKey } = await user.call(api.getMe);
  expect(await user.call(api.getMedia, { params: { objectKey: avatarKey } })).toMatchObject({
    width: 640,
    height: 640,
  });

  await page.goto("/me/profile");
  await page.getByRole("button", { name: "Change picture" }).click();
  await page.getByRole("button", { name: "Remove picture" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect.poll(() => user.call(api.getMe)).toMatchObject({ avatarUrl: null, storageUsedBytes: 0 });
});

test("pasted and dropped photos are resized upright, and a damaged one stops no other", async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, "/memories/new");
  await transferFiles(page, "paste", [
    await createPhotoFile("rotated.jpg", { width: 4000, height: 3000, orientation: 6 }),
  ]);
  await page.getByRole("button", { name: /^Remove / }).waitFor();

  const droppedFiles = [
    { name: "broken.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a photo") },
    await createPhotoFile("small.jpg", { width: 640, height: 480 }),
  ];
  await transferFiles(page, "dragover", droppedFiles);
  await getVisibleText(page, "Drop to add").waitFor();
  await transferFiles(page, "drop", droppedFiles);
  await getVisibleText(page, /^broken\.jpg is damaged/).waitFor();

  expect(await saveMemory(page, user, 2)).toMatchObject([
    { width: 1536, height: 2048 },
    { width: 640, height: 480 },
  ]);
});

test("a disconnected upload resumes after a reload without repeating a stored part", async ({ server, openApp }) => {
  const user = await server.createUser();
  const album = await user.call(api.createAlbum, {
    body: { clientId: randomUUID(), name: "Summer", visibility: "private" },
  });
  const page = await openApp(user, `/albums/${album.id}`);
  const deliveredParts: number[] = [];
  let isDisconnected = true;
  await page.route("**/parts/*", (route) => {
    const partIndex = Number(route.request().url().split("/").at(-1));
    if (isDisconnected && partIndex === 1) return route.abort("connectionreset");
    deliveredParts.push(partIndex);
    return route.continue();
  });
  const video = await createVideoFile({ sizeBytes: UPLOAD_PART_BYTES + 1000 });
  const disconnection = page.waitForEvent("requestfailed", (request) => request.url().endsWith("/parts/1"));
  await chooseFiles(page.getByRole("button", { name: /^Upload/ }).first(), [video]);
  await disconnection;

  await page.goto("about:blank");
  isDisconnected = false;
  await page.goto(`/albums/${album.id}`);
  const listItems = async () => (await user.call(api.listAlbumItems, { params: { id: album.id } })).items;
  await expect.poll(listItems).toHaveLength(1);
  const [{ media }] = await listItems();
  expect(deliveredParts).toEqual([0, 1]);
  expect((await downloadMedia(user, media.objectKey, "original")).equals(video.buffer)).toBe(true);
  expect((await user.call(api.getMe)).storageUsedBytes).toBe(video.buffer.length);
});

test("the viewer moves by button, key and swipe, zooms, and saves to the device", async ({ server, openApp }) => {
  const user = await server.createUser();
  const images = await Promise.all(["#e2647e", "#4a6cc0", "#ffd166"].map((color) => createTestImage({ color })));
  const photos = await Promise.all(images.map((image) => uploadMedia(user, image)));
  const page = await openApp(user, await createMemoryPath(user, photos));
  const viewer = page.getByRole("dialog", { name: "Viewer" });
  await page.getByRole("button", { name: "Open photo 1 of 3" }).click();
  await viewer.getByRole("button", { name: "Next" }).click();
  await viewer.getByText("2 of 3").waitFor();
  await checkScreen(page, "viewer");

  await page.keyboard.press("ArrowRight");
  await viewer.getByText("3 of 3").waitFor();
  await page.mouse.move(20, 300);
  await page.mouse.down();
  await page.mouse.move(370, 300, { steps: 10 });
  await page.mouse.up();
  await viewer.getByText("2 of 3").waitFor();

  await expect(async () => {
    await page.mouse.dblclick(195, 422);
    await expect
      .poll(async () => (await viewer.getByRole("img", { name: "Photo" }).boundingBox()).width, { timeout: 2000 })
      .toBeGreaterThan(1000);
  }).toPass();

  const saveButton = viewer.getByRole("button", { name: "Save to device" });
  const [download] = await Promise.all([page.waitForEvent("download"), saveButton.click()]);
  expect(await readFile(await download.path())).toEqual(images[1]);
  await page.keyboard.press("Escape");
  await expect(viewer).toBeHidden();
});

test("the keyboard zooms a photo, and the arrow keys pan it until the zoom is reset", async ({ server, openApp }) => {
  const user = await server.createUser();
  const photos = [await uploadMedia(user, await createTestImage()), await uploadMedia(user, await createTestImage())];
  const page = await openApp(user, await createMemoryPath(user, photos));
  const zoomedPhoto = page.getByRole("region", { name: "Zoomed photo" });
  const { width } = page.viewportSize();
  await page.getByRole("button", { name: "Open photo 1 of 2" }).click();
  await page.getByRole("button", { name: "Next" }).click({ trial: true });

  await page.keyboard.press("+");
  await expect(zoomedPhoto).toHaveJSProperty("scrollWidth", 2 * width);
  await expect(zoomedPhoto).toHaveJSProperty("scrollLeft", width / 2);
  await page.keyboard.press("ArrowRight");
  await expect.poll(() => zoomedPhoto.evaluate((element) => element.scrollLeft)).toBeGreaterThan(width / 2);

  await page.keyboard.press("0");
  await expect(zoomedPhoto).toBeHidden();
  await page.keyboard.press("ArrowRight");
  await expect(page.getByRole("dialog").getByText("2 of 2")).toBeVisible();
});

test("a rotated video gets an upright poster, plays upright and seeks", async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, "/memories/new");
  await addToMemory(page, [await createVideoFile({ width: 640, height: 360, rotation: 90, durationSec: 50 })]);
  await saveMemory(page, user, 1);
  await page.goto(`/memories/${(await user.call(api.listMemories)).items[0].id}`);

  const poster = page.getByRole("button", { name: "Play the video" }).locator('img[src*="/files/"]');
  await expect(poster).toHaveJSProperty("naturalWidth", 360);
  await expect(poster).toHaveJSProperty("naturalHeight", 640);
  await page.getByRole("button", { name: "Play the video" }).click();
  const video = page.locator("video");
  const getPositionSec = () => video.evaluate((element: HTMLVideoElement) => element.currentTime);
  await expect.poll(getPositionSec).toBeGreaterThan(0);
  const { width, height } = await video.boundingBox();
  expect(width / height).toBeCloseTo(9 / 16);

  await page.getByRole("button", { name: "Pause video" }).click();
  await page.getByRole("slider").click();
  await expect.poll(getPositionSec).toBeCloseTo(25, 0);
  await checkScreen(page, "viewer-video");
});

test.describe("with files from real devices", () => {
  test.skip(!corpusDirectory, "TEST_CORPUS_DIR is not set");
  const getCorpusPath = (name: string) => join(corpusDirectory, "media", name);

  test("a long screenshot, an animation and a HEIC keep their size", async ({ server, openApp }) => {
    const user = await server.createUser();
    const page = await openApp(user, "/memories/new");
    await addToMemory(
      page,
      ["png-long-screenshot.png", "gif-animated-20-frames.gif", "heic-motion-photo.heic"].map(getCorpusPath),
    );
    expect(await saveMemory(page, user, 3)).toMatchObject([
      { width: 1080, height: 12000 },
      { width: 240, height: 180, sizeBytes: (await readFile(getCorpusPath("gif-animated-20-frames.gif"))).length },
      { width: 1080, height: 1920 },
    ]);
  });

  test("a video that the browser cannot decode offers a download", async ({ server, openApp }) => {
    const user = await server.createUser();
    const bytes = await readFile(getCorpusPath("video-iphone-hevc-trimmed-rotated.mov"));
    const video = await uploadMedia(user, bytes, "video", await createTestImage({ width: 360, height: 640 }));
    const page = await openApp(user, await createMemoryPath(user, [video]));
    await page.getByRole("button", { name: "Play the video" }).click();
    await expect(page.getByText("This video can't play here")).toBeVisible();
    await expect(page.getByRole("button", { name: "Download" })).toBeVisible();
    await checkScreen(page, "viewer-undecodable");
  });
});
