import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { addPhoto, binItem, createAlbum, createSharedAlbum } from "../support/albums";
import { startServerForFile } from "../support/fixtures";
import { withId } from "../support/square";
import type { TestUser } from "../support/testServer";

const server = await startServerForFile();

async function listBinNotifications(user: TestUser) {
  return (await user.call(api.listNotifications)).items.filter(({ type }) => type === "albumItemBinned");
}

test("an uploader who has read one notification is told of the next binned item", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  await binItem(admin, await addPhoto(owner, album));
  await owner.call(api.markNotificationsRead, { body: {} });
  await binItem(admin, await addPhoto(owner, album));
  expect(await listBinNotifications(owner)).toMatchObject([{ read: false }]);
});

test.each([
  ["an unpairing", (actor: TestUser) => actor.call(api.unpair)],
  ["a block", (actor: TestUser, uploader: TestUser) => actor.call(api.blockUser, withId(uploader))],
  ["an account deletion", (actor: TestUser) => actor.call(api.deleteMe)],
])("after %s, the notification opens the album that now holds the binned upload", async (_name, endMembership) => {
  const { userA: owner, userB: uploader } = await server.createCouple();
  const album = await createAlbum(owner, { shareWithPartner: true });
  await binItem(owner, await addPhoto(uploader, album));
  await endMembership(owner, uploader);
  await server.waitForJobs();

  const [ownAlbum] = (await uploader.call(api.listAlbums)).items;
  expect(await listBinNotifications(uploader)).toMatchObject([{ path: `/albums/${ownAlbum.id}`, read: false }]);
});

test("after a block, the notification stays and does not name the blocker", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  await binItem(admin, await addPhoto(owner, album));
  await admin.call(api.blockUser, withId(owner));
  expect(await listBinNotifications(owner)).toMatchObject([
    { actor: null, message: "Something you uploaded was moved to the recycle bin" },
  ]);
});
