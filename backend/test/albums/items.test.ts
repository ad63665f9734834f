import { api, DAY_MS, MEBIBYTE } from "@moonthread/core";
import { expect, test } from "vitest";

import {
  addPhoto,
  addUpload,
  binItem,
  createAlbum,
  createSharedAlbum,
  listItemIds,
  listItems,
  uploadPhoto,
} from "../support/albums";
import { connectCouple, sendMessage } from "../support/chat";
import { startServerForFile, startServerForTest } from "../support/fixtures";
import { createTestImage, createTestVideo, downloadMedia, putBytes } from "../support/media";
import type { TestUser } from "../support/testServer";

const server = await startServerForFile();

async function getStorageUsed(user: TestUser) {
  return (await user.call(api.getMe)).storageUsedBytes;
}

async function createImageOfSize(sizeBytes: number) {
  return Buffer.concat([await createTestImage()], sizeBytes);
}

test("items page by date taken, each once, also when many share an instant", async () => {
  const { owner, album } = await createSharedAlbum(server);
  const instants = Array.from({ length: 24 }, (_, index) => `202${index % 3}-05-20T12:00:00.000Z`);
  await Promise.all(instants.map(async (takenAt) => addPhoto(owner, album, await createTestImage({ takenAt }))));
  const items = await listItems(owner, album);
  expect(items.map((item) => item.takenAt)).toEqual(instants.sort().reverse());
  expect(new Set(items.map((item) => item.id)).size).toBe(24);
});

test("endCursor ends the list where a page ended, also after an insertion into that page", async () => {
  const { owner, album } = await createSharedAlbum(server);
  const addPhotoOfYear = async (year: number) =>
    addPhoto(owner, album, await createTestImage({ takenAt: `${year}-05-20T12:00:00.000Z` }));
  const [newestItem, boundaryItem] = await Promise.all([2023, 2021, 2020].map(addPhotoOfYear));
  const params = { id: album.id };
  const { nextCursor } = await owner.call(api.listAlbumItems, { params, query: { limit: 2 } });
  const insertedItem = await addPhotoOfYear(2022);
  expect(await owner.call(api.listAlbumItems, { params, query: { endCursor: nextCursor } })).toMatchObject({
    items: [{ id: newestItem.id }, { id: insertedItem.id }, { id: boundaryItem.id }],
    nextCursor: null,
  });
});

test("a malformed endCursor is refused", async () => {
  const { owner, album } = await createSharedAlbum(server);
  const request = owner.call(api.listAlbumItems, { params: { id: album.id }, query: { endCursor: "malformed" } });
  await expect(request).rejects.toMatchObject({ code: "invalid_input" });
});

test("a file that is already in the album is pointed out and not stored twice", async () => {
  const { owner, album } = await createSharedAlbum(server);
  const bytes = await createTestImage();
  const results = await Promise.all([1, 2, 3].map(() => addPhoto(owner, album, bytes)));
  expect(results.map((item) => item.isDuplicate).sort()).toEqual([false, true, true]);
  expect(await listItemIds(owner, album)).toEqual([results[0].id]);
  expect(await getStorageUsed(owner)).toBe(bytes.length);
});

test("a binned copy or a retry never makes an upload vanish or appear twice", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const bytes = await createTestImage();
  await binItem(owner, await addPhoto(owner, album, bytes));

  const upload = await uploadPhoto(owner, bytes);
  const item = await addUpload(owner, album, upload);
  expect(await addUpload(owner, album, upload)).toMatchObject({ id: item.id, isDuplicate: false });
  const adminItem = await addPhoto(admin, album);
  expect(await listItemIds(owner, album)).toEqual([adminItem.id, item.id]);
});

test("a late retry does not restore an item that was binned since", async () => {
  const { owner, album } = await createSharedAlbum(server);
  const upload = await uploadPhoto(owner);
  await binItem(owner, await addUpload(owner, album, upload));
  await addUpload(owner, album, upload);
  expect(await listItemIds(owner, album)).toEqual([]);
});

test("the bin counts down from 30 days, and binning again does not restart it", async () => {
  const { owner, album } = await createSharedAlbum(server);
  const item = await addPhoto(owner, album);
  await binItem(owner, item);
  expect(await listItems(owner, album, api.listAlbumBin)).toMatchObject([{ id: item.id, daysLeft: 30 }]);

  server.clock.advanceTime(29 * DAY_MS);
  await binItem(owner, item);
  await server.runRecurringJob("purge_albums");
  expect(await listItems(owner, album, api.listAlbumBin)).toMatchObject([{ id: item.id, daysLeft: 1 }]);
});

test("an item cannot be binned through another album", async () => {
  const { owner, admin, album } = await createSharedAlbum(server, "public");
  const item = await addPhoto(owner, await createAlbum(owner, { visibility: "public" }));
  await expect(binItem(admin, { id: item.id, albumId: album.id })).rejects.toMatchObject({ code: "not_found" });
});

test("deleting forever skips an item that is not in the bin", async () => {
  const { owner, album } = await createSharedAlbum(server);
  const item = await addPhoto(owner, album);
  await owner.call(api.purgeAlbumItems, { params: { id: album.id }, body: { itemIds: [item.id] } });
  expect(await listItemIds(owner, album)).toEqual([item.id]);
});

test("an admin who empties the bin deletes only their own uploads", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const itemIds = [(await addPhoto(owner, album)).id, (await addPhoto(admin, album)).id];
  await admin.call(api.binAlbumItems, { params: { id: album.id }, body: { itemIds } });
  await admin.call(api.emptyAlbumBin, { params: { id: album.id } });
  expect(await listItems(admin, album, api.listAlbumBin)).toMatchObject([{ id: itemIds[0], canDeleteForever: false }]);
  expect(await getStorageUsed(admin)).toBe(0);
});

test("an uploader is told once when someone else bins their items", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const itemIds = [(await addPhoto(owner, album)).id, (await addPhoto(owner, album)).id];
  await admin.call(api.binAlbumItems, { params: { id: album.id }, body: { itemIds } });
  expect((await owner.call(api.listNotifications)).items).toMatchObject([
    { type: "albumItemBinned", targetId: album.id },
  ]);
});

test("storage counts binned items, and is freed exactly once by delete forever and by the purge", async () => {
  const limitedServer = await startServerForTest({ environment: { STORAGE_QUOTA_BYTES: String(10 * MEBIBYTE) } });
  const { owner, album } = await createSharedAlbum(limitedServer);
  const addPhotoOfSize = async (sizeBytes: number) => addPhoto(owner, album, await createImageOfSize(sizeBytes));
  const items = [await addPhotoOfSize(4 * MEBIBYTE), await addPhotoOfSize(4 * MEBIBYTE)];
  for (const item of items) await binItem(owner, item);
  expect(await getStorageUsed(owner)).toBe(8 * MEBIBYTE);
  await expect(addPhotoOfSize(9 * MEBIBYTE)).rejects.toThrow("Storage full");

  await owner.call(api.purgeAlbumItems, { params: { id: album.id }, body: { itemIds: [items[0].id] } });
  expect(await getStorageUsed(owner)).toBe(4 * MEBIBYTE);

  limitedServer.clock.advanceTime(30 * DAY_MS);
  await Promise.all([1, 2].map(() => limitedServer.runRecurringJob("purge_albums")));
  expect(await getStorageUsed(owner)).toBe(0);
  await addPhotoOfSize(9 * MEBIBYTE);
  expect(await getStorageUsed(owner)).toBe(9 * MEBIBYTE);
});

test("of a resumed and an abandoned upload, members see one complete video and the uploader pays for that one", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const bytes = await createTestVideo({ sizeBytes: 20 * MEBIBYTE });
  const body = { kind: "video", sizeBytes: bytes.length } as const;
  const [resumed, abandoned] = [
    await owner.call(api.createUpload, { body }),
    await owner.call(api.createUpload, { body }),
  ];
  const sendPart = ({ uploadUrl, partSizeBytes }: typeof resumed, index: number) =>
    putBytes(`${uploadUrl}/parts/${index}`, bytes.subarray(index * partSizeBytes, (index + 1) * partSizeBytes));

  await sendPart(abandoned, 0);
  for (const index of [0, 1, 2]) {
    await expect(addUpload(owner, album, resumed)).rejects.toMatchObject({ code: "conflict" });
    await sendPart(resumed, index);
  }
  await owner.call(api.completeUpload, { params: { objectKey: resumed.objectKey } });
  const item = await addUpload(owner, album, resumed);
  server.clock.advanceTime(2 * DAY_MS);
  await server.runRecurringJob("release_abandoned_uploads");

  expect(await listItemIds(admin, album)).toEqual([item.id]);
  expect((await downloadMedia(owner, resumed.objectKey, "original")).equals(bytes)).toBe(true);
  expect(await getStorageUsed(owner)).toBe(bytes.length);
});

test("a chat photo saved to an album outlives the message", async () => {
  const { userA, userB, socketA } = await connectCouple(server);
  const { objectKey } = await uploadPhoto(userA);
  const message = await sendMessage(socketA, { kind: "image", media: { objectKey } });
  const expectedBytes = await downloadMedia(userB, objectKey);
  const copy = await userB.call(api.copyMedia, { params: { objectKey }, body: { clientId: "save" } });
  const item = await addUpload(userB, await createAlbum(userB), copy);

  await userA.call(api.unsendMessage, { params: { id: message.id } });
  await server.waitForJobs();
  expect(await downloadMedia(userB, item.media.objectKey)).toEqual(expectedBytes);
});

test("someone else's binned copy of a file does not replace a new upload of it", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const bytes = await createTestImage();
  await binItem(admin, await addPhoto(admin, album, bytes));
  const item = await addPhoto(owner, album, bytes);
  await owner.call(api.removeAlbumMember, { params: { id: album.id, userId: admin.id } });
  expect(await listItemIds(owner, album)).toEqual([item.id]);
});

test("opening an album leaves the notification about a binned upload unread", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  await binItem(admin, await addPhoto(owner, album));
  await owner.call(api.markNotificationsRead, { body: { targetId: album.id } });
  expect(await owner.call(api.countUnreadNotifications)).toEqual({ count: 1 });
});
