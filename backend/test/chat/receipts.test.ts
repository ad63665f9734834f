import { api, MINUTE_MS } from "@moonthread/core";
import { expect, test } from "vitest";

import { connectCouple, sendMessage } from "../support/chat";
import { startServerForFile } from "../support/fixtures";
import type { TestUser } from "../support/testServer";
import { waitUntil } from "../support/waitUntil";

const server = await startServerForFile();

/** Sends the receipt from a new socket of `user`, and waits until it has taken effect. */
async function sendReceipt(user: TestUser, id: string, status: "delivered" | "read") {
  (await user.openSocket()).sendFrame({ type: "message.receipt", id, status });
  await waitUntil(`the status ${status}`, async () => {
    const { items } = await user.call(api.listMessages);
    return items.some((message) => message.id === id && message.status === status);
  });
}

async function collectMailsAfter(minutes: number, user: TestUser) {
  server.clock.advanceTime(minutes * MINUTE_MS);
  server.sentMails.length = 0;
  await server.runRecurringJob("enqueue_undelivered_mails");
  return server.sentMails.filter((mail) => mail.to === user.email);
}

test("a receipt covers the messages up to it and none after", async () => {
  const { userA, socketA, socketB } = await connectCouple(server);
  await sendMessage(socketA, "one");
  const second = await sendMessage(socketA, "two");
  const third = await sendMessage(socketA, "three");
  await sendMessage(socketA, "four");

  socketB.sendFrame({ type: "message.receipt", id: third.id, status: "delivered" });
  socketB.sendFrame({ type: "message.receipt", id: second.id, status: "read" });
  expect(await socketA.takeFrame("message.status")).toMatchObject({ id: third.id, status: "delivered", seq: 3 });
  expect(await socketA.takeFrame("message.status")).toMatchObject({ id: second.id, status: "read", seq: 2 });
  const { items } = await userA.call(api.listMessages);
  expect(items.map((message) => message.status)).toEqual(["sent", "delivered", "read", "read"]);
});

test("a late receipt from a second device never moves a status back", async () => {
  const { userA, userB, socketA } = await connectCouple(server);
  const { id } = await sendMessage(socketA, "lunch?");
  await sendReceipt(userB, id, "read");
  const tabletSocket = await (await server.signIn(userB.email)).openSocket();
  tabletSocket.sendFrame({ type: "message.receipt", id, status: "delivered" });
  const nextMessage = await sendMessage(socketA, "at one?");
  tabletSocket.sendFrame({ type: "message.receipt", id: nextMessage.id, status: "delivered" });

  expect(await socketA.takeFrame("message.status")).toMatchObject({ id, status: "read" });
  expect(await socketA.takeFrame("message.status")).toMatchObject({ id: nextMessage.id, status: "delivered" });
  expect((await userA.call(api.listMessages)).items).toMatchObject([{ status: "delivered" }, { status: "read" }]);
});

test("reading on one device tells the reader's other devices", async () => {
  const { userB, socketA, socketB } = await connectCouple(server);
  const { id, chatId } = await sendMessage(socketA, "lunch?");
  await sendReceipt(await server.signIn(userB.email), id, "read");
  expect(await socketB.takeFrame("chat.read")).toMatchObject({ chatId, seq: 1 });
});

test("the unread count leaves out read, unsent and own messages", async () => {
  const { userA, userB, socketA, socketB } = await connectCouple(server);
  await sendReceipt(userB, (await sendMessage(socketA, "read")).id, "read");
  await userA.call(api.unsendMessage, { params: { id: (await sendMessage(socketA, "unsent")).id } });
  await sendMessage(socketB, "own");
  await sendMessage(socketA, "unread");
  expect(await userB.call(api.getChat)).toMatchObject({ unreadCount: 1, readSeq: 1, lastSeq: 4 });
});

test("a receipt for another couple's message has no effect", async () => {
  const [{ userA, socketA }, other] = await Promise.all([connectCouple(server), connectCouple(server)]);
  await sendMessage(socketA, "one");
  const foreignMessage = await sendMessage(socketA, "two");
  const ownMessage = await sendMessage(other.socketA, "hi");
  other.socketB.sendFrame({ type: "message.receipt", id: foreignMessage.id, status: "read" });
  other.socketB.sendFrame({ type: "message.receipt", id: ownMessage.id, status: "read" });

  expect(await other.socketA.takeFrame("message.status")).toMatchObject({ seq: 1 });
  expect(await userA.call(api.getChat)).toMatchObject({ partnerReadSeq: 0, readSeq: 0 });
});

test("a background check lists the partner's messages that no device has received", async () => {
  const { userB, socketA, socketB } = await connectCouple(server);
  await sendReceipt(userB, (await sendMessage(socketA, "received")).id, "delivered");
  await sendMessage(socketB, "own");
  await sendMessage(socketA, "waiting");
  expect((await userB.call(api.listUndeliveredMessages)).items).toMatchObject([{ text: "waiting" }]);
});

test("a message that waits undelivered for 15 minutes causes an e-mail without its content", async () => {
  const { userB, socketA } = await connectCouple(server);
  await sendMessage(socketA, "secret plans");
  expect(await collectMailsAfter(10, userB)).toEqual([]);

  const mails = await collectMailsAfter(5, userB);
  expect(mails).toMatchObject([{ subject: "You have messages waiting" }]);
  expect(JSON.stringify(mails)).not.toContain("secret plans");
});

test("no second e-mail is sent until the recipient has been back", async () => {
  const { userB, socketA } = await connectCouple(server);
  await sendMessage(socketA, "one");
  expect(await collectMailsAfter(15, userB)).toHaveLength(1);
  const { id } = await sendMessage(socketA, "two");
  expect(await collectMailsAfter(60, userB)).toHaveLength(0);

  await sendReceipt(userB, id, "delivered");
  expect(await collectMailsAfter(60, userB)).toHaveLength(0);
  await sendMessage(socketA, "three");
  expect(await collectMailsAfter(15, userB)).toHaveLength(1);
});

test("own and unsent messages cause no e-mail", async () => {
  const { userA, userB, socketA, socketB } = await connectCouple(server);
  await userA.call(api.unsendMessage, { params: { id: (await sendMessage(socketA, "oops")).id } });
  await sendMessage(socketB, "own");
  expect(await collectMailsAfter(15, userB)).toEqual([]);
});

test("a change of time zone sends the partner no frame while presence is hidden", async () => {
  const { userA, userB } = await server.createCouple();
  await userA.call(api.updateMe, { body: { sharesPresence: false } });
  const socketB = await userB.openSocket();
  await userA.call(api.updateMe, { body: { timeZone: "Asia/Tokyo" } });
  expect(await socketB.drainFrames()).toEqual([]);
});

test("a user with two sockets is online until both have closed", async () => {
  const { userA, userB, socketA } = await connectCouple(server);
  const isOnline = async () => (await userB.call(api.getPartnerPresence)).isOnline;
  const secondSocket = await userA.openSocket();
  await waitUntil("the user to be online", isOnline);
  await socketA.close();
  expect(await isOnline()).toBe(true);
  await secondSocket.close();
  await waitUntil("the user to be offline", async () => !(await isOnline()));
});
