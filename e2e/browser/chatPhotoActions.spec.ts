import { createAlbum } from "@moonthread/backend/test/support/albums";
import { createTestImage } from "@moonthread/backend/test/support/media";
import { api } from "@moonthread/core";

import { getVisibleText, openTab } from "../support/actions";
import { getTiles } from "../support/albums";
import { chooseMenuAction, getComposer, getStatus, sendAttachments, sendPhoto } from "../support/chat";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";
import { getTextField } from "../support/memoryEditor";

test("the partner's photo is saved from the chat to an album", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  await createAlbum(userA, { name: "Ferries" });
  await sendPhoto(userB, await userB.openSocket());
  const page = await openApp(userA, "/chat");

  await chooseMenuAction(page, "Photo", "Save to album");
  await page.getByRole("button", { name: /^Ferries/ }).waitFor();
  await checkScreen(page, "chat-save-to-album");
  await page.getByRole("button", { name: /^Ferries/ }).click();
  await getVisibleText(page, "Saved to “Ferries”").waitFor();

  await openTab(page, "Albums");
  await getVisibleText(page, "Ferries").click();
  await expect(getTiles(page)).toHaveCount(1);
});

test("the partner's photo becomes a memory for the two of them", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  await sendPhoto(userB, await userB.openSocket());
  const page = await openApp(userA, "/chat");

  await chooseMenuAction(page, "Photo", "Make a memory");
  await getTextField(page).fill("Worth keeping");
  await page.getByRole("button", { name: "Save for the two of us" }).click();

  await expect
    .poll(async () => (await userB.call(api.listMemories)).items)
    .toMatchObject([{ text: "Worth keeping", media: [{ kind: "image" }] }]);
});

test("a slow connection shows that the memory is being started", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  await sendPhoto(userB, await userB.openSocket());
  const page = await openApp(userA, "/chat");
  await page.route("**/api/media/*/copy", async (route) => {
    await getVisibleText(page, "Starting your memory…").waitFor();
    await route.continue();
  });

  await chooseMenuAction(page, "Photo", "Make a memory");

  await expect(getTextField(page)).toBeVisible();
  await expect(getVisibleText(page, "Starting your memory…")).toHaveCount(0);
});

test("a file dropped on the chat is previewed, then sent", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, "/chat");
  await getVisibleText(page, "Your thread starts here").waitFor();
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], "photo.jpg", { type: "image/jpeg" }));
      return transfer;
    },
    [...(await createTestImage())],
  );

  await getComposer(page).dispatchEvent("dragover", { dataTransfer });
  await getVisibleText(page, "Drop to add").waitFor();
  await getComposer(page).dispatchEvent("drop", { dataTransfer });
  await sendAttachments(page, "Dropped in");

  await expect(getStatus(page, "Dropped in", "Sent")).toBeVisible();
});
