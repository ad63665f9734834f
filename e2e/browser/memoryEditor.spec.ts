import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { corpusDirectory } from "@moonthread/backend/test/support/corpus";
import { createTestImage } from "@moonthread/backend/test/support/media";
import { createMemory, editMemory, listHomeTexts } from "@moonthread/backend/test/support/memories";
import { api } from "@moonthread/core";

import { getVisibleText } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";
import { addPhotos, getTextField, openNewMemory } from "../support/memoryEditor";

/** Landscape pixels with Exif orientation 6: a real phone's photo where the corpus is available. */
function loadRotatedPhoto() {
  return corpusDirectory
    ? readFile(join(corpusDirectory, "media/jpeg-orientation-6-portrait.jpg"))
    : createTestImage({ width: 640, height: 480, orientation: 6 });
}

test("acceptance 3: a partner-only photo reaches B's open Home upright, and C cannot find it", async ({
  server,
  openApp,
}) => {
  const { userA, userB } = await server.createCouple();
  const userC = await server.createUser();
  await createMemory(userA, { text: "For everyone", visibility: "public" });
  const [pageA, pageB] = [await openApp(userA), await openApp(userB)];
  await getVisibleText(pageB, "For everyone").waitFor();
  await openNewMemory(pageA);
  await getTextField(pageA).fill("Just for you");
  await addPhotos(pageA, [await loadRotatedPhoto()]);
  await pageA.getByRole("button", { name: "Save for the two of us" }).click();

  const photo = pageB.getByRole("link", { name: "Just for you" }).locator('img[src*="/api/files/"]');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalHeight / image.naturalWidth))
    .toBeGreaterThan(1.2);

  const [{ id, media }] = (await userA.call(api.listMemories)).items;
  expect((await userC.request(api.getMemory, { params: { id } })).status).toBe(404);
  expect((await userC.request(api.getMediaLink, { params: { objectKey: media[0].objectKey } })).status).toBe(404);
  const pageC = await openApp(userC);
  for (const path of ["/square", `/users/${userA.id}`]) {
    await pageC.goto(path);
    await expect(pageC.getByTestId("memory-card")).toHaveText([/For everyone/]);
  }
});

test("a draft keeps its text and reordered photos through a reload, and asks before going public", async ({
  server,
  openApp,
}) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, "/memories/new");
  await getTextField(page).fill("Our first try at dumplings.");
  await addPhotos(page, await Promise.all([100, 200, 300].map((width) => createTestImage({ width }))));
  await page.getByRole("button", { name: "View or move photo 3" }).click();
  await page.getByRole("button", { name: "Move to the front" }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await checkScreen(page, "memory-editor");

  await page.reload();
  await page.getByRole("button", { name: "Remove photo 2" }).click();
  await page.getByRole("radio", { name: /^Everyone/ }).click();
  await page.getByRole("button", { name: "Save for everyone" }).click();
  await page.getByRole("button", { name: "Yes, make it public" }).click();
  await expect
    .poll(async () => (await userA.call(api.listSquare)).items)
    .toMatchObject([{ text: "Our first try at dumplings.", media: [{ width: 300 }, { width: 200 }] }]);
});

test("saving with the photo's date scrolls Home to that memory on a later page", async ({ server, openApp }) => {
  const user = await server.createUser();
  await Promise.all(Array.from({ length: 50 }, (_, index) => createMemory(user, { date: `${1970 + index}-01-01` })));
  const page = await openApp(user);
  await openNewMemory(page);
  await getTextField(page).fill("An old photo");
  await addPhotos(page, [await createTestImage({ takenAt: "1990-05-20T12:00:00Z" })]);
  await page.getByRole("button", { name: "Use the photo's date" }).click();
  await page.getByRole("button", { name: "Save just for me" }).click();
  await expect(page.getByRole("link", { name: "An old photo" })).toBeInViewport();
});

test("an offline edit that has become stale comes back as a draft, and saves after review", async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const memory = await createMemory(user, { text: "The original" });
  const page = await openApp(user);
  await page.getByRole("button", { name: "Memory options" }).click();
  await page.getByRole("button", { name: "Edit" }).click();
  await getTextField(page).fill("From the phone");
  await page.context().setOffline(true);
  await getVisibleText(page, "Offline").waitFor();
  await page.getByRole("button", { name: "Save just for me" }).click();
  await getVisibleText(page, "Sending when you're back online").waitFor();

  await editMemory(user, memory, { text: "From the tablet" });
  await page.context().setOffline(false);
  await expect(page.getByTestId("unsent-memory")).toContainText("From the phone");
  await checkScreen(page, "home-stale-edit");
  await page.getByRole("button", { name: "Review" }).click();
  await expect(getTextField(page)).toHaveValue("From the phone");
  await expect(getVisibleText(page, "From the tablet")).toBeVisible();
  await checkScreen(page, "memory-edit-review");
  await page.getByRole("button", { name: "Save just for me" }).click();
  await expect.poll(() => listHomeTexts(user)).toEqual(["From the phone"]);
});
