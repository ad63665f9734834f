import { sendMessage } from "@moonthread/backend/test/support/chat";
import { startServerForFile } from "@moonthread/backend/test/support/fixtures";
import { api } from "@moonthread/core";
import { expect, test, vi } from "vitest";

import { getChatReplica } from "@/services/chat/ChatReplica";
import { countUnreadMessages, getMessageStatus } from "@/services/chat/chatState";
import { sendText } from "@/services/chat/sendMessage";

import { startDevice } from "./support/fixtures";

const server = await startServerForFile();

test("a message that overtakes the catch-up is not acknowledged until the gap before it is filled", async () => {
  const { userA, userB } = await server.createCouple();
  const [socketA, deviceB] = [await userA.openSocket(), await startDevice(userB)];
  const texts = Array.from({ length: 26 }, (_, index) => `m${index + 1}`);
  const { socket, client } = deviceB.account;
  socket.disconnect();
  for (const text of texts.slice(0, 25)) await sendMessage(socketA, text);

  const callServer = client.call.bind(client);
  let releaseResponse;
  vi.spyOn(client, "call").mockImplementationOnce(async (...args) => {
    const response = await callServer(...args);
    return new Promise((resolve) => (releaseResponse = () => resolve(response)));
  });
  const sendFrame = vi.spyOn(socket, "sendFrame");
  socket.connect();
  await expect.poll(() => releaseResponse).toBeDefined();
  await sendMessage(socketA, "m26");
  await expect.poll(() => deviceB.listTexts()).toEqual(["m26"]);
  expect(sendFrame).not.toHaveBeenCalledWith(expect.objectContaining({ type: "message.receipt" }));

  releaseResponse();
  await expect.poll(() => deviceB.listTexts()).toEqual(texts);
  await expect.poll(() => userA.call(api.getChat)).toMatchObject({ partnerDeliveredSeq: 26, partnerReadSeq: 0 });
});

test("a tablet that reconnects late has nothing unread, and the sender's status stays read", async () => {
  const { userA, userB } = await server.createCouple();
  const [sender, phone] = [await startDevice(userA), await startDevice(userB)];
  const tablet = await startDevice(await server.signIn(userB.email));
  tablet.account.socket.disconnect();
  sendText(sender.account, "lunch?");
  await expect.poll(() => countUnreadMessages(phone.chatState)).toBe(1);
  getChatReplica(phone.account).markSeen(phone.chatState.recent.messages[0]);
  sendText(phone.account, "yes");
  await expect.poll(() => getMessageStatus(sender.chatState.chat, 1)).toBe("read");

  tablet.account.socket.connect();
  await expect.poll(() => tablet.listTexts()).toEqual(["lunch?", "yes"]);
  expect(countUnreadMessages(tablet.chatState)).toBe(0);
  await getChatReplica(sender.account).catchUp();
  expect(getMessageStatus(sender.chatState.chat, 1)).toBe("read");
});

test("a read receipt that was lost with its connection is sent again", async () => {
  const { userA, userB } = await server.createCouple();
  await sendMessage(await userA.openSocket(), "awake?");
  const device = await startDevice(userB);
  device.network.filterOutgoingFrame = () => false;
  getChatReplica(device.account).markSeen(device.chatState.recent.messages[0]);
  device.network.clearFilters();
  device.network.cutSocket();
  await expect.poll(() => userA.call(api.getChat)).toMatchObject({ partnerReadSeq: 1 });
});

test("a device from another epoch discards the messages that the server no longer has", async () => {
  const { userA } = await server.createCouple();
  await sendMessage(await userA.openSocket(), "in the backup");
  const device = await startDevice(userA);
  device.account.socket.disconnect();
  const replica = getChatReplica(device.account);
  replica.applyMessage({ ...device.chatState.recent.messages[0], seq: 2, rev: 2, text: "after the backup" });
  replica.state.setValue({ ...device.chatState, chat: { ...device.chatState.chat, epoch: "before the restore" } });

  device.account.socket.connect();
  await expect.poll(() => device.listTexts()).toEqual(["in the backup"]);
});

test("a device that was offline during the unpairing drops its copy of the chat", async () => {
  const { userA, userB } = await server.createCouple();
  const device = await startDevice(userA);
  device.account.socket.disconnect();
  await userB.call(api.unpair);
  device.account.socket.connect();
  await expect.poll(() => device.chatState).toBeNull();
});
