import type { Page, Route } from "@playwright/test";

import { getVisibleText, openTab } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

const LIST_URL_PATTERN = /\/api\/(memories|messages|chat|square|albums|anniversaries)\b/;

const TABS = [
  { name: "Home", emptyTitle: "Record your first memory" },
  { name: "Chat", emptyTitle: "Your thread starts here" },
  { name: "Square", emptyTitle: "The Square is quiet" },
  { name: "Albums", emptyTitle: "A home for your photos" },
];

/** A path outside the app, so that no list is cached before requests are intercepted. */
const STATIC_PATH = "/icon.png";

async function startWithListHandler(page: Page, handleRoute: (route: Route) => unknown) {
  await page.route(LIST_URL_PATTERN, handleRoute);
  await page.goto("/");
}

test("each tab shows a skeleton while its list loads", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, STATIC_PATH);
  await startWithListHandler(page, () => undefined);

  for (const { name } of TABS) {
    await openTab(page, name);
    await expect(page.getByRole("progressbar", { name: /^Loading/ }).first()).toBeVisible();
    await checkScreen(page, `${name.toLowerCase()}-loading`);
  }
});

test("each tab offers Try again after a server error, which loads the list", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, STATIC_PATH);
  await startWithListHandler(page, (route) => route.fulfill({ status: 500 }));

  for (const { name } of TABS) {
    await openTab(page, name);
    await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
    await checkScreen(page, `${name.toLowerCase()}-error`);
  }

  await page.unroute(LIST_URL_PATTERN);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(getVisibleText(page, TABS.at(-1).emptyTitle)).toBeVisible();
});

test("each tab says so when it is offline with nothing cached, and loads on reconnect", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, STATIC_PATH);
  let isOffline = true;
  await page.routeWebSocket("**/api/socket", (socket) => (isOffline ? socket.close() : socket.connectToServer()));
  await startWithListHandler(page, (route) => (isOffline ? route.abort() : route.continue()));

  for (const { name } of TABS) {
    await openTab(page, name);
    await expect(getVisibleText(page, "No connection")).toBeVisible();
    await checkScreen(page, `${name.toLowerCase()}-no-connection`);
  }

  isOffline = false;
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  for (const { name, emptyTitle } of TABS) {
    await openTab(page, name);
    await expect(getVisibleText(page, emptyTitle)).toBeVisible();
  }
});
