import { randomUUID } from "node:crypto";

import { api, DAY_MS, HOUR_MS } from "@moonthread/core";
import { expect, test } from "vitest";

import { sendFallbackMail } from "../../src/notifications/fallbackMail";
import { startServerForFile } from "../support/fixtures";

const server = await startServerForFile();

async function postMemory(author, visibility = "public") {
  const memory = await author.call(api.createMemory, {
    body: { clientId: randomUUID(), text: "The last ferry", visibility },
  });
  await server.waitForJobs();
  return memory;
}

async function createFollower() {
  const [author, follower] = await Promise.all([server.createUser("Ana"), server.createUser("Theo")]);
  await follower.call(api.followUser, { params: { id: author.id } });
  return { author, follower };
}

const listNotifications = async (user) => (await user.call(api.listNotifications)).items;
const listPushes = async (user) => (await user.call(api.listPendingPushes)).items;
const countUnread = async (user) => (await user.call(api.countUnreadNotifications)).count;

test("a push reaches the follower's socket, names the author and holds none of the memory", async () => {
  const { author, follower } = await createFollower();
  const socket = await follower.openSocket();
  const memory = await postMemory(author);
  const { notificationId } = await socket.takeFrame("push.new");
  expect(await listPushes(follower)).toEqual([
    {
      notificationId,
      alertId: notificationId,
      type: "newPost",
      title: "Ana posted a new memory",
      body: "",
      path: `/memories/${memory.id}`,
    },
  ]);
});

test("an author's memories send one push an hour, and all reach the list", async () => {
  const { author, follower } = await createFollower();
  await Promise.all([postMemory(author), postMemory(author), postMemory(author)]);
  expect([(await listPushes(follower)).length, await countUnread(follower)]).toEqual([1, 3]);
  server.clock.advanceTime(HOUR_MS);
  await postMemory(author);
  expect(await listPushes(follower)).toHaveLength(2);
});

test("one author's push does not hold back another's", async () => {
  const { author, follower } = await createFollower();
  const otherAuthor = await server.createUser();
  await follower.call(api.followUser, { params: { id: otherAuthor.id } });
  await Promise.all([postMemory(author), postMemory(otherAuthor)]);
  expect(await listPushes(follower)).toHaveLength(2);
});

test("each device keeps a push until it has acknowledged it", async () => {
  const { author, follower: phone } = await createFollower();
  const tablet = await server.signIn(phone.email);
  await postMemory(author);
  const [push] = await listPushes(phone);
  await phone.call(api.acknowledgePushes, { body: { notificationIds: [push.notificationId] } });
  expect([await listPushes(phone), await listPushes(tablet)]).toEqual([[], [push]]);
});

test("a push expires after a week, and its notification stays", async () => {
  const { author } = await createFollower();
  server.clock.advanceTime(7 * DAY_MS);
  await server.runRecurringJob("purge_pushes");
  expect([await listPushes(author), await countUnread(author)]).toEqual([[], 1]);
});

test("a kind that is switched off reaches the list only", async () => {
  const { author, follower } = await createFollower();
  await follower.call(api.updateNotificationSettings, { body: { newPosts: false } });
  await postMemory(author);
  expect([await listPushes(follower), await countUnread(follower)]).toEqual([[], 1]);
  await follower.call(api.updateNotificationSettings, { body: { newPosts: true } });
  await postMemory(author);
  expect(await listPushes(follower)).toHaveLength(1);
});

test.each([
  [
    "narrowing",
    (author, { id }) => author.call(api.updateMemory, { params: { id }, body: { version: 1, visibility: "private" } }),
  ],
  ["deleting", (author, { id }) => author.call(api.deleteMemory, { params: { id } })],
  ["blocking", (author, _memory, { id }) => author.call(api.blockUser, { params: { id } })],
])("%s takes a memory out of the list, the count and the pushes", async (_name, withdraw) => {
  const { author, follower } = await createFollower();
  const memory = await postMemory(author);
  expect(await listNotifications(follower)).toMatchObject([
    { type: "newPost", targetId: memory.id, preview: "The last ferry" },
  ]);
  await withdraw(author, memory, follower);
  expect([await listNotifications(follower), await countUnread(follower), await listPushes(follower)]).toEqual([
    [],
    0,
    [],
  ]);
});

test("a block hides the blocked user's follow", async () => {
  const { author, follower } = await createFollower();
  await author.call(api.blockUser, { params: { id: follower.id } });
  expect(await listNotifications(author)).toEqual([]);
});

test("a partner who is blocked is told only that the pairing has ended", async () => {
  const { userA, userB } = await server.createCouple();
  await userA.call(api.blockUser, { params: { id: userB.id } });
  expect(await listNotifications(userB)).toMatchObject([{ type: "unpaired", actor: null }]);
});

test("a pair request is listed until it is cancelled", async () => {
  const [sender, recipient] = await Promise.all([server.createUser("Mei"), server.createUser()]);
  const { inviteCode } = await recipient.call(api.getMe);
  const { id } = await sender.call(api.createPairRequest, { body: { inviteCode } });
  expect(await listNotifications(recipient)).toMatchObject([
    { type: "pairRequest", actor: { nickname: "Mei" }, path: "/pair" },
  ]);
  await sender.call(api.deletePairRequest, { params: { id } });
  expect(await listNotifications(recipient)).toEqual([]);
});

test("marking as read affects only the caller's given notifications", async () => {
  const { author, follower } = await createFollower();
  await Promise.all([postMemory(author), postMemory(author)]);
  const ids = [(await listNotifications(follower))[0].id, (await listNotifications(author))[0].id];
  await follower.call(api.markNotificationsRead, { body: { ids } });
  expect([await countUnread(follower), await countUnread(author)]).toEqual([1, 1]);
  await follower.call(api.markNotificationsRead, { body: {} });
  expect([await countUnread(follower), await countUnread(author)]).toEqual([0, 1]);
});

test("the list pages with no repeat or gap", async () => {
  const { userA, userB } = await server.createCouple();
  const memories = await Promise.all(Array.from({ length: 23 }, () => postMemory(userA, "partner")));
  const firstPage = await userB.call(api.listNotifications);
  const secondPage = await userB.call(api.listNotifications, { query: { cursor: firstPage.nextCursor } });
  const targetIds = [...firstPage.items, ...secondPage.items].map((item) => item.targetId);
  expect(targetIds.sort()).toEqual(memories.map(({ id }) => id).sort());
});

async function sendMessagesMail(user) {
  const mailCount = server.sentMails.length;
  await sendFallbackMail(server.context, user.id, "messages");
  return server.sentMails[mailCount];
}

async function getUnsubscribeUrl(user) {
  return (await sendMessagesMail(user)).headers["List-Unsubscribe"].slice(1, -1);
}

test("opening the unsubscribe link changes nothing, and its one-click POST stops the e-mails", async () => {
  const user = await server.createUser();
  const url = await getUnsubscribeUrl(user);
  expect((await fetch(url)).status).toBe(200);
  expect(await sendMessagesMail(user)).toBeDefined();
  await fetch(url, { method: "POST", body: new URLSearchParams({ "List-Unsubscribe": "One-Click" }) });
  expect(await sendMessagesMail(user)).toBeUndefined();
});

test("an unsubscribe link works for no other user", async () => {
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const url = (await getUnsubscribeUrl(user)).replace(user.id, otherUser.id);
  expect((await fetch(url, { method: "POST" })).status).toBe(404);
});

test("switching messages off stops their e-mail", async () => {
  const user = await server.createUser();
  await user.call(api.updateNotificationSettings, { body: { messages: false } });
  expect(await sendMessagesMail(user)).toBeUndefined();
});

test("marking a target read leaves the notifications about other targets unread", async () => {
  const { author, follower } = await createFollower();
  const [openedMemory, otherMemory] = [await postMemory(author), await postMemory(author)];
  await follower.call(api.markNotificationsRead, { body: { targetId: openedMemory.id } });
  expect((await listNotifications(follower)).filter(({ read }) => !read)).toMatchObject([{ targetId: otherMemory.id }]);
});
