import { sendMessage } from "@moonthread/backend/test/support/chat";
import { api, MINUTE_MS } from "@moonthread/core";

import { getVisibleText, openTab } from "../support/actions";
import { chooseMenuAction, getComposer, getMessage, getStatus, setPageVisibility, typeAndSend } from "../support/chat";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

test("acceptance 6: a text sent offline shows sending, then sent after the reconnect, and reaches B", async ({
  server,
  openApp,
}) => {
  const { userA, userB } = await server.createCouple();
  const pageA = await openApp(userA, "/chat");
  await getVisibleText(pageA, "Your thread starts here").waitFor();
  await checkScreen(pageA, "chat-empty");
  await pageA.context().setOffline(true);
  await getVisibleText(pageA, "Offline").waitFor();
  await typeAndSend(pageA, "On the train");
  await expect(getStatus(pageA, "On the train", "Sending")).toBeVisible();

  await pageA.context().setOffline(false);
  await expect(getStatus(pageA, "On the train", "Sent")).toBeVisible();
  await expect(getMessage(await openApp(userB, "/chat"), "On the train")).toBeVisible();
  await expect(getStatus(pageA, "On the train", "Read")).toBeVisible();
});

test("a message is read only when it is on screen with the app in front", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  const [socketA, pageB] = [await userA.openSocket(), await openApp(userB, "/chat")];
  await getComposer(pageB).waitFor();
  await pageB.clock.install();
  async function expectWatermarks(partnerDeliveredSeq: number, partnerReadSeq: number) {
    await expect.poll(() => userA.call(api.getChat)).toMatchObject({ partnerDeliveredSeq });
    await pageB.clock.runFor(1000);
    await expect.poll(() => userA.call(api.getChat)).toMatchObject({ partnerReadSeq });
  }

  await setPageVisibility(pageB, "hidden");
  await sendMessage(socketA, "awake?");
  await getMessage(pageB, "awake?").waitFor();
  await expectWatermarks(1, 0);
  await expect(pageB.getByRole("tab", { name: "Chat, 1 unread" })).toBeVisible();
  await setPageVisibility(pageB, "visible");
  await expectWatermarks(1, 1);

  await openTab(pageB, "Home");
  await sendMessage(socketA, "still awake?");
  await expectWatermarks(2, 1);
  await pageB.getByRole("tab", { name: "Chat, 1 unread" }).click();
  await expect(getVisibleText(pageB, "New messages")).toBeVisible();
  await expectWatermarks(2, 2);
});

test("both partners see typing, replies, reactions, edits, unsends and hearts live", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  const [pageA, pageB] = [await openApp(userA, "/chat"), await openApp(userB, "/chat")];
  await expect(getVisibleText(pageB, /^Here now · .+ for Mei$/)).toBeVisible();
  await getComposer(pageA).fill("Dinner at six?");
  await expect(pageB.getByLabel("Mei is typing")).toBeVisible();
  await pageA.getByRole("button", { name: "Send", exact: true }).click();

  await chooseMenuAction(pageB, "Dinner at six?", "React with 😍");
  await expect(pageA.getByRole("img", { name: "Jun reacted 😍" })).toBeVisible();
  await chooseMenuAction(pageB, "Dinner at six?", "Reply");
  await expect(getComposer(pageB)).toBeFocused();
  await checkScreen(pageB, "chat-reply");
  await typeAndSend(pageB, "Yes! See example.com/menu.");
  const reply = getMessage(pageA, "Yes! See example.com/menu.");
  await expect(reply.getByRole("link")).toHaveAttribute("href", "http://example.com/menu");

  await getMessage(pageA, "Dinner at six?").click({ button: "right" });
  await checkScreen(pageA, "chat-menu");
  await pageA.getByRole("button", { name: "Edit" }).click();
  await expect(getComposer(pageA)).toHaveValue("Dinner at six?");
  await typeAndSend(pageA, "Dinner at seven?");
  await expect(getMessage(pageB, "Dinner at seven?")).toContainText("edited");
  await expect(reply).toContainText("Dinner at seven?");

  await chooseMenuAction(pageA, "Dinner at seven?", "Unsend");
  await pageA.getByRole("button", { name: "Unsend message" }).click();
  await expect(getVisibleText(pageB, "Mei unsent a message")).toBeVisible();
  await expect(pageB.getByText("Dinner at")).toHaveCount(0);

  await Promise.all([
    pageA
      .getByRole("button", { name: "Send Jun a heart" })
      .hover()
      .then(() => pageA.mouse.down()),
    getVisibleText(pageB, "Mei is thinking of you").waitFor(),
  ]);
});

test("on a touch screen, lifting the finger after a long press does not choose a menu item", async ({
  server,
  openApp,
}) => {
  const { userA } = await server.createCouple();
  await sendMessage(await userA.openSocket(), "Good night");
  const page = await openApp(userA, "/chat", { hasTouch: true, isMobile: true });
  await getMessage(page, "Good night").tap({ trial: true });
  const { x, y } = await getVisibleText(page, "Good night").boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x: x + 5, y: y + 5 }] });
  await page.getByRole("dialog").waitFor();
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await page.getByRole("button", { name: "Reply" }).tap();
  await expect(getVisibleText(page, "Replying to yourself")).toBeVisible();
});

test("on a touch screen, a swipe to the right replies to the message", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  await sendMessage(await userA.openSocket(), "Good night");
  const page = await openApp(userA, "/chat", { hasTouch: true, isMobile: true, reducedMotion: "no-preference" });
  await getMessage(page, "Good night").tap({ trial: true });
  const { y } = await getVisibleText(page, "Good night").boundingBox();
  const session = await page.context().newCDPSession(page);
  // With timers paused, a slow machine cannot turn the swipe into a long press.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x: 100, y }] });
  await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [{ x: 220, y }] });
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await page.clock.resume();
  await expect(getVisibleText(page, "Replying to yourself")).toBeVisible();
});

test("the server decides the order when a device's clock is wrong", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  const page = await openApp(userA, "/chat");
  await page.clock.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await typeAndSend(page, "one");
  await getStatus(page, "one", "Sent").waitFor();
  await sendMessage(await userB.openSocket(), "two");
  await page.clock.setSystemTime(Date.now());
  await typeAndSend(page, "three");
  await getStatus(page, "three", "Sent").waitFor();

  await expect(page.getByTestId("message")).toHaveText([/^one/, /^two/, /^three/]);
  await page.reload();
  await expect(page.getByTestId("message")).toHaveText([/^one/, /^two/, /^three/]);
});

test("Enter that accepts an input method's candidate sends nothing, and the next Enter draws the bubble at once", async ({
  server,
  openApp,
}) => {
  const { userA, userB } = await server.createCouple();
  await sendMessage(await userB.openSocket(), "いつ?");
  const page = await openApp(userA, "/chat");
  await expect(getMessage(page, "いつ?")).toBeInViewport();
  await getComposer(page).fill("明日");
  await getComposer(page).dispatchEvent("keydown", { key: "Enter", isComposing: true });
  await expect(getComposer(page)).toHaveValue("明日");
  await expect(page.getByTestId("message")).toHaveCount(1);

  const textInNextFrame = await getComposer(page).evaluate(async (input) => {
    input.dispatchEvent(new KeyboardEvent("keydown", { key: "Enter", bubbles: true }));
    await new Promise(requestAnimationFrame);
    return document.querySelector('[aria-label="Messages"]').textContent;
  });
  expect(textInNextFrame).toContain("明日");
});

test("recent messages are readable after a restart with no server", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  await sendMessage(await userB.openSocket(), "Platform 4");
  const page = await openApp(userA, "/chat");
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("Platform 4"));
  await page.route("**/api/**", (route) => route.abort());
  await page.routeWebSocket("**/api/socket", (socket) => socket.close());
  await page.reload();
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await expect(getMessage(page, "Platform 4")).toBeVisible();
});

test("unpairing leaves a read-only chat with its days left and an export", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  await sendMessage(await userA.openSocket(), "Take care");
  const page = await openApp(userA, "/chat");
  await getMessage(page, "Take care").waitFor();
  await userB.call(api.unpair);
  await expect(getVisibleText(page, "Pair with your partner to chat")).toBeVisible();
  await page.getByRole("button", { name: "Chat with Jun" }).waitFor();
  await checkScreen(page, "chat-unpaired");

  await page.getByRole("button", { name: "Chat with Jun" }).click();
  await expect(getVisibleText(page, "30 days left")).toBeVisible();
  await expect(page.getByRole("button", { name: "Export" })).toBeVisible();
  await checkScreen(page, "chat-closed");
  await getMessage(page, "Take care").click({ button: "right" });
  await expect(page.getByRole("dialog").getByRole("button")).toHaveText(["Copy", ""]);
});
