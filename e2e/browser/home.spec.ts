import { createPhotoMemory, editMemory, listHomeTexts } from "@moonthread/backend/test/support/memories";
import { api } from "@moonthread/core";

import { getVisibleText, signUp } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

test("acceptance 1: a new account has an empty Home with the first-memory prompt", async ({ server, openApp }) => {
  const page = await openApp(null);
  await signUp(page, server, "Mei");
  await expect(getVisibleText(page, "Record your first memory")).toBeInViewport();
  await checkScreen(page, "home-empty");
});

test("a page of Home needs no further API call for any memory, author or picture", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  const { id, authorId, media } = await createPhotoMemory(userB, { visibility: "public" });
  const page = await openApp(userA);
  await page.getByTestId("memory-card").locator('img[src*="/api/files/"]').waitFor();
  await page.waitForLoadState("networkidle");

  const urls = await page.evaluate(() => performance.getEntriesByType("resource").map((entry) => entry.name));
  const apiUrls = urls.filter((url) => /\/api\/(?!files\/)/.test(url));
  expect(apiUrls).toContain(`${server.url}/api/memories`);
  expect(apiUrls.join()).not.toMatch(new RegExp([id, authorId, media[0].objectKey].join("|")));
});

test("memories found by a search are shared together, and then appear in See it as", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  for (const text of ["The ferry out", "The ferry home", "A gift idea"]) await createPhotoMemory(userA, { text });
  const page = await openApp(userA);
  await page.getByRole("button", { name: "Search and filter memories" }).click();
  await page.getByRole("radio", { name: "Only me" }).click();
  await page.getByRole("textbox", { name: "Search memories" }).fill("ferry");
  await expect(getVisibleText(page, "A gift idea")).toBeHidden();
  await expect(page.getByTestId("memory-card")).toHaveCount(2);
  await checkScreen(page, "home-search");

  await page.getByRole("button", { name: "Select memories" }).click();
  await page.getByRole("button", { name: "Select all" }).click();
  await checkScreen(page, "home-selection");
  await page.getByRole("button", { name: "Change who can see" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Just us/ })
    .click();
  await expect.poll(() => listHomeTexts(userB)).toEqual(["The ferry home", "The ferry out"]);

  await page.goto("/memories/preview");
  await expect(page.getByTestId("memory-card")).toHaveCount(2);
  await checkScreen(page, "memory-preview");
  await page.getByRole("radio", { name: "Anyone" }).click();
  await expect(getVisibleText(page, "Nothing to see")).toBeVisible();
});

test("a narrowed memory leaves the partner's open viewer, Home and stored cache", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  const memory = await createPhotoMemory(userA, { text: "gift idea", visibility: "partner" });
  const page = await openApp(userB);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.getByRole("link", { name: "gift idea" }).click();
  await checkScreen(page, "memory-detail");
  await page.getByRole("button", { name: "Open photo 1 of 1" }).click();
  await expect(page.getByRole("dialog", { name: "Viewer" })).toBeVisible();
  await expect.poll(readStorage).toContain("gift idea");

  await editMemory(userA, memory, { visibility: "private" });
  await expect(getVisibleText(page, "This isn't here any more")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await page.getByRole("button", { name: "Go back" }).click();
  await expect(getVisibleText(page, "Record your first memory")).toBeVisible();
  await expect.poll(readStorage).not.toMatch(new RegExp(`gift idea|${memory.media[0].objectKey}`));
});

test("a deleted memory comes back through Undo, and through Recently deleted", async ({ server, openApp }) => {
  const user = await server.createUser();
  const { id } = await createPhotoMemory(user, { text: "The ferry" });
  const page = await openApp(user);
  await page.getByRole("button", { name: "Memory options" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(getVisibleText(page, "The ferry")).toBeHidden();
  await expect(getVisibleText(page, "Record your first memory")).toBeInViewport();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(getVisibleText(page, "The ferry")).toBeVisible();

  await user.call(api.deleteMemory, { params: { id } });
  await page.getByRole("button", { name: "Story options" }).click();
  await page.getByRole("button", { name: /^Recently deleted/ }).click();
  await getVisibleText(page, "Only me · 30 days left").waitFor();
  await checkScreen(page, "memory-deleted");
  await page.getByRole("button", { name: "Restore" }).click();
  await expect.poll(() => listHomeTexts(user)).toEqual(["The ferry"]);
});
