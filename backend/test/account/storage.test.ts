import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { addPhoto, binItem, createAlbum, createSharedAlbum, uploadPhoto } from "../support/albums";
import { connectCouple, sendMessage } from "../support/chat";
import { startServerForFile } from "../support/fixtures";
import { createTestImage } from "../support/media";
import { createPhotoMemory } from "../support/memories";
import { withId } from "../support/square";
import type { TestClient } from "../support/TestClient";

const server = await startServerForFile();

async function listLocations(user: TestClient) {
  return (await user.call(api.getStorageUsage)).largestFiles.map((file) => file.location);
}

test("the categories add up to the figure that the quota enforces", async () => {
  const { userA: user, socketA } = await connectCouple(server);
  const album = await createAlbum(user);
  const item = await addPhoto(user, album, await createTestImage({ width: 400 }));
  const binnedItem = await addPhoto(user, album, await createTestImage({ width: 800 }));
  await binItem(user, binnedItem);
  const memory = await createPhotoMemory(user);
  const chatPhoto = await uploadPhoto(user, await createTestImage({ width: 1200 }));
  await sendMessage(socketA, { kind: "image", media: { objectKey: chatPhoto.objectKey } });
  const unattachedPhoto = await uploadPhoto(user, await createTestImage({ width: 1600 }));

  const usage = await user.call(api.getStorageUsage);
  expect(usage.bytesByCategory).toEqual({
    albums: item.media.sizeBytes,
    bin: binnedItem.media.sizeBytes,
    memories: memory.media[0].sizeBytes,
    chat: chatPhoto.sizeBytes,
    other: unattachedPhoto.sizeBytes,
  });
  expect(usage.usedBytes).toBe((await user.call(api.getMe)).storageUsedBytes);
  expect((await listLocations(user)).map(({ type }) => type)).toEqual(["chat", "albumBin", "album", "memory"]);
});

test("a deleted memory and a deleted album count as the bin and open in their lists", async () => {
  const user = await server.createUser();
  const album = await createAlbum(user);
  await addPhoto(user, album, await createTestImage({ width: 800 }));
  await user.call(api.deleteAlbum, withId(album));
  await user.call(api.deleteMemory, withId(await createPhotoMemory(user)));

  const { usedBytes, bytesByCategory } = await user.call(api.getStorageUsage);
  expect(bytesByCategory.bin).toBe(usedBytes);
  expect(await listLocations(user)).toEqual([{ type: "deletedAlbums" }, { type: "deletedMemories" }]);
});

test("an upload to someone else's album counts for the uploader only", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const item = await addPhoto(admin, album);
  expect(await listLocations(admin)).toEqual([{ type: "album", albumId: album.id, albumName: "Us", itemId: item.id }]);
  expect(await owner.call(api.getStorageUsage)).toMatchObject({ usedBytes: 0, largestFiles: [] });
});
