import { createAnniversary } from "@moonthread/backend/test/support/anniversaries";
import { createMemory } from "@moonthread/backend/test/support/memories";
import type { Page } from "@playwright/test";

import { getVisibleText } from "../support/actions";
import { expect, test } from "../support/fixtures";

function waitUntilCached(page: Page, text: string) {
  return page.waitForFunction((expectedText) => Object.values(localStorage).join().includes(expectedText), text);
}

/** Leaves the app once `text` is in its stored queries, and lets those go stale. */
async function leaveAfterCaching(page: Page, text: string) {
  await waitUntilCached(page, text);
  await page.goto("/icon.png");
  await page.clock.setSystemTime(Date.now() + 60_000);
}

/** Keeps the next socket from authenticating until the returned function is called. */
async function delaySocket(page: Page) {
  let releaseSocket;
  const release = new Promise((resolve) => (releaseSocket = resolve));
  await page.routeWebSocket("**/api/socket", (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((message) => release.then(() => serverSocket.send(message)));
  });
  return releaseSocket;
}

test("a returning user's memories do not move after they are first drawn", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  for (const text of ["The last ferry", "Dumplings", "Rain"]) await createMemory(userA, { text });
  const page = await openApp(userA);
  for (const text of ["The last ferry", "anniversaries", "startDate"]) await waitUntilCached(page, text);
  await page.addInitScript(function recordCardOffsets() {
    window.cardOffsets ??= new Set();
    for (const card of document.querySelectorAll('[data-testid="memory-card"]')) {
      if (card.checkVisibility({ opacityProperty: true })) window.cardOffsets.add(card.getBoundingClientRect().top);
    }
    requestAnimationFrame(recordCardOffsets);
  });

  await Promise.all([page.reload(), page.waitForResponse("**/api/memories")]);

  await page.waitForFunction(() => window.cardOffsets.size >= 3);
  expect(await page.evaluate(() => [...window.cardOffsets])).toHaveLength(3);
});

test("a returning user's Home is requested once, when the socket is ready", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  await createMemory(userA, { text: "The last ferry" });
  const page = await openApp(userA);
  await leaveAfterCaching(page, "The last ferry");
  await createMemory(userA, { text: "Dumplings" });
  const releaseSocket = await delaySocket(page);
  let requestCount = 0;
  page.on("request", (request) => request.url().endsWith("/api/memories") && requestCount++);
  await page.goto("/");
  await expect(getVisibleText(page, "The last ferry")).toBeVisible();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve(undefined))));
  expect(requestCount).toBe(0);

  releaseSocket();

  await expect(getVisibleText(page, "Dumplings")).toBeVisible();
  expect(requestCount).toBe(1);
});

test("a link to an anniversary that is newer than the saved list waits for it", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  await createAnniversary(userA, { title: "First date" });
  const page = await openApp(userA);
  await leaveAfterCaching(page, "First date");
  const { id } = await createAnniversary(userB, { title: "Moving day" });
  const releaseSocket = await delaySocket(page);

  await page.goto(`/anniversaries/${id}`);

  await expect(page.getByRole("heading", { name: "Anniversary" })).toBeVisible();
  expect(await getVisibleText(page, "This isn't here any more").count()).toBe(0);
  releaseSocket();
  await expect(getVisibleText(page, "Moving day")).toBeVisible();
});

test("the browser's Back to the first screen keeps that screen's state", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  await createMemory(userA, { text: "The last ferry" });
  const page = await openApp(userA);
  await page.getByRole("button", { name: "Search and filter memories" }).click();
  await page.getByLabel("Search memories").fill("ferry");
  await page.getByRole("link", { name: "The last ferry" }).click();
  await page.waitForURL("**/memories/*");

  await page.goBack();

  await expect(page.getByLabel("Search memories")).toBeVisible();
  await expect(page.getByLabel("Search memories")).toHaveValue("ferry");
});

test("a returning user's Home is refreshed when a proxy blocks the socket", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  await createMemory(userA, { text: "The last ferry" });
  const page = await openApp(userA);
  await leaveAfterCaching(page, "The last ferry");
  await createMemory(userA, { text: "Dumplings" });
  await page.routeWebSocket("**/api/socket", (socket) => socket.close());

  await page.goto("/");

  await expect(getVisibleText(page, "Dumplings")).toBeVisible();
});
