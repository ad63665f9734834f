import { createMemory, listHomeTexts } from "@moonthread/backend/test/support/memories";
import type { Page } from "@playwright/test";

import { getVisibleText, signInByEmail } from "../support/actions";
import { chooseMenuAction, getMessage, typeAndSend } from "../support/chat";
import { expect, test } from "../support/fixtures";

async function openSecondTab(page: Page, path = "/") {
  const secondTab = await page.context().newPage();
  await secondTab.goto(path);
  return secondTab;
}

test("signing in on one tab signs in the others", async ({ server, openApp }) => {
  const user = await server.createUser("Mei");
  const page = await openApp(null);
  const secondTab = await openSecondTab(page);
  await secondTab.getByRole("textbox", { name: "E-mail" }).waitFor();
  await signInByEmail(page, server, user.email);
  await expect(secondTab.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("signing out offline on one tab clears the others", async ({ server, openApp }) => {
  const user = await server.createUser("Mei");
  await createMemory(user, { text: "just mine" });
  const page = await openApp(user, "/me");
  const secondTab = await openSecondTab(page);
  await getVisibleText(secondTab, "just mine").waitFor();
  await page.route("**/auth/**", (route) => route.abort());
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(secondTab.getByRole("textbox", { name: "E-mail" })).toBeVisible();
  await expect.poll(() => secondTab.evaluate(() => JSON.stringify(localStorage))).not.toContain("just mine");
  // The token is still valid, so the second tab did not learn of the sign-out from the server.
  expect(await listHomeTexts(user)).toEqual(["just mine"]);
});

test("an unsent message that is deleted on one tab leaves the other tabs' outboxes", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, "/chat");
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("syncedRev"));
  await page.context().routeWebSocket("**/api/socket", (socket) => socket.close());
  await page.reload();
  await typeAndSend(page, "Never mind");
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("chat.sendMessage"));
  const secondTab = await openSecondTab(page, "/chat");
  await getMessage(secondTab, "Never mind").waitFor();

  await chooseMenuAction(page, "Never mind", "Delete");
  await page.getByRole("button", { name: "Delete message" }).click();
  await expect(getMessage(secondTab, "Never mind")).toHaveCount(0);
});
