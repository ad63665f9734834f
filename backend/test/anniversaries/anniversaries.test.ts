import { api, DAY_MS, MAX_ANNIVERSARIES_PER_USER } from "@moonthread/core";
import { beforeEach, expect, test } from "vitest";

import { createAnniversary } from "../support/anniversaries";
import { startServerForFile } from "../support/fixtures";

const server = await startServerForFile();
beforeEach(() => server.clock.setTime("2030-01-10T12:00:00Z"));

async function listTitles(viewer) {
  return (await viewer.call(api.listAnniversaries)).items.map((item) => item.title);
}

function editAnniversary(user, { id, version }, changes) {
  return user.call(api.updateAnniversary, { params: { id }, body: { version, ...changes } });
}

test("the list runs from today to the furthest date, then from the most recent past date", async () => {
  const user = await server.createUser();
  await createAnniversary(user, { title: "long ago", year: 2001, repeatYearly: false });
  await createAnniversary(user, { title: "lunar", calendar: "lunar", month: 1, day: 1 });
  await createAnniversary(user, { title: "yesterday", year: 2030, month: 1, day: 9, repeatYearly: false });
  await createAnniversary(user, { title: "today", month: 1, day: 10 });
  const { items } = await user.call(api.listAnniversaries);
  expect(items.map((item) => [item.title, item.nextOccurrence, item.daysLeft])).toEqual([
    ["today", "2030-01-10", 0],
    ["lunar", "2030-02-03", 24],
    ["yesterday", "2030-01-09", -1],
    ["long ago", "2001-05-20", -10462],
  ]);
});

test("pages of anniversaries on the same day have no repeat or gap", async () => {
  const user = await server.createUser();
  const created = await Promise.all(Array.from({ length: 25 }, () => createAnniversary(user)));
  const firstPage = await user.call(api.listAnniversaries);
  const secondPage = await user.call(api.listAnniversaries, { query: { cursor: firstPage.nextCursor } });
  expect([firstPage.items.length, secondPage.nextCursor]).toEqual([20, null]);
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(created.map(({ id }) => id).sort());
});

test("days left follow each viewer's own date, and the date itself stays", async () => {
  const { userA, userB } = await server.createCouple();
  await userA.call(api.updateMe, { body: { timeZone: "America/Los_Angeles" } });
  await userB.call(api.updateMe, { body: { timeZone: "Pacific/Auckland" } });
  const anniversary = await createAnniversary(userA, { month: 3, day: 1 });
  expect(anniversary).toMatchObject({ nextOccurrence: "2030-03-01", daysLeft: 50 });
  expect(await userB.call(api.getAnniversary, { params: anniversary })).toMatchObject({
    nextOccurrence: "2030-03-01",
    daysLeft: 49,
  });
});

test.each([
  [{ year: 2027, month: 2, day: 29 }, "February 2027 has only 28 days."],
  [{ isLeapMonth: true }, "Only the lunar calendar has leap months."],
  [{ calendar: "lunar", year: 2027, month: 6, day: 1, isLeapMonth: true }, "Lunar year 2027 has no leap month 6."],
  [{ calendar: "lunar", year: 2026, month: 12, day: 30 }, "Month 12 of lunar year 2026 has only 29 days."],
  [{ year: 1900 }, "Choose a year from 1901 to 2100."],
  [{ month: 13 }, "Choose a month from 1 to 12."],
  [{ visibility: "public" }, "An anniversary is private or shared with your partner."],
])("%j is refused with its cause", async (fields, message) => {
  await expect(createAnniversary(await server.createUser(), fields as object)).rejects.toMatchObject({
    statusCode: 400,
    message,
  });
});

test("an edit that would make the date impossible is refused", async () => {
  const user = await server.createUser();
  const anniversary = await createAnniversary(user, { month: 2, day: 29 });
  await expect(editAnniversary(user, anniversary, { year: 2021 })).rejects.toThrow("February 2021 has only 28 days.");
});

test("concurrent creates with one clientId store one anniversary", async () => {
  const user = await server.createUser();
  await Promise.all([1, 2, 3].map(() => createAnniversary(user, { clientId: "same" })));
  expect(await listTitles(user)).toHaveLength(1);
});

test("a create past the limit is refused with the limit", async () => {
  const user = await server.createUser();
  await server.context.pool.query(
    `INSERT INTO anniversaries (owner_id, client_id, title, calendar, year, month, day, is_leap_month, repeat_yearly, visibility, created_at)
     SELECT $1, index, 'x', 'solar', 2020, 1, 1, false, true, 'private', now() FROM generate_series(1, $2) AS index`,
    [user.id, MAX_ANNIVERSARIES_PER_USER],
  );
  await expect(createAnniversary(user)).rejects.toThrow("up to 1,000 anniversaries");
});

test("a private anniversary leaves the partner no trace", async () => {
  const { userA, userB } = await server.createCouple();
  const socket = await userB.openSocket();
  const anniversary = await createAnniversary(userA, { visibility: "private" });
  await editAnniversary(userA, anniversary, { title: "Surprise" });
  await expect(userB.call(api.getAnniversary, { params: anniversary })).rejects.toMatchObject({ code: "not_found" });
  await expect(userB.call(api.updateReminder, { params: anniversary, body: { remind: true } })).rejects.toMatchObject({
    code: "not_found",
  });
  expect(await listTitles(userB)).toEqual([]);
  expect((await userB.call(api.listNotifications)).items).toEqual([]);
  expect(await socket.drainFrames()).toEqual([]);
});

test("narrowing removes an anniversary from the partner's devices, notifications and pushes", async () => {
  const { userA, userB } = await server.createCouple();
  const anniversary = await createAnniversary(userA);
  expect((await userB.call(api.listPendingPushes)).items).toMatchObject([{ title: "Mei shared a date with you" }]);
  const socket = await userB.openSocket();
  await editAnniversary(userA, anniversary, { visibility: "private" });
  expect(await socket.drainFrames()).toEqual([{ type: "anniversary.removed", anniversaryId: anniversary.id }]);
  expect((await userB.call(api.listNotifications)).items).toEqual([]);
  expect((await userB.call(api.listPendingPushes)).items).toEqual([]);
});

test("the partner can neither edit nor delete a shared anniversary", async () => {
  const { userA, userB } = await server.createCouple();
  const anniversary = await createAnniversary(userA);
  await expect(editAnniversary(userB, anniversary, { title: "Mine" })).rejects.toMatchObject({ code: "not_found" });
  await expect(userB.call(api.deleteAnniversary, { params: anniversary })).rejects.toMatchObject({ code: "not_found" });
  expect(await userB.call(api.getAnniversary, { params: anniversary })).toMatchObject({
    title: "First date",
    canEdit: false,
  });
});

test("of two concurrent edits from one version, one is stale", async () => {
  const user = await server.createUser();
  const anniversary = await createAnniversary(user);
  const results = await Promise.allSettled(
    ["one", "two"].map((title) => editAnniversary(user, anniversary, { title })),
  );
  expect(results.map((result) => (result.status === "rejected" ? result.reason.code : "saved")).sort()).toEqual([
    "saved",
    "stale_version",
  ]);
});

test("a repeat of an edit that took effect succeeds", async () => {
  const user = await server.createUser();
  const anniversary = await createAnniversary(user);
  const edited = await editAnniversary(user, anniversary, { day: 21 });
  expect(await editAnniversary(user, anniversary, { day: 21 })).toEqual(edited);
});

test("narrowing is never stale, but widening can be", async () => {
  const { userA } = await server.createCouple();
  const anniversary = await createAnniversary(userA);
  await editAnniversary(userA, anniversary, { title: "Changed" });
  expect(await editAnniversary(userA, anniversary, { visibility: "private" })).toMatchObject({ visibility: "private" });
  await expect(editAnniversary(userA, anniversary, { visibility: "partner" })).rejects.toMatchObject({
    code: "stale_version",
  });
});

test("pairing again shares no old anniversary until its owner does", async () => {
  const { userA, userB } = await server.createCouple();
  const anniversary = await createAnniversary(userA);
  await userB.call(api.unpair);
  const couple = await server.pairUsers(userA, userB);
  expect(await listTitles(userB)).toEqual([]);
  await editAnniversary(userA, anniversary, { visibility: "partner", coupleId: couple.id });
  expect(await listTitles(userB)).toEqual(["First date"]);
});

test("an anniversary queued for a couple that has ended is saved as private", async () => {
  const { userA, coupleId } = await server.createCouple();
  await userA.call(api.unpair);
  await server.pairUsers(userA, await server.createUser());
  expect(await createAnniversary(userA, { visibility: "partner", coupleId })).toMatchObject({ visibility: "private" });
});

test("creates that race an unpairing all end up private", async () => {
  const { userA, userB, coupleId } = await server.createCouple();
  const share = () => createAnniversary(userA, { visibility: "partner", coupleId });
  await Promise.all([share(), share(), userB.call(api.unpair), share()]);
  const { items } = await userA.call(api.listAnniversaries);
  expect(items.map((item) => item.visibility)).toEqual(["private", "private", "private"]);
});

test("a deleted anniversary is gone at once, and comes back when restored", async () => {
  const { userA, userB } = await server.createCouple();
  const params = await createAnniversary(userA);
  await userA.call(api.deleteAnniversary, { params });
  expect([await listTitles(userA), await listTitles(userB)]).toEqual([[], []]);
  expect((await userB.call(api.listDeletedAnniversaries)).items).toEqual([]);
  expect((await userA.call(api.listDeletedAnniversaries)).items).toMatchObject([
    { id: params.id, retentionDaysLeft: 30 },
  ]);
  await userA.call(api.restoreAnniversary, { params });
  expect(await listTitles(userB)).toEqual(["First date"]);
});

test("a deleted anniversary is purged after 30 days", async () => {
  const user = await server.createUser();
  const params = await createAnniversary(user);
  await user.call(api.deleteAnniversary, { params });
  server.clock.advanceTime(30 * DAY_MS);
  await expect(user.call(api.restoreAnniversary, { params })).rejects.toMatchObject({ code: "not_found" });
  await server.runRecurringJob("purge_anniversaries");
  expect((await server.context.pool.query("SELECT FROM anniversaries WHERE id = $1", [params.id])).rowCount).toBe(0);
});
