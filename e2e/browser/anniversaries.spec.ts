import { createAnniversary } from "@moonthread/backend/test/support/anniversaries";
import { api } from "@moonthread/core";
import type { Page } from "@playwright/test";

import { getVisibleText } from "../support/actions";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";

const NOW = "2027-01-07T12:00:00Z";

test.beforeEach(({ server }) => server.clock.setTime(NOW));

/** Sets the browser's clock, and has the app read it as it does on a return to the foreground. */
async function setDeviceTime(page: Page, instant: string) {
  await page.clock.setSystemTime(instant);
  await page.evaluate(() => window.dispatchEvent(new Event("visibilitychange")));
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

test("acceptance 4: a repeating lunar 8/15 shows this year's solar date and its days left", async ({
  server,
  openApp,
}) => {
  const { userA } = await server.createCouple();
  const page = await openApp(userA, "/anniversaries");
  await setDeviceTime(page, NOW);
  await expect(getButton(page, "Add a date")).toBeVisible();
  await checkScreen(page, "anniversaries-empty");

  await getButton(page, "Add a date").click();
  await getButton(page, "Save for the two of us").click();
  await expect(page.getByText("A title can't be empty.")).toBeVisible();
  await page.getByLabel("Title").fill("Moon festival");
  await page.getByRole("radio", { name: "Lunar" }).click();
  await getButton(page, /^Year/).click();
  await checkScreen(page, "anniversary-lunar-year");
  await page.getByRole("radio", { name: "2025" }).click();
  await getButton(page, /^Month/).click();
  await expect(page.getByRole("radio", { name: "Leap month 6" })).toBeVisible();
  await checkScreen(page, "anniversary-lunar-month");
  await page.getByRole("radio", { name: "Month 8" }).click();
  await getButton(page, /^Day/).click();
  await expect(page.getByRole("radio", { name: /^Day/ })).toHaveCount(29);
  await checkScreen(page, "anniversary-lunar-day");
  await page.getByRole("radio", { name: "Day 15" }).click();
  await expect(page.getByText("Wednesday 15 September 2027")).toBeVisible();
  await checkScreen(page, "anniversary-editor");
  await getButton(page, "Save for the two of us").click();

  await expect(getVisibleText(page, "251 days left")).toBeVisible();
  await expect(getVisibleText(page, "Lunar 8/15 · Wed 15 Sep")).toBeVisible();
  await expect
    .poll(async () => (await userA.call(api.listAnniversaries)).items)
    .toMatchObject([{ calendar: "lunar", month: 8, day: 15, repeatYearly: true, nextOccurrence: "2027-09-15" }]);
});

test("acceptance 5: an anniversary dated today sends a push at 09:00 that opens it", async ({ server, openApp }) => {
  server.clock.setTime("2027-01-07T08:00:00Z");
  const { userA } = await server.createCouple();
  const page = await openApp(userA, "/anniversaries/editor");
  await setDeviceTime(page, "2027-01-07T08:00:00Z");
  await getButton(page, "First date").click();
  await getButton(page, "Save for the two of us").click();
  await expect.poll(async () => (await userA.call(api.listAnniversaries)).items).toHaveLength(1);
  await server.runRecurringJob("send_reminders");
  expect((await userA.call(api.listNotifications)).items).toEqual([]);

  server.clock.setTime("2027-01-07T09:00:00Z");
  await server.runRecurringJob("send_reminders");
  await page
    .getByRole("alert")
    .filter({ hasText: "First date is today" })
    .getByRole("button", { name: "View" })
    // A click can miss a toast that is still sliding in.
    .press("Enter");
  await expect(getButton(page, "Help me plan this")).toBeVisible();
  await expect(getVisibleText(page, "Today")).toBeVisible();
});

test("the list sorts by days left, counts on offline past midnight, and loses what the partner narrows", async ({
  server,
  openApp,
}) => {
  const { userA, userB } = await server.createCouple();
  await createAnniversary(userA, { title: "Jun's birthday", calendar: "lunar", year: 1997, month: 12, day: 20 });
  await createAnniversary(userA, {
    title: "The surprise",
    year: 2027,
    month: 3,
    day: 9,
    repeatYearly: false,
    visibility: "private",
  });
  await createAnniversary(userA, { title: "七夕 Qixi, the magpie bridge 🌌", calendar: "lunar", month: 7, day: 7 });
  await createAnniversary(userA, { title: "Moved in", year: 2026, month: 11, day: 21, repeatYearly: false });
  const firstDate = await createAnniversary(userB, { year: 2024, month: 2, day: 14 });
  await userA.call(api.markNotificationsRead, { body: {} });
  const page = await openApp(userA);
  await setDeviceTime(page, NOW);
  await expect(getButton(page, /^\d+ days/)).toHaveText([
    /^20daysJun's birthday/,
    /^38daysFirst date/,
    /^61daysThe surprise/,
  ]);
  await checkScreen(page, "anniversaries-home");

  await getButton(page, "All dates").click();
  await expect(getButton(page, /\d days/)).toHaveText([/20/, /^38/, /^61/, /^213/, /^47days ago/]);
  await checkScreen(page, "anniversaries");

  await page.context().setOffline(true);
  await setDeviceTime(page, "2027-01-28T00:00:01Z");
  await expect(getButton(page, /^353 days Jun's birthday Lunar 12\/20 · 16 Jan/)).toBeVisible();
  await page.context().setOffline(false);

  await getButton(page, /First date/).click();
  await getButton(page, /^Early reminder/).click();
  await getButton(page, "3 days before").click();
  await expect.poll(() => userA.call(api.getAnniversary, { params: firstDate })).toMatchObject({ remindDaysBefore: 3 });
  await expect(getButton(page, "Edit anniversary")).toHaveCount(0);
  await checkScreen(page, "anniversary-detail");

  await userB.call(api.updateAnniversary, { params: firstDate, body: { version: 1, visibility: "private" } });
  await expect(getVisibleText(page, "This isn't here any more")).toBeVisible();
});

test("1 March picked in Los Angeles or in Auckland is 1 March for both, also after a reload", async ({
  server,
  openApp,
}) => {
  const { userA, userB } = await server.createCouple();
  const pages = await Promise.all([
    openApp(userA, "/anniversaries/editor", { timezoneId: "America/Los_Angeles" }),
    openApp(userB, "/anniversaries/editor", { timezoneId: "Pacific/Auckland" }),
  ]);
  for (const page of pages) {
    await page.getByLabel("Title").fill("Spring");
    await page.getByLabel("Date", { exact: true }).fill("2024-03-01");
    await getButton(page, "Save for the two of us").click();
  }
  for (const page of pages) await expect(getButton(page, /Spring (\w+ )?1 Mar/)).toHaveCount(2);
  await pages[0].reload();
  await expect(getButton(pages[0], /Spring (\w+ )?1 Mar/)).toHaveCount(2);
});

test("offline writes are sent on reconnecting, and a stale edit comes back as a draft", async ({ server, openApp }) => {
  const user = await server.createUser();
  const params = await createAnniversary(user);
  const page = await openApp(user, "/anniversaries");
  async function renameAnniversary(title: string, newTitle: string) {
    await getButton(page, new RegExp(title)).click();
    await getButton(page, "Edit anniversary").click();
    await page.getByLabel("Title").fill(newTitle);
    await page.context().setOffline(true);
    await getButton(page, "Save just for me").click();
    await getButton(page, "Back").click();
  }
  const listTitles = async () => (await user.call(api.listAnniversaries)).items.map(({ title }) => title).sort();

  await renameAnniversary("First date", "First kiss");
  await getButton(page, "New anniversary").click();
  await getButton(page, "Qixi").click();
  await getButton(page, "Save just for me").click();
  await renameAnniversary("Qixi", "Magpies");
  await renameAnniversary("Magpies", "Magpie night");
  await user.call(api.updateAnniversary, { params, body: { version: 1, day: 21 } });
  await page.context().setOffline(false);
  await expect.poll(listTitles).toEqual(["First date", "Magpie night"]);

  await getButton(page, "Review").click();
  await expect(page.getByLabel("Title")).toHaveValue("First kiss");
  await expect(page.getByLabel("Date", { exact: true })).toHaveValue("2020-05-21");
  await getButton(page, "Save just for me").click();
  await expect.poll(listTitles).toEqual(["First kiss", "Magpie night"]);
});

test("a deleted anniversary comes back with Undo, or later from Recently deleted", async ({ server, openApp }) => {
  const user = await server.createUser();
  const params = await createAnniversary(user);
  const page = await openApp(user, `/anniversaries/${params.id}`);
  const countAnniversaries = async () => (await user.call(api.listAnniversaries)).items.length;
  await getButton(page, "Delete anniversary").click();
  const restoration = page.waitForResponse(/\/restore$/);
  await getButton(page, "Undo").press("Enter");
  await restoration;
  await expect(getButton(page, /First date/)).toBeVisible();

  await user.call(api.deleteAnniversary, { params });
  await getButton(page, "Recently deleted").click();
  await expect(page.getByText("· 30 days left")).toBeVisible();
  await checkScreen(page, "anniversaries-deleted");
  await getButton(page, "Restore First date").click();
  await expect.poll(countAnniversaries).toBe(1);
});
