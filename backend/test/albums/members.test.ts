import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { deleteUserData } from "../../src/albums/deletion";
import { runTransaction } from "../../src/database/transaction";
import {
  addPhoto,
  addUpload,
  binItem,
  createAlbum,
  createSharedAlbum,
  listItemIds,
  setMember,
  uploadPhoto,
} from "../support/albums";
import { startServerForFile } from "../support/fixtures";

const server = await startServerForFile();

type SharedAlbum = Awaited<ReturnType<typeof createSharedAlbum>>;

function removeAdmin({ owner, admin, album }: SharedAlbum) {
  return owner.call(api.removeAlbumMember, { params: { id: album.id, userId: admin.id } });
}

function deleteAlbumData(userId: string) {
  return runTransaction(server.context.database, (transaction) => deleteUserData(server.context, transaction, userId));
}

const MEMBERSHIP_ENDINGS: Record<string, (shared: SharedAlbum) => Promise<unknown>> = {
  "the owner removes them": removeAdmin,
  "they leave": ({ admin, album }) => admin.call(api.removeAlbumMember, { params: { id: album.id, userId: admin.id } }),
  "the owner blocks them": ({ owner, admin }) => owner.call(api.blockUser, { params: { id: admin.id } }),
  "they block the owner": ({ owner, admin }) => admin.call(api.blockUser, { params: { id: owner.id } }),
  "the owner's account is deleted": ({ owner }) => deleteAlbumData(owner.id),
  async "they unpair from the owner"({ owner, admin }) {
    await server.pairUsers(owner, admin);
    await admin.call(api.unpair);
  },
  async "the album is purged"({ owner, album }) {
    await owner.call(api.deleteAlbum, { params: { id: album.id } });
    await owner.call(api.purgeAlbum, { params: { id: album.id } });
  },
};

test.each(Object.entries(MEMBERSHIP_ENDINGS))(
  "a member keeps their uploads in a private album when %s",
  async (_name, endMembership) => {
    const shared = await createSharedAlbum(server, "public");
    const { owner, admin, album } = shared;
    const [item, binnedItem] = [await addPhoto(admin, album), await addPhoto(admin, album)];
    await addPhoto(owner, album);
    await binItem(owner, binnedItem);

    await endMembership(shared);

    const { items: albums } = await admin.call(api.listAlbums);
    expect(albums).toMatchObject([
      { ownerId: admin.id, visibility: "private", memberCount: 0, itemCount: 1, binnedItemCount: 1 },
    ]);
    expect(await listItemIds(admin, albums[0])).toEqual([item.id]);
    expect((await owner.request(api.getMediaLink, { params: { objectKey: item.media.objectKey } })).status).toBe(404);
  },
);

test("a removed member's upload in progress is refused, and nobody is charged for it", async () => {
  const shared = await createSharedAlbum(server);
  const { owner, admin, album } = shared;
  const upload = await uploadPhoto(admin);
  await removeAdmin(shared);

  await expect(addUpload(admin, album, upload)).rejects.toMatchObject({ code: "not_found" });
  for (const user of [owner, admin]) expect((await user.call(api.getMe)).storageUsedBytes).toBe(0);
});

test("a removed member's devices are told, and the album leaves their grid", async () => {
  const shared = await createSharedAlbum(server);
  const socket = await shared.admin.openSocket();
  await removeAdmin(shared);
  expect(await socket.takeFrame("album.narrowed")).toMatchObject({ albumId: shared.album.id });
  expect((await shared.admin.call(api.listAlbums)).items).toEqual([]);
});

test("uploads that race with the uploader's removal never stay in the album", async () => {
  const shared = await createSharedAlbum(server);
  const { owner, admin, album } = shared;
  const uploads = await Promise.all(Array.from({ length: 8 }, () => uploadPhoto(admin)));
  await Promise.allSettled(
    uploads.flatMap((upload, index) => [addUpload(admin, album, upload), index === 3 && removeAdmin(shared)]),
  );
  expect(await listItemIds(owner, album)).toEqual([]);
});

test("an invitation that races with a block leaves no membership", async () => {
  const [owner, guest] = [await server.createUser(), await server.createUser()];
  const albums = await Promise.all(Array.from({ length: 6 }, () => createAlbum(owner)));
  const params = { id: owner.id };
  await Promise.allSettled(
    albums.flatMap((album, index) => [
      setMember(owner, album, guest, "guest"),
      index === 2 && guest.call(api.blockUser, { params }),
    ]),
  );
  await guest.call(api.unblockUser, { params });
  expect((await guest.call(api.listAlbums)).items).toEqual([]);
});

test("an admin cannot add someone whom the owner has blocked", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const blockedUser = await server.createUser();
  await owner.call(api.blockUser, { params: { id: blockedUser.id } });
  await expect(setMember(admin, album, blockedUser, "guest")).rejects.toMatchObject({ code: "not_found" });
});

test("an admin cannot make the owner a guest", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  await expect(setMember(admin, album, owner, "guest")).rejects.toMatchObject({ code: "forbidden" });
});

test("a new member is notified once, and not again when their role changes", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  await setMember(owner, album, admin, "guest");
  expect((await admin.call(api.listNotifications)).items).toMatchObject([{ type: "albumInvite", targetId: album.id }]);
});

test("deleting a member's account removes their uploads and corrects the album's count", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  await addPhoto(admin, album);
  await deleteAlbumData(admin.id);
  expect(await owner.call(api.getAlbum, { params: { id: album.id } })).toMatchObject({ itemCount: 0, memberCount: 0 });
  expect((await admin.call(api.getMe)).storageUsedBytes).toBe(0);
});
