import { api, ApiError, type Album, type AlbumItem } from "@moonthread/core/base";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { createMediaRef, FakeUploadServer } from "../support/fakeMedia/FakeUploadServer";
import { createImageAsset, selectAssets } from "../support/fakeMedia/pickedAssets";
import { InMemoryServer } from "../support/InMemoryServer";
import { COUPLE, createPage, createUuid, PAIRED_USER, PARTNER } from "../support/records";
import { advanceTime, renderApp } from "../support/renderApp";

const ALBUM: Album = {
  id: createUuid(50),
  ownerId: PAIRED_USER.id,
  owner: PAIRED_USER,
  name: "Us",
  visibility: "private",
  coverKey: createUuid(900),
  cover: createMediaRef(),
  itemCount: 2,
  binnedItemCount: 0,
  myUploadCount: 2,
  myUnpublishedCount: 0,
  role: "owner",
  memberCount: 1,
  firstMemberNickname: "Jun",
  createdAt: "2024-05-20T12:00:00.000Z",
  canEdit: true,
  canUpload: true,
  canUseBin: true,
  canSeeMembers: true,
  canLeave: false,
  canReport: false,
  assignableRoles: ["guest", "admin"],
};
const ALBUM_PATH = `/albums/${ALBUM.id}`;

function createItem(index: number, takenAt = new Date(2024, 4, 20, 12), fields: Partial<AlbumItem> = {}): AlbumItem {
  return {
    id: createUuid(100 + index),
    albumId: ALBUM.id,
    uploaderId: PAIRED_USER.id,
    media: createMediaRef({ objectKey: createUuid(200 + index) }),
    takenAt: takenAt.toISOString(),
    deletedAt: null,
    daysLeft: null,
    canDeleteForever: false,
    createdAt: ALBUM.createdAt,
    ...fields,
  };
}

function createServer(items = [createItem(2), createItem(1)]) {
  return new InMemoryServer()
    .setHandler(api.listAlbums, () => createPage([ALBUM]))
    .setHandler(api.getAlbum, () => ALBUM)
    .setHandler(api.listAlbumItems, () => createPage(items));
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(200);
}

const countTiles = () => screen.queryAllByLabelText(/^Photo, /).length;

test("the grid shows storage used and each album's count and audience", async () => {
  await renderApp("/albums", { server: createServer() });
  expect(await screen.findByText("2 items · with Jun")).toBeOnTheScreen();
  expect(screen.getByText("0 MB of 50 GB")).toBeOnTheScreen();
});

test("a new album without a name is refused beside the field", async () => {
  await renderApp("/albums", { server: createServer() });
  await pressButton("New album");
  await pressButton("Create album");
  expect(screen.getByText("An album's name can't be empty.")).toBeOnTheScreen();
});

test("a new album shared with the partner names the current couple", async () => {
  const server = createServer().setHandler(api.createAlbum, () => ALBUM);
  await renderApp("/albums", { server });
  await pressButton("New album");
  fireEvent.changeText(screen.getByLabelText("Album name"), "Us");
  fireEvent.press(screen.getByRole("switch", { name: "Share with my partner" }));
  await pressButton("Create album");
  expect(server.listRequests(api.createAlbum)[0].body).toMatchObject({
    visibility: "private",
    shareWithPartner: true,
    coupleId: COUPLE.id,
  });
});

test("photos either side of local midnight are under different days", async () => {
  const items = [createItem(2, new Date(2024, 4, 21, 0, 5)), createItem(1, new Date(2024, 4, 20, 23, 55))];
  await renderApp(ALBUM_PATH, { server: createServer(items) });
  expect(await screen.findByText("Tue 21 May 2024")).toBeOnTheScreen();
  expect(screen.getByText("Mon 20 May 2024")).toBeOnTheScreen();
});

test("Upload asks the picker for originals and adds each file unchanged", async () => {
  let addedCount = 0;
  const server = createServer([]).setHandler(api.addAlbumItem, () => ({
    ...createItem(++addedCount),
    isDuplicate: false,
  }));
  const uploadServer = new FakeUploadServer(server);
  await renderApp(ALBUM_PATH, { server });
  selectAssets([createImageAsset(), createImageAsset()]);
  await pressButton("Upload photos and videos");

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: "current" }),
  );
  expect(uploadServer.receivedBodies.map((body) => JSON.parse(body.content).width)).toEqual([4032, 4032]);
  expect(countTiles()).toBe(2);
});

test("an upload over the quota stays in view with a way to free space", async () => {
  const server = createServer([]).setHandler(api.createUpload, () => {
    throw new ApiError("storage_full", "Storage full");
  });
  await renderApp(ALBUM_PATH, { server });
  selectAssets([createImageAsset()]);
  await pressButton("Upload photos and videos");
  expect(screen.getByRole("button", { name: "Upload failed: Storage full" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Free up space" })).toBeOnTheScreen();
});

test("an unsupported file states the reason and offers no Retry", async () => {
  const server = createServer([]).setHandler(api.createUpload, () => {
    throw new ApiError("unsupported_media", "That kind of file isn't supported.");
  });
  await renderApp(ALBUM_PATH, { server });
  selectAssets([createImageAsset()]);
  await pressButton("Upload photos and videos");
  expect(screen.getByRole("button", { name: "Upload failed: That kind of file isn't supported." })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

test("a refused delete brings the photo back", async () => {
  let refuseRequest: (error: Error) => void;
  const server = createServer().setHandler(
    api.binAlbumItems,
    () => new Promise((_resolve, reject) => (refuseRequest = reject)),
  );
  await renderApp(ALBUM_PATH, { server });
  fireEvent((await screen.findAllByLabelText(/^Photo, /))[0], "longPress");
  await pressButton("Delete");
  expect(countTiles()).toBe(1);

  refuseRequest(new ApiError("forbidden", "Only the album's owner and admins can delete and restore."));
  await advanceTime(200);
  expect(countTiles()).toBe(2);
});

test("the upload control disappears when the role changes", async () => {
  const { server } = await renderApp(ALBUM_PATH, { server: createServer() });
  await screen.findByRole("button", { name: "Upload photos and videos" });
  server.setHandler(api.getAlbum, () => ({ ...ALBUM, role: "guest", canUpload: false }));
  act(() => server.pushFrame({ type: "album.changed", albumId: ALBUM.id }));
  await advanceTime(200);
  expect(screen.queryByRole("button", { name: "Upload photos and videos" })).toBeNull();
});

test("leaving says where the member's uploads go", async () => {
  const member = {
    albumId: ALBUM.id,
    userId: PAIRED_USER.id,
    user: PAIRED_USER,
    uploadCount: 2,
    canChangeRole: false,
    canRemove: false,
  };
  const server = createServer()
    .setHandler(api.getAlbum, () => ({ ...ALBUM, owner: PARTNER, role: "admin", canLeave: true }))
    .setHandler(api.listAlbumMembers, () => createPage([{ ...member, role: "admin" }]));
  await renderApp(`${ALBUM_PATH}/members`, { server });
  await screen.findByText("Admin · added 2 items");
  await pressButton("Leave");
  expect(screen.getByText("The 2 items you added will move to a private album of your own.")).toBeOnTheScreen();
});

test("the recycle bin offers Delete forever only where the server allows it", async () => {
  const items = [true, false].map((canDeleteForever, index) =>
    createItem(index, undefined, { daysLeft: 12, canDeleteForever }),
  );
  await renderApp(`${ALBUM_PATH}/bin`, {
    server: createServer().setHandler(api.listAlbumBin, () => createPage(items)),
  });
  expect(await screen.findAllByText("12 days left")).toHaveLength(2);
  expect(screen.getAllByRole("button", { name: /^Delete forever/ })).toHaveLength(1);
});

test("restoring a deleted public album says first that it will be public", async () => {
  const deletedAlbum = { ...ALBUM, visibility: "public", deletedAt: ALBUM.createdAt, daysLeft: 3 } as const;
  const server = new InMemoryServer().setHandler(api.listDeletedAlbums, () => createPage([deletedAlbum]));
  await renderApp("/albums/deleted", { server });
  await pressButton("Restore: Us");
  expect(screen.getByRole("button", { name: "Restore as public" })).toBeOnTheScreen();
  expect(server.listRequests(api.restoreAlbum)).toEqual([]);
});
