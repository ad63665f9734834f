import { connectCouple, sendMessage } from "@moonthread/backend/test/support/chat";
import type { TestSocket } from "@moonthread/backend/test/support/TestSocket";
import { api, DAY_MS } from "@moonthread/core";
import type { Page } from "@playwright/test";

import { getVisibleText, openTab } from "../support/actions";
import { getMessage, sendPhoto, typeAndSend } from "../support/chat";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

function sendNumberedTexts(socket: TestSocket, firstNumber: number, lastNumber: number) {
  const texts = Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) => `message ${firstNumber + index}`);
  return Promise.all(texts.map((text) => sendMessage(socket, text)));
}

/** Turns the mouse wheel by `deltaY` until `isDone` holds. */
async function scrollUntil(page: Page, deltaY: number, isDone: () => boolean | Promise<boolean>) {
  await page.mouse.move(200, 400);
  async function scrollOnce() {
    if (await isDone()) return true;
    await page.mouse.wheel(0, deltaY);
    return false;
  }
  await expect.poll(scrollOnce, { intervals: [50] }).toBe(true);
}

/** The text and position of the message at the centre of the list, once it has been still for ten frames. */
function readCenterMessage(page: Page) {
  return page.evaluate(async () => {
    let position = "";
    for (let stillFrameCount = 0; stillFrameCount < 10;) {
      await new Promise(requestAnimationFrame);
      const row = document.elementFromPoint(200, 400)?.closest('[data-testid="message"]');
      const nextPosition = `${row?.textContent} at ${Math.round(row?.getBoundingClientRect().top)}`;
      stillFrameCount = row && nextPosition === position ? stillFrameCount + 1 : 0;
      position = nextPosition;
    }
    return position;
  });
}

test("slow photos, an older page and a new message do not move what is being read", async ({ server, openApp }) => {
  const { userA, socketA, socketB } = await connectCouple(server);
  for (let firstNumber = 1; firstNumber < 100; firstNumber += 20) {
    await sendNumberedTexts(socketA, firstNumber, firstNumber + 9);
    await sendPhoto(userA, socketA);
    await sendNumberedTexts(socketA, firstNumber + 10, firstNumber + 19);
  }
  const page = await openApp(userA, "/chat");
  await expect(getMessage(page, "message 100")).toBeInViewport();
  const heldRoutes = [];
  await page.route(/beforeSeq|\/api\/files\//, (route) => heldRoutes.push(route));
  await scrollUntil(page, -400, () =>
    page.getByRole("region", { name: "Messages" }).evaluate((list) => list.scrollTop < 500),
  );
  const position = await readCenterMessage(page);

  const olderPage = page.waitForResponse(/beforeSeq/);
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await (await olderPage).finished();
  await sendMessage(socketB, "hello");
  await page.getByRole("button", { name: "Jump to latest, 1 new" }).waitFor();
  expect(await readCenterMessage(page)).toBe(position);

  await scrollUntil(page, -600, () => getMessage(page, "message 1").isVisible());
  await page.getByRole("button", { name: "Jump to latest" }).click();
  await expect(getMessage(page, "hello")).toBeInViewport();
});

test("the chat returns at the first unread message, and reads only as far as the user scrolls", async ({
  server,
  openApp,
}) => {
  const { userA, userB, socketB } = await connectCouple(server);
  await sendNumberedTexts(socketB, 1, 40);
  const page = await openApp(userA, "/chat");
  const getReadSeq = async () => (await userB.call(api.getChat)).partnerReadSeq;
  await expect(getVisibleText(page, "New messages")).toBeInViewport();
  await expect.poll(getReadSeq).toBeGreaterThan(0);
  expect(await getReadSeq()).toBeLessThan(40);
  await page.getByRole("button", { name: "Jump to latest" }).click();
  await expect.poll(getReadSeq).toBe(40);

  await openTab(page, "Home");
  await sendNumberedTexts(socketB, 41, 80);
  await page.getByRole("tab", { name: "Chat, 40 unread" }).click();
  await expect(getMessage(page, "message 41")).toBeInViewport();
  await expect.poll(getReadSeq).toBeGreaterThan(40);
  expect(await getReadSeq()).toBeLessThan(80);
  await checkScreen(page, "chat-unread");
});

test("a quote, a search inside Chinese text and a date each lead to an old message", async ({ server, openApp }) => {
  const { userA, socketA } = await connectCouple(server);
  server.clock.advanceTime(-3 * DAY_MS);
  await sendNumberedTexts(socketA, 1, 100);
  server.clock.advanceTime(2 * DAY_MS);
  const original = await sendMessage(socketA, "周末去公园散步吧");
  await sendNumberedTexts(socketA, 101, 300);
  await sendMessage(socketA, { text: "Remember this?", replyToId: original.id });
  const page = await openApp(userA, "/chat");
  const originalRow = getMessage(page, "周末去公园散步吧");

  await getMessage(page, "Remember this?").getByText("周末去公园散步吧").click();
  await expect(originalRow).toBeInViewport();
  await typeAndSend(page, "Back to today");
  await expect(getMessage(page, "Back to today")).toBeInViewport();

  await page.getByRole("button", { name: "Search the chat" }).click();
  for (const query of ["公园", "步"]) {
    await page.getByLabel("Search messages").fill(query);
    await getVisibleText(page, query).waitFor();
  }
  await checkScreen(page, "chat-search");
  await getVisibleText(page, "步").click();
  await expect(originalRow).toBeInViewport();
  await page.getByRole("button", { name: "Jump to latest" }).click();
  await expect(getMessage(page, "Back to today")).toBeInViewport();

  await page.getByRole("button", { name: "Search the chat" }).click();
  await page.getByRole("button", { name: "Jump to a date" }).click();
  await page.getByLabel("Day", { exact: true }).fill(original.createdAt.slice(0, 10));
  await page.getByRole("button", { name: "Show messages" }).click();
  await expect(originalRow).toBeInViewport();
});

test("loading the last page of newer messages does not skip to the end", async ({ server, openApp }) => {
  const { userA, socketA } = await connectCouple(server);
  const messages = await sendNumberedTexts(socketA, 1, 120);
  const page = await openApp(userA);
  const heldRoutes = [];
  await page.route(/afterSeq/, (route) => heldRoutes.push(route));
  await page.goto(`/chat?messageId=${messages[39].id}`);
  await expect(getMessage(page, "message 40")).toBeInViewport();
  const list = page.getByRole("region", { name: "Messages" });
  await scrollUntil(page, 400, () =>
    list.evaluate((node) => node.scrollHeight - node.scrollTop - node.clientHeight < 1),
  );
  const position = await readCenterMessage(page);

  await heldRoutes[0].continue();
  await expect(list.getByRole("progressbar")).toHaveCount(0);
  expect(await readCenterMessage(page)).toBe(position);
});
