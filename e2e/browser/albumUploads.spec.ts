import { readFile } from "node:fs/promises";

import { addPhoto, binItem, createSharedAlbum } from "@moonthread/backend/test/support/albums";
import { drawLandscape, SCENES } from "@moonthread/backend/test/support/landscapes";
import { createTestImage } from "@moonthread/backend/test/support/media";
import { api, MEBIBYTE } from "@moonthread/core";
import type { Page } from "@playwright/test";

import { getVisibleText, openTab } from "../support/actions";
import { getButton, getTiles, uploadFiles } from "../support/albums";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

/** Holds every file transfer until the returned function is called. */
async function pauseTransfers(page: Page) {
  let resumeTransfers = () => {};
  const resumed = new Promise<void>((resolve) => (resumeTransfers = resolve));
  await page.route("**/api/uploads/**", (route) => resumed.then(() => route.continue()));
  return resumeTransfers;
}

function readLocalStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test("a batch survives a reload, a cancelled or bad file stops no other, and a duplicate is pointed out", async ({
  server,
  openApp,
}) => {
  const { owner, album } = await createSharedAlbum(server);
  const photos = await Promise.all(SCENES.slice(0, 5).map((scene, seed) => drawLandscape(scene, seed, 640, 480)));
  await addPhoto(owner, album, photos[0]);
  const page = await openApp(owner, `/albums/${album.id}`);
  const resumeTransfers = await pauseTransfers(page);
  await uploadFiles(page, [Buffer.from("not a picture"), ...photos]);
  await getVisibleText(page, "Uploading 1 of 6").waitFor();
  await checkScreen(page, "album-uploading");

  await page.reload();
  await expect(getButton(page, "Cancel upload")).toHaveCount(6);
  await getButton(page, "Cancel upload").last().click();
  resumeTransfers();
  await expect(getTiles(page)).toHaveCount(4);
  await expect(getVisibleText(page, "1 file wasn't added")).toBeVisible();
  await expect(getVisibleText(page, "1 file was already in the album")).toBeVisible();
  await checkScreen(page, "album-upload-results");
});

test("a photo downloads byte for byte as it was picked", async ({ server, openApp }) => {
  const { owner, album } = await createSharedAlbum(server);
  const photo = await createTestImage({ width: 4000, height: 3000, takenAt: "2024-05-20T12:00:00Z" });
  const page = await openApp(owner, `/albums/${album.id}`);
  await uploadFiles(page, [photo]);
  await getButton(page, "Select").click();
  await getButton(page, "Select all: Mon 20 May 2024").click();
  const download = page.waitForEvent("download");
  await getButton(page, "Download").click();
  expect((await readFile(await (await download).path())).equals(photo)).toBe(true);
});

test("a member removed during an upload loses the album and its cache, and keeps the file", async ({
  server,
  openApp,
}) => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const { media } = await addPhoto(owner, album);
  const page = await openApp(admin, `/albums/${album.id}`);
  await expect.poll(() => readLocalStorage(page)).toContain(media.objectKey);
  const resumeTransfers = await pauseTransfers(page);
  await uploadFiles(page, [await createTestImage()]);
  await getVisibleText(page, "Uploading 1 of 1").waitFor();

  await owner.call(api.removeAlbumMember, { params: { id: album.id, userId: admin.id } });
  await getButton(page, "Go back").click();
  await openTab(page, "Albums");
  resumeTransfers();
  await expect(getVisibleText(page, "1 file wasn't added")).toBeVisible();
  await expect(getButton(page, "Start an album")).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).not.toContain(media.objectKey);
  expect((await admin.call(api.getMe)).storageUsedBytes).toBe(0);

  await getButton(page, "Add to another album").click();
  await getButton(page, /^New album “Saved”/).click();
  await expect(getButton(page, "Saved, 1 item")).toBeVisible();
});

test.describe("with a quota of 3 MB", () => {
  test.use({ serverOptions: { environment: { STORAGE_QUOTA_BYTES: String(3 * MEBIBYTE) } } });

  test("Storage full offers to free space, and Retry then succeeds", async ({ server, openApp }) => {
    const { owner, album } = await createSharedAlbum(server);
    const createLargePhoto = async () => Buffer.concat([await createTestImage()], 2 * MEBIBYTE);
    await binItem(owner, await addPhoto(owner, album, await createLargePhoto()));
    const page = await openApp(owner, `/albums/${album.id}`);
    await uploadFiles(page, [await createLargePhoto()]);
    await expect(getButton(page, "Upload failed: Storage full")).toBeVisible();
    await expect(getButton(page, "Free up space")).toBeVisible();
    await checkScreen(page, "album-storage-full");

    await owner.call(api.emptyAlbumBin, { params: { id: album.id } });
    await getButton(page, "Retry").click();
    await expect(getTiles(page)).toHaveCount(1);
  });
});

test("a photo dropped on the album is uploaded", async ({ server, openApp }) => {
  const { owner, album } = await createSharedAlbum(server);
  const page = await openApp(owner, `/albums/${album.id}`);
  await getButton(page, "Choose photos").waitFor();
  await checkScreen(page, "album-empty");
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], "cat.jpg", { type: "image/jpeg" }));
      return transfer;
    },
    [...(await createTestImage())],
  );
  await page.dispatchEvent("body", "drop", { dataTransfer });
  await expect(getTiles(page)).toHaveCount(1);
});
