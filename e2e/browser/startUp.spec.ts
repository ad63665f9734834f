import { createMemory } from "@moonthread/backend/test/support/memories";
import type { Page } from "@playwright/test";

import { getVisibleText } from "../support/actions";
import { expect, test } from "../support/fixtures";

/** Leaves the app once `text` is in its stored queries, and lets those go stale. */
async function leaveAfterCaching(page: Page, text: string) {
  await page.waitForFunction((expectedText) => Object.values(localStorage).join().includes(expectedText), text);
  await page.goto("/icon.png");
  await page.clock.setSystemTime(Date.now() + 60_000);
}

test("a returning user's memories do not move after they are first drawn", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  for (const text of ["The last ferry", "Dumplings", "Rain"]) await createMemory(userA, { text });
  const page = await openApp(userA);
  await page.waitForFunction(() => Object.values(localStorage).join().includes("The last ferry"));
  await page.addInitScript(function recordCardGap() {
    const [firstCard, secondCard] = document.querySelectorAll('[data-testid="memory-card"]');
    window.cardGaps ??= new Set();
    if (secondCard?.checkVisibility({ opacityProperty: true })) {
      window.cardGaps.add(
        Math.round(secondCard.getBoundingClientRect().top - firstCard.getBoundingClientRect().bottom),
      );
    }
    requestAnimationFrame(recordCardGap);
  });

  await page.reload();

  await page.waitForFunction(() => window.cardGaps.size > 0);
  expect(await page.evaluate(() => [...window.cardGaps])).toEqual([12]);
});

test("a returning user's Home is requested once, when the socket is ready", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  await createMemory(userA, { text: "The last ferry" });
  const page = await openApp(userA);
  await leaveAfterCaching(page, "The last ferry");
  await createMemory(userA, { text: "Dumplings" });
  const requestPaths: string[] = [];
  page.on("request", (request) => requestPaths.push(new URL(request.url()).pathname));

  await page.goto("/");

  await expect(getVisibleText(page, "Dumplings")).toBeVisible();
  expect(requestPaths.filter((path) => path === "/api/memories")).toHaveLength(1);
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
