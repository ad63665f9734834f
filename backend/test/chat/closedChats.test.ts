import { api, DAY_MS } from "@moonthread/core";
import { expect, test } from "vitest";

import { runTransaction } from "../../src/database/transaction";
import { endCouple } from "../../src/pairing/lifecycle";
import { connectCouple, sendMessage } from "../support/chat";
import { startServerForFile } from "../support/fixtures";
import { waitForBlockedQuery } from "../support/locks";
import { createTestImage, uploadMedia } from "../support/media";

const server = await startServerForFile();
const { pool, database } = server.context;

async function createClosedChat() {
  const couple = await connectCouple(server);
  const message = await sendMessage(couple.socketA, "goodbye");
  await couple.userB.call(api.unpair);
  return { ...couple, message, query: { chatId: message.chatId } };
}

test("both people can read a closed chat and see its days left", async () => {
  const { userA, userB, query } = await createClosedChat();
  server.clock.advanceTime(10 * DAY_MS);
  for (const user of [userA, userB]) {
    expect((await user.call(api.listClosedChats)).items).toMatchObject([{ id: query.chatId, daysLeft: 20 }]);
    expect((await user.call(api.listMessages, { query })).items).toMatchObject([{ text: "goodbye" }]);
  }
});

test("a closed chat takes no message, edit, reaction or unsend", async () => {
  const { userA, socketA, message } = await createClosedChat();
  const params = { id: message.id };
  const results = await Promise.allSettled([
    sendMessage(socketA, "wait"),
    userA.call(api.editMessage, { params, body: { text: "x" } }),
    userA.call(api.setMessageReaction, { params, body: { emoji: "❤️" } }),
    userA.call(api.unsendMessage, { params }),
  ]);
  expect(results).toMatchObject(results.map(() => ({ reason: { code: "not_paired" } })));
});

test("a retry of a message stored before the unpairing is still acked", async () => {
  const { socketA, message } = await createClosedChat();
  expect(await sendMessage(socketA, { clientId: message.clientId, text: "goodbye" })).toMatchObject({ id: message.id });
});

test("a later partner gets neither the closed chat nor a message queued for it", async () => {
  const { userA, socketA, coupleId, query } = await createClosedChat();
  const laterPartner = await server.createUser();
  await server.pairUsers(userA, laterPartner);

  await expect(sendMessage(socketA, { text: "queued", coupleId })).rejects.toMatchObject({ code: "not_paired" });
  expect((await laterPartner.call(api.listMessages)).items).toEqual([]);
  expect(await laterPartner.request(api.listMessages, { query })).toMatchObject({ status: 404 });
});

test("the chat comes back when the same two pair within 30 days", async () => {
  const { userA, userB, socketB } = await createClosedChat();
  server.clock.advanceTime(29 * DAY_MS);
  const { id: coupleId } = await server.pairUsers(userB, userA);
  await sendMessage(socketB, { text: "hello again", coupleId });
  server.clock.advanceTime(2 * DAY_MS);
  await server.runRecurringJob("purge_closed_chats");

  expect((await userA.call(api.listMessages)).items).toMatchObject([
    { text: "hello again", seq: 2, coupleId },
    { text: "goodbye", seq: 1, coupleId },
  ]);
});

test("after 30 days the chat is gone, even before the purge has run", async () => {
  const { userA, userB, query } = await createClosedChat();
  server.clock.advanceTime(30 * DAY_MS);
  await server.pairUsers(userA, userB);
  expect(await userA.request(api.listMessages, { query })).toMatchObject({ status: 404 });
  expect((await userA.call(api.listMessages)).items).toEqual([]);
});

test("both people are warned once, three days before the purge", async () => {
  const { userA, userB, query } = await createClosedChat();
  async function listWarnedUserIds(elapsedDays: number) {
    server.clock.advanceTime(elapsedDays * DAY_MS);
    await server.runRecurringJob("warn_of_expiring_chats");
    const { rows } = await pool.query(
      "SELECT user_id FROM notifications WHERE type = 'chatExpiring' AND target_id = $1 ORDER BY user_id",
      [query.chatId],
    );
    return rows.map((row) => row.user_id);
  }
  expect(await listWarnedUserIds(26)).toEqual([]);
  expect(await listWarnedUserIds(1)).toEqual([userA.id, userB.id].sort());
  expect(await listWarnedUserIds(1)).toHaveLength(2);
});

test("the warning of a purge is withdrawn when the chat comes back", async () => {
  const { userA, userB } = await createClosedChat();
  const listTypes = async () => (await userB.call(api.listNotifications)).items.map((item) => item.type);
  server.clock.advanceTime(28 * DAY_MS);
  await server.runRecurringJob("warn_of_expiring_chats");
  expect(await listTypes()).toContain("chatExpiring");
  await server.pairUsers(userA, userB);
  expect(await listTypes()).not.toContain("chatExpiring");
});

test("an earlier warning of a purge does not return when the chat closes again", async () => {
  const { userA, userB } = await createClosedChat();
  server.clock.advanceTime(28 * DAY_MS);
  await server.runRecurringJob("warn_of_expiring_chats");
  await server.pairUsers(userA, userB);
  await userB.call(api.unpair);
  expect((await userB.call(api.listNotifications)).items).toEqual([]);
});

test("a closed chat names no avatar of a partner who has blocked the viewer", async () => {
  const { userA, userB, query } = await createClosedChat();
  const { objectKey } = await uploadMedia(userA, await createTestImage());
  await userA.call(api.updateMe, { body: { avatarKey: objectKey } });
  await userA.call(api.blockUser, { params: { id: userB.id } });
  expect((await userB.call(api.getChat, { query })).partner).toMatchObject({ avatarKey: null, avatarUrl: null });
});

test("a send that arrives during an unpairing waits for it and is refused", async () => {
  const { userA, userB, socketA, coupleId } = await connectCouple(server);
  await runTransaction(database, async (transaction) => {
    await endCouple(server.context, transaction, userB.id);
    socketA.sendFrame({ type: "message.send", clientId: "c1", kind: "text", text: "too late" });
    await waitForBlockedQuery(server, "chats");
  });
  expect(await socketA.takeFrame("error")).toMatchObject({ clientId: "c1", error: { code: "not_paired" } });
  expect((await userA.call(api.listMessages, { query: { chatId: coupleId } })).items).toEqual([]);
});

test("when an unpairing races a burst of sends, exactly the acked messages are stored", async () => {
  const { userA, userB, socketA, coupleId } = await connectCouple(server);
  const sends = Promise.allSettled(Array.from({ length: 60 }, (_, index) => sendMessage(socketA, `m${index}`)));
  await userB.call(api.unpair);
  const { items } = await userA.call(api.listMessages, { query: { chatId: coupleId, limit: 100 } });

  const ackedIds = (await sends).flatMap((result) => (result.status === "fulfilled" ? result.value.id : []));
  expect(items.map((message) => message.id).reverse()).toEqual(ackedIds);
});
