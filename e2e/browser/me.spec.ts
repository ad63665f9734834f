import { createTestImage } from "@moonthread/backend/test/support/media";
import { api } from "@moonthread/core";

import { getVisibleText, openTab, signUp } from "../support/actions";
import { uploadFiles } from "../support/albums";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

test("unpairing lists its consequences, then leaves both with a closed chat under Me", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple("2024-05-20");
  const socket = await userA.openSocket();
  socket.sendFrame({ type: "message.send", clientId: "1", kind: "text", text: "hello" });
  await socket.takeFrame("message.ack");
  const [pageA, pageB] = [await openApp(userA, "/me"), await openApp(userB, "/me")];
  await pageA.getByRole("button", { name: "You and Jun" }).waitFor();
  await checkScreen(pageA, "me");
  await pageA.getByRole("button", { name: "You and Jun" }).click();
  await pageA.getByRole("button", { name: "Unpair from Jun" }).waitFor();
  await checkScreen(pageA, "couple");
  await pageA.getByRole("button", { name: "Unpair from Jun" }).click();
  await getVisibleText(pageA, "Jun will be told.").waitFor();
  await checkScreen(pageA, "unpair");
  await pageA.getByRole("button", { name: "Unpair", exact: true }).click();

  for (const page of [pageA, pageB]) {
    await expect(page.getByRole("button", { name: "Pair with your partner" })).toBeVisible();
    await expect(page.getByRole("button", { name: /30 days/ })).toBeVisible();
  }
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test(`a start date picked in ${timezoneId} is the same day for the partner`, async ({ server, openApp }) => {
    const { userA, userB } = await server.createCouple();
    const page = await openApp(userA, "/me/couple", { timezoneId });
    await page.getByLabel("Together since").fill("2024-03-01");
    await page.getByRole("button", { name: "Save start date" }).click();
    await expect.poll(async () => (await userB.call(api.getCouple)).startDate).toBe("2024-03-01");
  });
}

test("signing out all other devices sends the other browser to Sign-in", async ({ server, openApp }) => {
  const user = await server.createUser();
  const otherPage = await openApp(await server.signIn(user.email));
  const page = await openApp(user, "/me/devices");
  await page.getByRole("button", { name: "Sign out all others" }).waitFor();
  await checkScreen(page, "devices");
  await page.getByRole("button", { name: "Sign out all others" }).click();
  await page.getByRole("button", { name: "Sign out", exact: true }).click();
  await expect(otherPage.getByRole("button", { name: "Send me a code" })).toBeVisible();
});

test("sign-out warns of unsent items, and the next account sends none of them", async ({ server, openApp }) => {
  const user = await server.createUser("Mei");
  const album = await user.call(api.createAlbum, { body: { clientId: "1", name: "Us", visibility: "private" } });
  const page = await openApp(user, `/albums/${album.id}`);
  // A socket that never becomes ready keeps the outbox waiting, as being offline does.
  let isSocketBlocked = true;
  await page.routeWebSocket("**/api/socket", (socket) => (isSocketBlocked ? socket.close() : socket.connectToServer()));
  await page.reload();
  await getVisibleText(page, "Offline").waitFor();
  await uploadFiles(page, [await createTestImage(), await createTestImage()]);
  await expect
    .poll(() =>
      page.evaluate((key) => Object.keys(JSON.parse(localStorage[key] ?? "{}")).length, `moonthread:${user.id}:outbox`),
    )
    .toBe(3);
  await page.goto("/memories/new");
  await page.getByRole("textbox").first().fill("just mine");
  await page.getByRole("button", { name: /^Save/ }).click();

  await openTab(page, "Me");
  await page.getByRole("button", { name: "Sign out" }).click();
  await getVisibleText(page, "You have 3 unsent items").waitFor();
  await checkScreen(page, "sign-out");
  await page.getByRole("button", { name: "Delete and sign out" }).click();
  await page.getByRole("button", { name: "Send me a code" }).waitFor();
  isSocketBlocked = false;
  await signUp(page, server, "Cleo");

  await expect(getVisibleText(page, "Record your first memory").first()).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
  const { rows } = await server.context.pool.query(
    "SELECT (SELECT count(*) FROM memories) + sum(storage_used_bytes) AS total FROM users",
  );
  expect(rows).toEqual([{ total: 0 }]);
});
