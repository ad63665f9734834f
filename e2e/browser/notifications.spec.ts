import { randomUUID } from "node:crypto";

import { createAnniversary } from "@moonthread/backend/test/support/anniversaries";
import { api } from "@moonthread/core";

import { getVisibleText } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

test.beforeEach(({ server }) => server.clock.setTime("2027-05-20T12:00:00Z"));

test("the badge counts live, likes share a row, and a tap marks it read and opens the memory", async ({
  server,
  openApp,
}) => {
  const { userA, userB } = await server.createCouple();
  const [ana, theo] = await Promise.all([server.createUser("Ana"), server.createUser("Theo")]);
  const memory = await userA.call(api.createMemory, {
    body: { clientId: randomUUID(), text: "We missed the last ferry and got this instead.", visibility: "public" },
  });
  const params = { id: memory.id };
  const page = await openApp(userA);
  await page.clock.setSystemTime(server.clock.now());
  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible();

  await theo.call(api.followUser, { params: { id: userA.id } });
  for (const user of [userB, theo, ana]) await user.call(api.likeMemory, { params });
  await theo.call(api.createComment, { params, body: { clientId: randomUUID(), text: "Worth the wait!" } });
  await createAnniversary(userB);
  await server.runRecurringJob("send_reminders");
  await page.getByRole("button", { name: "Notifications, 7 new" }).press("Enter");
  const likesRow = page.getByRole("button", { name: /and 2 others liked your memory/ });
  await expect(likesRow).toBeVisible();
  await checkScreen(page, "notifications");

  await likesRow.click();
  await expect(page).toHaveURL(`/memories/${memory.id}`);
  // The comment is on the opened screen, so its notification is read too.
  await expect.poll(() => userA.call(api.countUnreadNotifications)).toEqual({ count: 3 });
  await page.goBack();
  await userA.call(api.deleteMemory, { params });
  await expect(likesRow).toHaveCount(0);
  await page.getByRole("button", { name: "Mark all as read" }).press("Enter");
  await expect.poll(() => userA.call(api.countUnreadNotifications)).toEqual({ count: 0 });
});

test("a hidden tab shows a push as a browser notification, and clicking it opens its target", async ({
  server,
  openApp,
}) => {
  const { userA } = await server.createCouple();
  await createAnniversary(userA);
  const page = await openApp(userA, "/notifications");
  await expect(getVisibleText(page, "All quiet")).toBeVisible();
  await checkScreen(page, "notifications-empty");
  // Headless Chromium neither hides a tab nor displays a notification.
  await page.evaluate(() => {
    Object.defineProperty(document, "hidden", { value: true });
    window["shownNotifications"] = [];
    window.Notification = Object.assign(
      function (title) {
        window["shownNotifications"].push(Object.assign(this, { title, close() {} }));
      },
      { permission: "granted" },
    ) as never;
  });

  await server.runRecurringJob("send_reminders");
  await expect
    .poll(() => page.evaluate(() => window["shownNotifications"].map(({ title }) => title)))
    .toEqual(["First date is today"]);
  await page.evaluate(() => window["shownNotifications"][0].onclick());
  await expect(page.getByRole("button", { name: "Edit anniversary" })).toBeVisible();
});

test("the settings screen stores a switch, and follows an e-mail's unsubscribe link", async ({ server, openApp }) => {
  const user = await server.createUser();
  await createAnniversary(user);
  await server.runRecurringJob("send_reminders");
  await user.call(api.markNotificationsRead, { body: {} });
  const page = await openApp(user, "/me/notifications");
  await page.getByRole("switch", { name: "Likes" }).click();
  await expect.poll(() => user.call(api.getNotificationSettings)).toMatchObject({ likes: false, email: true });
  await checkScreen(page, "notification-settings");

  const mailPage = await openApp(null, server.sentMails.at(-1).text.match(/\S+\/unsubscribe\/\S+/)[0]);
  await checkScreen(mailPage, "unsubscribe");
  await mailPage.getByRole("button", { name: "Unsubscribe" }).click();
  await expect(mailPage.getByRole("heading", { name: "You're unsubscribed" })).toBeVisible();
  await expect(page.getByRole("switch", { name: "E-mail me" })).not.toBeChecked();
});
