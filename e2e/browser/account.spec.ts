import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { pathToFileURL } from "node:url";

import { addPhoto, createAlbum, uploadPhoto } from "@moonthread/backend/test/support/albums";
import { connectCouple, sendMessage } from "@moonthread/backend/test/support/chat";
import { createPhotoMemory } from "@moonthread/backend/test/support/memories";
import { readArchive } from "@moonthread/backend/test/support/readArchive";
import { api } from "@moonthread/core";
import type { Page } from "@playwright/test";

import { getVisibleText } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

async function downloadExport(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: "Download export" }).click(),
  ]);
  await expect(getVisibleText(page, "Your export is ready")).toBeVisible();
  return readArchive(await readFile(await download.path()));
}

test("storage lists the largest files, and each opens where it lives", async ({ server, openApp }) => {
  const { userA, socketA } = await connectCouple(server);
  await addPhoto(userA, await createAlbum(userA, { name: "Kyoto" }));
  await createPhotoMemory(userA, { text: "First snow" });
  const { objectKey } = await uploadPhoto(userA);
  await sendMessage(socketA, { kind: "image", media: { objectKey } });
  const page = await openApp(userA, "/me");
  await page.getByRole("button", { name: /^Storage/ }).click();
  await expect(page.getByRole("button", { name: "Photo in “Kyoto”" })).toBeVisible();
  await checkScreen(page, "storage");

  await page.getByRole("button", { name: "Photo in a memory" }).click();
  await expect(getVisibleText(page, "First snow")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Photo in your chat" }).click();
  await expect(page.getByRole("tab", { name: /^Chat/, selected: true })).toBeVisible();
});

test("the downloaded keepsake opens from disk, and markup in a memory stays text", async ({
  server,
  openApp,
}, testInfo) => {
  const markup = "<h1>Hello</h1><script>document.body.remove()</script>";
  const { userA } = await server.createCouple();
  await createPhotoMemory(userA, { text: markup });
  const page = await openApp(userA, "/me/export");
  await page.getByRole("button", { name: "Download export" }).waitFor();
  await checkScreen(page, "export");
  const entries = await downloadExport(page);
  await checkScreen(page, "export-finished");

  for (const [path, content] of Object.entries(entries)) {
    await mkdir(testInfo.outputPath(dirname(path)), { recursive: true });
    await writeFile(testInfo.outputPath(path), content);
  }
  await page.goto(pathToFileURL(testInfo.outputPath("index.html")).href);
  await page.context().setOffline(true);
  await expect(page.getByRole("heading", { name: "Mei & Jun" })).toBeVisible();
  await page.getByRole("link", { name: "Memories" }).click();
  await expect(page.getByText(markup)).toBeVisible();
  await expect(page.getByRole("img", { name: "Photo" })).not.toHaveJSProperty("naturalWidth", 0);
  await checkScreen(page, "keepsake");
});

test("a closed chat exports from its own screen", async ({ server, openApp }) => {
  const { userA, userB, socketB, coupleId } = await connectCouple(server);
  await sendMessage(socketB, "Take care");
  await userB.call(api.unpair);
  const page = await openApp(userA, `/chat/closed/${coupleId}`);
  await page.getByRole("button", { name: "Export" }).click();
  const entries = await downloadExport(page);
  expect(String(entries["chats/1-Jun/page-1.html"])).toContain("Take care");
  expect(Object.keys(entries)).not.toContain("memories/data.json");
});

test("deleting the account takes a fresh code, clears the browser and leaves the partner a closed chat", async ({
  server,
  openApp,
}) => {
  const { userA, userB } = await server.createCouple();
  const [page, partnerPage] = [await openApp(userA, "/me/delete"), await openApp(userB, "/me")];
  await expect(getVisibleText(page, "You and Jun are unpaired")).toBeVisible();
  await checkScreen(page, "delete-account");
  await page.getByRole("button", { name: "Continue to delete" }).click();
  await page.getByRole("button", { name: "Send me a code" }).click();
  await page.getByLabel("Sign-in code").waitFor();
  await checkScreen(page, "delete-account-code");
  await page.getByLabel("Sign-in code").fill(server.readSignInCode(userA.email));
  await page.getByRole("button", { name: "Delete forever" }).click();

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "E-mail" })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userA.id);
  await expect(partnerPage.getByRole("button", { name: /Deleted account.*30 days/ })).toBeVisible();
});
