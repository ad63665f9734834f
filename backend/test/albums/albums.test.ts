import { randomUUID } from "node:crypto";

import { api, DAY_MS } from "@moonthread/core";
import { expect, test } from "vitest";

import { takeDownAlbum } from "../../src/albums/moderation";
import { runTransaction } from "../../src/database/transaction";
import {
  addPhoto,
  binItem,
  createAlbum,
  createSharedAlbum,
  listItemIds,
  setMember,
  setVisibility,
  uploadPhoto,
} from "../support/albums";
import { startServerForFile } from "../support/fixtures";
import { createTestImage } from "../support/media";
import { listAllItems } from "../support/square";

const server = await startServerForFile();
const stranger = await server.createUser();

test("concurrent creates with one clientId make one album", async () => {
  const { userA } = await server.createCouple();
  const body = { clientId: "same", name: "Us", visibility: "private", shareWithPartner: true } as const;
  await Promise.all([1, 2, 3].map(() => userA.call(api.createAlbum, { body })));
  expect((await userA.call(api.listAlbums)).items).toMatchObject([{ name: "Us", memberCount: 1 }]);
});

test("a late retry of a deleted album returns it, and leaves it deleted", async () => {
  const owner = await server.createUser();
  const album = await createAlbum(owner, { clientId: "retried" });
  await owner.call(api.deleteAlbum, { params: { id: album.id } });
  expect(await createAlbum(owner, { clientId: "retried" })).toEqual(album);
  expect((await owner.call(api.listAlbums)).items).toEqual([]);
});

test("an album shared with the partner is in their grid, with them as admin", async () => {
  const { userA, userB } = await server.createCouple();
  await createAlbum(userA, { shareWithPartner: true });
  expect((await userB.call(api.listAlbums)).items).toMatchObject([{ role: "admin", canUpload: true, canEdit: false }]);
});

test("sharing meant for a couple that has ended does not reach the next partner", async () => {
  const { userA, coupleId } = await server.createCouple();
  await userA.call(api.unpair);
  await server.pairUsers(userA, await server.createUser());
  expect(await createAlbum(userA, { shareWithPartner: true, coupleId })).toMatchObject({ memberCount: 0 });
});

test("the grid pages through every album once, newest first", async () => {
  const owner = await server.createUser();
  const expectedIds: string[] = [];
  for (let index = 0; index < 21; index++) expectedIds.unshift((await createAlbum(owner)).id);
  const firstPage = await owner.call(api.listAlbums);
  const secondPage = await owner.call(api.listAlbums, { query: { cursor: firstPage.nextCursor! } });
  expect([...firstPage.items, ...secondPage.items].map((album) => album.id)).toEqual(expectedIds);
});

test("the grid merges own and shared albums in order across pages", async () => {
  const { userA, userB } = await server.createCouple();
  const expectedIds: string[] = [];
  for (let index = 0; index < 45; index++) {
    const album = await createAlbum(index % 2 === 0 ? userA : userB, { shareWithPartner: true });
    expectedIds.unshift(album.id);
  }
  expect((await listAllItems(userA, api.listAlbums)).map((album) => album.id)).toEqual(expectedIds);
});

test("a profile lists public albums only, without their members", async () => {
  const { owner, album } = await createSharedAlbum(server, "public");
  await createAlbum(owner);
  const { items } = await stranger.call(api.listUserAlbums, { params: { id: owner.id } });
  expect(items).toMatchObject([{ id: album.id, role: null, memberCount: 0, firstMemberNickname: null }]);
});

test("the chosen cover gives way to the newest item while it is binned", async () => {
  const { owner, album } = await createSharedAlbum(server);
  const params = { id: album.id };
  const [older, newer] = [await addPhoto(owner, album), await addPhoto(owner, album)];
  expect(await owner.call(api.updateAlbum, { params, body: { coverItemId: older.id } })).toMatchObject({
    coverKey: older.media.objectKey,
  });
  await binItem(owner, older);
  expect(await owner.call(api.getAlbum, { params })).toMatchObject({ coverKey: newer.media.objectKey, itemCount: 1 });
});

test("an item of another album cannot be the cover", async () => {
  const { owner, album } = await createSharedAlbum(server, "public");
  const privateItem = await addPhoto(owner, await createAlbum(owner));
  const { status } = await owner.request(api.updateAlbum, {
    params: { id: album.id },
    body: { coverItemId: privateItem.id },
  });
  expect(status).toBe(404);
});

test("what an admin uploaded while the album was private is in no public list, count, cover or link", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const [ownerItem, adminItem] = [await addPhoto(owner, album), await addPhoto(admin, album)];
  await owner.call(api.updateAlbum, {
    params: { id: album.id },
    body: { visibility: "public", coverItemId: adminItem.id },
  });

  expect(await listItemIds(stranger, album)).toEqual([ownerItem.id]);
  expect(await stranger.call(api.getAlbum, { params: { id: album.id } })).toMatchObject({
    itemCount: 1,
    coverKey: ownerItem.media.objectKey,
  });
  expect((await stranger.request(api.getMediaLink, { params: { objectKey: adminItem.media.objectKey } })).status).toBe(
    404,
  );
});

test("only the uploader's own consent publishes those uploads", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const item = await addPhoto(admin, album);
  await setVisibility(owner, album, "public");
  await owner.call(api.publishAlbumUploads, { params: { id: album.id } });
  expect(await admin.call(api.getAlbum, { params: { id: album.id } })).toMatchObject({ myUnpublishedCount: 1 });

  await admin.call(api.publishAlbumUploads, { params: { id: album.id } });
  expect(await listItemIds(stranger, album)).toEqual([item.id]);
});

test("an upload chosen while the album was private stays for members when it arrives later", async () => {
  const { admin, album } = await createSharedAlbum(server, "public");
  const { objectKey } = await uploadPhoto(admin);
  await admin.call(api.addAlbumItem, {
    params: { id: album.id },
    body: { clientId: randomUUID(), objectKey, seenVisibility: "private" },
  });
  expect(await listItemIds(stranger, album)).toEqual([]);
});

test("a binned public photo that is uploaded again while the album is private stays for members", async () => {
  const { owner, admin, album } = await createSharedAlbum(server, "public");
  const bytes = await createTestImage();
  await binItem(admin, await addPhoto(admin, album, bytes));
  await setVisibility(owner, album, "private");
  await addPhoto(admin, album, bytes);
  await setVisibility(owner, album, "public");
  expect(await listItemIds(stranger, album)).toEqual([]);
});

test("members are notified when the album becomes public", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  await setVisibility(owner, album, "public");
  expect((await admin.call(api.listNotifications)).items[0]).toMatchObject({
    type: "albumPublished",
    targetId: album.id,
  });
});

test("the notification that an album is public is withdrawn when it is private again", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  await setVisibility(owner, album, "public");
  await setVisibility(owner, album, "private");
  expect((await admin.call(api.listNotifications)).items).toMatchObject([{ type: "albumInvite" }]);
});

test("making an album private ends the links that were handed out, and tells open screens", async () => {
  const { owner, album } = await createSharedAlbum(server, "public");
  const { media } = await addPhoto(owner, album);
  await server.waitForJobs();
  const { url } = await stranger.call(api.getMediaLink, { params: { objectKey: media.objectKey } });
  const socket = await stranger.openSocket();
  expect((await fetch(url)).status).toBe(200);

  await setVisibility(owner, album, "private");
  expect((await fetch(url)).status).toBe(404);
  expect(await socket.takeFrame("publicAlbum.narrowed")).toMatchObject({ albumId: album.id });
});

test("changes to a private album send nothing to anyone outside it", async () => {
  const socket = await stranger.openSocket();
  const { owner, album } = await createSharedAlbum(server);
  await binItem(owner, await addPhoto(owner, album));
  await owner.call(api.deleteAlbum, { params: { id: album.id } });
  expect(await socket.drainFrames()).toEqual([]);
});

test("a blocked user's uploads to someone else's album are hidden and not counted", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const guest = await server.createUser();
  await setMember(owner, album, guest, "guest");
  await addPhoto(admin, album);
  await guest.call(api.blockUser, { params: { id: admin.id } });
  expect(await listItemIds(guest, album)).toEqual([]);
  expect(await guest.call(api.getAlbum, { params: { id: album.id } })).toMatchObject({
    itemCount: 0,
    cover: null,
    memberCount: 1,
  });
});

test("an album that a moderator took down cannot become public again", async () => {
  const { owner, album } = await createSharedAlbum(server, "public");
  await runTransaction(server.context.database, (transaction) => takeDownAlbum(server.context, transaction, album.id));
  await expect(setVisibility(owner, album, "public")).rejects.toMatchObject({ code: "forbidden" });
});

test("a deleted album is gone for members, and comes back whole on day 29", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const item = await addPhoto(admin, album);
  await owner.call(api.deleteAlbum, { params: { id: album.id } });
  expect((await admin.call(api.listAlbums)).items).toEqual([]);

  server.clock.advanceTime(29 * DAY_MS);
  await server.runRecurringJob("purge_albums");
  expect((await owner.call(api.listDeletedAlbums)).items).toMatchObject([{ id: album.id, itemCount: 1, daysLeft: 1 }]);
  await owner.call(api.restoreAlbum, { params: { id: album.id } });
  expect(await listItemIds(admin, album)).toEqual([item.id]);
});

test("after 30 days a deleted album is purged and its owner's storage is freed", async () => {
  const { owner, album } = await createSharedAlbum(server);
  await addPhoto(owner, album);
  await owner.call(api.deleteAlbum, { params: { id: album.id } });
  server.clock.advanceTime(30 * DAY_MS);
  await server.runRecurringJob("purge_albums");
  expect((await owner.request(api.restoreAlbum, { params: { id: album.id } })).status).toBe(404);
  expect((await owner.call(api.getMe)).storageUsedBytes).toBe(0);
});

test("a barred owner's public album is restored as private", async () => {
  const owner = await server.createUser();
  const params = { id: (await createAlbum(owner, { visibility: "public" })).id };
  await owner.call(api.deleteAlbum, { params });
  await server.context.database
    .insertInto("posting_bars")
    .values({ user_id: owner.id, created_at: server.clock.now() })
    .execute();
  expect((await owner.call(api.restoreAlbum, { params })).visibility).toBe("private");
});
