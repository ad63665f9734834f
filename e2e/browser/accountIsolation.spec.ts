import { createTestImage } from "@moonthread/backend/test/support/media";
import { createMemory, listHomeTexts } from "@moonthread/backend/test/support/memories";
import { api } from "@moonthread/core";

import { getVisibleText, signInByEmail } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";
import { addPhotos, getTextField, openNewMemory } from "../support/memoryEditor";

test("the next account on a device neither sees nor sends the previous account's memories", async ({
  server,
  openApp,
}) => {
  const [userA, userC] = [await server.createUser("Mei"), await server.createUser("Cleo")];
  await createMemory(userA, { text: "just mine, cached" });
  const page = await openApp(userA);
  await getVisibleText(page, "just mine, cached").waitFor();
  await openNewMemory(page);
  await getTextField(page).fill("just mine, queued");
  await addPhotos(page, [await createTestImage()]);
  await page.context().setOffline(true);
  await getVisibleText(page, "Offline").waitFor();
  await page.getByRole("button", { name: "Save just for me" }).click();
  await page.getByTestId("unsent-memory").waitFor();
  await checkScreen(page, "home-offline");

  // A revoked session is the harder case: unlike a sign-out, it leaves the outbox on the device.
  await userA.call(api.signOut);
  await page.context().setOffline(false);
  await page.getByRole("textbox", { name: "E-mail" }).waitFor();
  const renderedTexts = await page.evaluateHandle(() => {
    const texts = [];
    new MutationObserver(() => texts.push(document.body.textContent)).observe(document.body, {
      subtree: true,
      childList: true,
    });
    return texts;
  });
  await signInByEmail(page, server, userC.email);
  await getVisibleText(page, "Record your first memory").waitFor();

  expect((await renderedTexts.jsonValue()).join()).not.toContain("just mine");
  expect(await listHomeTexts(userC)).toEqual([]);
  expect((await userC.call(api.getMe)).storageUsedBytes).toBe(0);
});
