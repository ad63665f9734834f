import { api, getReminderAlertId } from "@moonthread/core";
import { beforeEach, expect, test } from "vitest";

import { createAnniversary } from "../support/anniversaries";
import { startServerForFile, startServerForTest } from "../support/fixtures";

const server = await startServerForFile();
beforeEach(() => server.clock.setTime("2030-05-01T12:00:00Z"));

function runJobAt(instant) {
  server.clock.setTime(instant);
  return server.runRecurringJob("send_reminders");
}

/** The UTC dates on which `user` was reminded, oldest first. */
async function listReminderDates(user) {
  const { items } = await user.call(api.listNotifications);
  return items
    .filter((item) => item.type === "anniversary")
    .map((item) => item.createdAt.slice(0, 10))
    .reverse();
}

function listReminderMails(user) {
  return server.sentMails.filter((mail) => mail.to === user.email && mail.subject.includes("reminder"));
}

test("each partner is reminded at 09:00 in their own zone", async () => {
  const { userA, userB } = await server.createCouple();
  await userA.call(api.updateMe, { body: { timeZone: "Pacific/Kiritimati" } });
  await userB.call(api.updateMe, { body: { timeZone: "America/New_York" } });
  await createAnniversary(userA);
  const counts = [];
  for (const instant of ["05-19T18:58", "05-19T19:00", "05-20T12:58", "05-20T13:00"]) {
    await runJobAt(`2030-${instant}Z`);
    counts.push([(await listReminderDates(userA)).length, (await listReminderDates(userB)).length].join());
  }
  expect(counts).toEqual(["0,0", "1,0", "1,0", "1,1"]);
});

test("reruns on a new server send no second reminder, the list says today, and next year's is scheduled", async () => {
  const user = await server.createUser();
  const params = await createAnniversary(user);
  await runJobAt("2030-05-20T09:00Z");
  const newServer = await startServerForTest({ environment: server.sharedEnvironment, clock: server.clock });
  await Promise.all([newServer.runRecurringJob("send_reminders"), runJobAt("2030-05-20T23:50Z")]);

  expect(await listReminderDates(user)).toEqual(["2030-05-20"]);
  expect(await user.call(api.getAnniversary, { params })).toMatchObject({ nextOccurrence: "2030-05-20", daysLeft: 0 });
  await runJobAt("2031-05-20T09:00Z");
  expect(await listReminderDates(await server.signIn(user.email))).toEqual(["2030-05-20", "2031-05-20"]);
});

test("an edit after the reminder does not send it again", async () => {
  const user = await server.createUser();
  const params = await createAnniversary(user);
  await runJobAt("2030-05-20T09:00Z");
  await user.call(api.updateAnniversary, { params, body: { version: 1, title: "Renamed" } });
  await runJobAt("2030-05-20T10:00Z");
  expect([(await listReminderDates(user)).length, listReminderMails(user).length]).toEqual([1, 1]);
});

test("an anniversary made after 09:00 is still reminded that day", async () => {
  const user = await server.createUser();
  server.clock.setTime("2030-05-20T21:00Z");
  await createAnniversary(user);
  await runJobAt("2030-05-20T21:01Z");
  expect(await listReminderDates(user)).toEqual(["2030-05-20"]);
});

test.each(["2030-05-21T03:00Z", "2030-05-21T10:00Z"])(
  "yesterday's missed reminder is not sent at %s",
  async (instant) => {
    const user = await server.createUser();
    await createAnniversary(user);
    await runJobAt(instant);
    expect(await listReminderDates(user)).toEqual([]);
  },
);

test("an outage that covers the early reminder does not cost the one on the day", async () => {
  const user = await server.createUser();
  await createAnniversary(user, { remindDaysBefore: 3 });
  await runJobAt("2030-05-20T15:00Z");
  expect(await listReminderDates(user)).toEqual(["2030-05-20"]);
});

test("the partner's reminder starts as the owner's, and is then their own", async () => {
  const { userA, userB } = await server.createCouple();
  const params = await createAnniversary(userA, { remind: false });
  expect(await userB.call(api.getAnniversary, { params })).toMatchObject({ remind: false });
  await userB.call(api.updateReminder, { params, body: { remind: true, remindDaysBefore: 7 } });
  for (const day of [12, 13, 14, 20]) await runJobAt(`2030-05-${day}T09:00Z`);
  expect([await listReminderDates(userA), await listReminderDates(userB)]).toEqual([[], ["2030-05-13", "2030-05-20"]]);
});

test("a changed date moves the reminder", async () => {
  const user = await server.createUser();
  await user.call(api.updateAnniversary, { params: await createAnniversary(user), body: { version: 1, day: 10 } });
  for (const day of [10, 20]) await runJobAt(`2030-05-${day}T09:00Z`);
  expect(await listReminderDates(user)).toEqual(["2030-05-10"]);
});

test.each([
  [
    "narrowing",
    (owner, params) => owner.call(api.updateAnniversary, { params, body: { version: 1, visibility: "private" } }),
  ],
  ["deleting", (owner, params) => owner.call(api.deleteAnniversary, { params })],
  ["unpairing", (owner) => owner.call(api.unpair)],
])("after %s, the partner gets no frame or e-mail for the reminder", async (_name, withdraw) => {
  const { userA, userB } = await server.createCouple();
  await withdraw(userA, await createAnniversary(userA));
  const socket = await userB.openSocket();
  await runJobAt("2030-05-20T09:00Z");
  expect([await socket.drainFrames(), listReminderMails(userB)]).toEqual([[], []]);
});

test("a push names a shared anniversary but not a private one", async () => {
  const { userA } = await server.createCouple();
  await createAnniversary(userA, { title: "Our day" });
  await createAnniversary(userA, { title: "Ring", visibility: "private" });
  await runJobAt("2030-05-20T09:00Z");
  const { items } = await userA.call(api.listPendingPushes);
  expect(items.map((push) => push.title).sort()).toEqual(["A date you saved is today", "Our day is today"]);
  expect(JSON.stringify(items)).not.toContain("Ring");
});

test("only the partner whose devices have not scheduled the reminder is e-mailed, with no content", async () => {
  const { userA, userB } = await server.createCouple();
  const { id } = await createAnniversary(userA);
  await userA.call(api.reportScheduledReminders, { body: { alertIds: [getReminderAlertId(id, "2030-05-20")] } });
  await runJobAt("2030-05-20T09:00Z");
  expect([listReminderMails(userA).length, listReminderMails(userB).length]).toEqual([0, 1]);
  expect(JSON.stringify(listReminderMails(userB))).not.toContain("First date");
});

test("a device that has signed out no longer stands in for the e-mail", async () => {
  const user = await server.createUser();
  const { id } = await createAnniversary(user);
  await user.call(api.reportScheduledReminders, { body: { alertIds: [getReminderAlertId(id, "2030-05-20")] } });
  await user.call(api.signOut);
  await runJobAt("2030-05-20T09:00Z");
  expect(listReminderMails(user)).toHaveLength(1);
});
