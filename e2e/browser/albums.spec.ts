import {
  addPhoto,
  binItem,
  createAlbum,
  createSharedAlbum,
  listItemIds,
  setMember,
  setVisibility,
} from "@moonthread/backend/test/support/albums";
import { drawLandscape, SCENES } from "@moonthread/backend/test/support/landscapes";
import type { TestUser } from "@moonthread/backend/test/support/testServer";
import { api, type Album } from "@moonthread/core";

import { getVisibleText } from "../support/actions";
import { getButton, getTiles, uploadFiles } from "../support/albums";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

async function addLandscapes(user: TestUser, album: Album, count: number, firstSeed = 0) {
  const items = [];
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    items.push(await addPhoto(user, album, await drawLandscape(SCENES[seed % SCENES.length], seed, 640, 480)));
  }
  return items;
}

test("acceptance 7: a deleted photo appears in the recycle bin, and Restore returns it to the grid", async ({
  server,
  openApp,
}) => {
  const { owner, album } = await createSharedAlbum(server);
  await addLandscapes(owner, album, 8);
  const page = await openApp(owner, `/albums/${album.id}`);
  await expect(getTiles(page)).toHaveCount(8);
  await checkScreen(page, "album");

  await getButton(page, "Select").click();
  await page.getByRole("checkbox").first().click();
  await checkScreen(page, "album-select");
  await getButton(page, "Delete").click();
  await expect(getTiles(page)).toHaveCount(7);

  await getButton(page, "Recycle bin · 1").click();
  await expect(getVisibleText(page, "30 days left")).toBeVisible();
  await checkScreen(page, "album-bin");
  await getButton(page, /^Restore: Photo/).click();
  await getButton(page, "Back to the album").click();
  await expect(getTiles(page)).toHaveCount(8);
});

test("acceptance 8: a guest has no upload or delete controls, and can upload once made an admin", async ({
  server,
  openApp,
}) => {
  const [owner, guest] = [await server.createUser("Mei"), await server.createUser("小月亮呀")];
  const album = await createAlbum(owner);
  await addLandscapes(owner, album, 1);
  const [ownerPage, guestPage] = [await openApp(owner, `/albums/${album.id}/members`), await openApp(guest, "/albums")];
  await getButton(ownerPage, "Invite someone").click();
  await ownerPage.getByLabel("Search by nickname").fill("月亮");
  await getButton(ownerPage, "Add 小月亮呀").waitFor();
  await checkScreen(ownerPage, "album-add-member");
  await getButton(ownerPage, "Add 小月亮呀").click();
  await getButton(ownerPage, "Close").click();

  await getButton(guestPage, "Us, 1 item · by Mei").click();
  await getButton(guestPage, "Select").click();
  await expect(getButton(guestPage, "Download")).toBeVisible();
  await expect(getButton(guestPage, /^(Delete|Recycle bin)/)).toHaveCount(0);
  await getButton(guestPage, "Close").click();
  await expect(getButton(guestPage, /^Upload/)).toHaveCount(0);

  await getButton(ownerPage, "Manage 小月亮呀").click();
  await getButton(ownerPage, /^Make admin/).click();
  await uploadFiles(guestPage, [await drawLandscape("coast", 9, 640, 480)]);
  await expect(getTiles(guestPage)).toHaveCount(2);
  await expect(getVisibleText(ownerPage, "Admin · added 1 item")).toBeVisible();
  await checkScreen(ownerPage, "album-members");
});

test("a new album is shared with the partner in one tap, renamed, deleted and restored", async ({
  server,
  openApp,
}) => {
  const { userA, userB } = await server.createCouple();
  const page = await openApp(userA, "/albums");
  await getButton(page, "Start an album").waitFor();
  await checkScreen(page, "albums-empty");
  await getButton(page, "Start an album").click();
  await page.getByLabel("Album name").fill("Us");
  await page.getByRole("switch", { name: "Share with my partner" }).click();
  await checkScreen(page, "album-new");
  await getButton(page, "Create album").click();

  await getButton(page, "Album options").click();
  await getButton(page, "Rename").click();
  await page.getByLabel("Album name").fill("The two of us");
  await getButton(page, "Save").click();
  await expect.poll(async () => (await userB.call(api.listAlbums)).items).toMatchObject([{ name: "The two of us" }]);

  await getButton(page, "Album options").click();
  await getButton(page, "Delete album").click();
  await page
    .getByRole("dialog", { name: /^Delete/ })
    .getByRole("button", { name: "Delete album" })
    .click();
  await getButton(page, "Recently deleted").click();
  await getVisibleText(page, "0 items · 30 days left").waitFor();
  await checkScreen(page, "albums-deleted");
  await getButton(page, "Restore: The two of us").click();
  await getButton(page, "Back to Albums").click();
  await expect(getButton(page, "The two of us, 0 items · with Jun")).toBeVisible();
});

test("the grid shows own and shared albums, and a cover is chosen in the viewer", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  const guestAlbum = await createAlbum(userB, { name: "Ana's wedding by the sea 海边的婚礼" });
  await setMember(userB, guestAlbum, userA, "guest");
  await addLandscapes(userB, guestAlbum, 1, 3);
  await addLandscapes(userA, await createAlbum(userA, { name: "Night walks" }), 1, 1);
  await addLandscapes(userA, await createAlbum(userA, { name: "Island summer", visibility: "public" }), 1, 2);
  const album = await createAlbum(userA, { shareWithPartner: true });
  const [oldestItem] = await addLandscapes(userA, album, 2, 6);
  const page = await openApp(userA, "/albums");
  await getButton(page, "Island summer, 1 item · public").waitFor();
  await checkScreen(page, "albums");

  await getButton(page, "Us, 2 items · with Jun").click();
  await getTiles(page).first().click();
  await getButton(page, "Next").click();
  await checkScreen(page, "album-viewer");
  await getButton(page, "Set as cover").click();
  await expect
    .poll(async () => (await userA.call(api.getAlbum, { params: { id: album.id } })).coverKey)
    .toBe(oldestItem.media.objectKey);
});

test("a whole day is deleted and brought back with Undo", async ({ server, openApp }) => {
  const { owner, album } = await createSharedAlbum(server);
  server.clock.setTime(new Date().toISOString().replace(/T.*/, "T12:00:00Z"));
  await addLandscapes(owner, album, 3);
  const page = await openApp(owner, `/albums/${album.id}`);
  await getButton(page, "Select").click();
  await getButton(page, /^Select all/).click();
  await getButton(page, "Delete").click();
  await expect(getTiles(page)).toHaveCount(0);
  await getButton(page, "Undo").click();
  await expect(getTiles(page)).toHaveCount(3);
  await expect.poll(() => listItemIds(owner, album)).toHaveLength(3);
});

test("Delete forever asks first and frees the storage", async ({ server, openApp }) => {
  const { owner, album } = await createSharedAlbum(server);
  await binItem(owner, await addPhoto(owner, album));
  const page = await openApp(owner, `/albums/${album.id}/bin`);
  await getButton(page, /^Delete forever: Photo/).click();
  await getButton(page, "Delete forever").click();
  await expect(getVisibleText(page, "The bin is empty")).toBeVisible();
  expect((await owner.call(api.getMe)).storageUsedBytes).toBe(0);
});

test("a member's earlier uploads reach the public only after they agree, and leave open screens when it turns private", async ({
  server,
  openApp,
}) => {
  const { owner, admin, album } = await createSharedAlbum(server);
  await addLandscapes(admin, album, 2);
  await setVisibility(owner, album, "public");
  const adminPage = await openApp(admin, `/albums/${album.id}`);
  await getVisibleText(adminPage, "Mei made this album public").waitFor();
  await checkScreen(adminPage, "album-consent");
  await getButton(adminPage, "Show mine to everyone").click();
  await getButton(adminPage, "Show to everyone").click();
  await expect(getVisibleText(adminPage, "Mei made this album public")).toHaveCount(0);

  const strangerPage = await openApp(await server.createUser("Theo"), `/users/${owner.id}`);
  await getButton(strangerPage, "Us, 2 items · public").click();
  await expect(getTiles(strangerPage)).toHaveCount(2);
  await setVisibility(owner, album, "private");
  await expect(getVisibleText(strangerPage, "This isn't here any more")).toBeVisible();
});
