import { api, type Anniversary, type NotificationSettings, type Push } from "@moonthread/core/base";
import { NOTIFICATION_KINDS } from "@moonthread/core/contract";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { runBackgroundCheck } from "@/services/notifications/backgroundCheck";
import { saveSession } from "@/services/session/storedSession";

import { pushService as realPushService } from "../device/pushService";
import { InMemoryServer } from "./support/InMemoryServer";
import { RecordingPushService } from "./support/RecordingPushService";
import { COUPLE, createPage, createUuid, PAIRED_USER, PARTNER } from "./support/records";
import { advanceTime, renderApp } from "./support/renderApp";

const ANNIVERSARY: Anniversary = {
  id: createUuid(10),
  clientId: "first-date",
  ownerId: PAIRED_USER.id,
  coupleId: COUPLE.id,
  title: "First date",
  calendar: "solar",
  year: 2024,
  month: 2,
  day: 14,
  isLeapMonth: false,
  repeatYearly: true,
  visibility: "partner",
  remind: true,
  remindDaysBefore: null,
  nextOccurrence: "2030-02-14",
  daysLeft: 0,
  occurrences: ["2030-02-14", "2031-02-14"],
  version: 1,
  canEdit: true,
  createdAt: "2024-05-20T12:00:00.000Z",
};
const ALERT_ID = `reminder:${ANNIVERSARY.id}:2030-02-14`;
const PATH = `/anniversaries/${ANNIVERSARY.id}`;
const PUSH: Push = {
  notificationId: createUuid(11),
  type: "anniversary",
  alertId: ALERT_ID,
  title: "First date is today",
  body: "",
  path: PATH,
};
const MESSAGE = {
  id: createUuid(12),
  chatId: createUuid(13),
  senderId: PARTNER.id,
  kind: "text",
  text: "awake?",
  createdAt: "2030-02-14T00:00:00.000Z",
} as never;

function setLocalHour(hour: number) {
  jest.setSystemTime(new Date(2030, 1, 14, hour));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  setLocalHour(8);
});
afterEach(() => focusManager.setFocused(undefined));

function createServer(anniversaries = [ANNIVERSARY], switches: Partial<NotificationSettings> = {}) {
  const settings = { ...Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, true])), ...switches };
  return new InMemoryServer()
    .setHandler(api.getCouple, () => COUPLE)
    .setHandler(api.listAnniversaries, () => createPage(anniversaries))
    .setHandler(api.getNotificationSettings, () => settings as NotificationSettings)
    .setHandler(api.updateNotificationSettings, ({ body }) => Object.assign(settings, body) as NotificationSettings)
    .setHandler(api.listPendingPushes, () => createPage())
    .setHandler(api.acknowledgePushes, () => undefined)
    .setHandler(api.reportScheduledReminders, () => undefined);
}

async function openApp({
  path = "/anniversaries",
  server = createServer(),
  pushService = new RecordingPushService("granted"),
} = {}) {
  await renderApp(path, { server, dependencies: { pushService } });
  await advanceTime(100);
  return { server, pushService };
}

async function receiveFrame(server, frame) {
  act(() => server.pushFrame(frame));
  await advanceTime(100);
  await advanceTime(100);
}

function receiveReminderPush(server) {
  server.setHandler(api.listPendingPushes, () => createPage([PUSH]));
  return receiveFrame(server, { type: "push.new", notificationId: PUSH.notificationId });
}

describe("the expo-notifications adapter", () => {
  const pushService = realPushService as RecordingPushService;

  test("acceptance 5: an anniversary dated today is scheduled for 09:00 local time", async () => {
    await openApp({ pushService });
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: ALERT_ID,
      content: expect.objectContaining({ title: "First date is today", data: { path: PATH } }),
      trigger: Platform.select<object>({
        ios: { type: "calendar", year: 2030, month: 2, day: 14, hour: 9, minute: 0 },
        android: { type: "date", date: new Date(2030, 1, 14, 9), channelId: "reminders" },
      }),
    });
  });

  test("Android's channels exist before the permission prompt", async () => {
    let channelCount;
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
    jest.mocked(Notifications.requestPermissionsAsync).mockImplementationOnce(async () => {
      channelCount = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls.length;
      return { granted: false } as never;
    });
    expect(await pushService.register()).toBeNull();
    expect(channelCount).toBe(Platform.OS === "android" ? 2 : 0);
  });

  test("the tap that launched the app opens its anniversary's link, and is then cleared", async () => {
    const request = { identifier: ALERT_ID, content: { data: { path: PATH } } };
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({ notification: { request } } as never);
    await openApp({ path: "/", pushService });
    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([[expect.stringMatching(`^\\w+:/*${PATH}$`)]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

describe("reminders on the device", () => {
  test("one that has fired is not shown again by the server's push", async () => {
    const { server, pushService } = await openApp();
    expect(server.listRequests(api.reportScheduledReminders).at(-1).body.alertIds).toContain(ALERT_ID);
    setLocalHour(9);
    await pushService.fireScheduledAlert(ALERT_ID);
    await receiveReminderPush(server);
    expect(pushService.shownAlerts).toHaveLength(1);
  });

  test("a late alarm is replaced by the server's push, which a lost acknowledgement does not repeat", async () => {
    const { server, pushService } = await openApp();
    setLocalHour(9);
    await receiveReminderPush(server);
    await receiveReminderPush(server);
    expect([pushService.shownAlerts.length, pushService.scheduledAlerts.has(ALERT_ID)]).toEqual([1, false]);
  });

  test("one that has fired is not scheduled again when a flight west repeats 09:00", async () => {
    const { server, pushService } = await openApp();
    await pushService.fireScheduledAlert(ALERT_ID);
    await receiveFrame(server, { type: "ready" });
    expect([...pushService.scheduledAlerts.values()].map(({ date }) => date)).toEqual(["2031-02-14"]);
  });

  test("with permission denied, a reminder shows in the app only", async () => {
    const { server, pushService } = await openApp({ pushService: new RecordingPushService("denied") });
    await receiveReminderPush(server);
    expect(screen.getByText("First date is today")).toBeOnTheScreen();
    expect(pushService.scheduledAlerts.size).toBe(0);
  });

  test.each([
    [
      "the partner narrows the anniversary",
      (server) => {
        server.setHandler(api.listAnniversaries, () => createPage());
        server.pushFrame({ type: "anniversary.removed", anniversaryId: ANNIVERSARY.id });
      },
    ],
    ["the session ends", (server) => server.sockets.at(-1).close(4401)],
    [
      "reminders are switched off",
      () => fireEvent.press(screen.getByRole("switch", { name: "Anniversary reminders" })),
    ],
  ])("all are cancelled when %s", async (_name, cause) => {
    const { server, pushService } = await openApp({ path: "/me/notifications" });
    expect(pushService.scheduledAlerts.size).toBe(2);
    act(() => cause(server));
    await advanceTime(100);
    expect(pushService.scheduledAlerts.size).toBe(0);
  });
});

test.each([
  [true, ["Jun sent you a message"]],
  [false, []],
])("with the messages switch %s, a message outside the chat alerts with %j", async (messages, expected) => {
  const { server, pushService } = await openApp({ server: createServer([], { messages }) });
  await receiveFrame(server, { type: "message.new", message: MESSAGE });
  expect(pushService.shownAlerts.map(({ title }) => title)).toEqual(expected);
});

describe("the background check", () => {
  async function runCheckTwice(server) {
    focusManager.setFocused(false);
    const dependencies = { network: server.network, pushService: new RecordingPushService("granted") };
    await saveSession({ token: "test-token", user: PAIRED_USER });
    await runBackgroundCheck(dependencies);
    await runBackgroundCheck(dependencies);
    return dependencies.pushService;
  }

  test("it shows waiting pushes and undelivered messages once", async () => {
    const server = createServer([])
      .setHandler(api.listPendingPushes, () => createPage([PUSH]))
      .setHandler(api.listUndeliveredMessages, () => createPage([MESSAGE]));
    const { shownAlerts } = await runCheckTwice(server);
    expect(shownAlerts.map(({ title }) => title)).toEqual(["First date is today", "Jun sent you a message"]);
  });

  test("it schedules the nearest 60 reminders, and no private title", async () => {
    const anniversaries = Array.from({ length: 50 }, (_item, index) => ({
      ...ANNIVERSARY,
      id: createUuid(100 + index),
      visibility: "private" as const,
    }));
    const server = createServer(anniversaries).setHandler(api.listUndeliveredMessages, () => createPage());
    const alerts = [...(await runCheckTwice(server)).scheduledAlerts.values()];
    expect([alerts.length, alerts.filter(({ date }) => date === "2030-02-14").length]).toEqual([60, 50]);
    expect(JSON.stringify(alerts)).not.toContain("First date");
  });
});

describe("screens", () => {
  test("the editor saves a leap-month date, and then asks for permission", async () => {
    const server = createServer([]).setHandler(api.createAnniversary, () => ANNIVERSARY);
    const { pushService } = await openApp({
      path: "/anniversaries/editor",
      server,
      pushService: new RecordingPushService(),
    });
    fireEvent.changeText(screen.getByLabelText("Title"), "Leap day");
    fireEvent.press(screen.getByRole("radio", { name: "Lunar" }));
    for (const [part, option] of [
      [/^Year/, "2025"],
      [/^Month/, "Leap month 6"],
      [/^Day/, "Day 3"],
    ] as const) {
      fireEvent.press(screen.getByRole("button", { name: part }));
      fireEvent.press(screen.getByRole("radio", { name: option }));
    }
    expect(pushService.permission).toBe("undetermined");
    fireEvent.press(screen.getByRole("button", { name: "Save for the two of us" }));
    await advanceTime(100);

    expect(server.listRequests(api.createAnniversary)[0].body).toMatchObject({
      calendar: "lunar",
      year: 2025,
      month: 6,
      day: 3,
      isLeapMonth: true,
      coupleId: COUPLE.id,
    });
    expect(server.listRequests(api.updateMe).at(-1).body).toEqual({ pushToken: "test-push-token" });
  });

  test("the detail screen changes the viewer's own reminder", async () => {
    const server = createServer().setHandler(api.updateReminder, () => ANNIVERSARY);
    await openApp({ path: PATH, server });
    fireEvent.press(screen.getByRole("switch", { name: "Remind me" }));
    await advanceTime(100);
    expect(server.listRequests(api.updateReminder)).toMatchObject([{ body: { remind: false } }]);
  });

  test("Recently deleted restores an anniversary", async () => {
    const server = createServer([])
      .setHandler(api.listDeletedAnniversaries, () => createPage([{ ...ANNIVERSARY, retentionDaysLeft: 12 }]))
      .setHandler(api.restoreAnniversary, () => ANNIVERSARY);
    await openApp({ path: "/anniversaries/deleted", server });
    fireEvent.press(screen.getByRole("button", { name: "Restore First date" }));
    await advanceTime(100);
    expect(server.listRequests(api.restoreAnniversary)).toMatchObject([{ params: { id: ANNIVERSARY.id } }]);
  });

  test("a notification whose target is gone says so kindly", async () => {
    const notification = {
      id: createUuid(11),
      type: "sharedAnniversary",
      actor: PARTNER,
      message: "shared a date with you",
      path: PATH,
      createdAt: ANNIVERSARY.createdAt,
    };
    const server = createServer([]).setHandler(api.listNotifications, () => createPage([notification as never]));
    await openApp({ path: "/notifications", server });
    fireEvent.press(screen.getByRole("button", { name: /shared a date with you/ }));
    expect(await screen.findByText("This isn't here any more")).toBeOnTheScreen();
  });
});
