import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { lockUsers } from "../../src/access/users";
import { runTransaction } from "../../src/database/transaction";
import { startServerForFile } from "../support/fixtures";
import { waitForBlockedQuery } from "../support/locks";

const server = await startServerForFile();

async function sendRequest(sender, recipient, startDate?) {
  const { inviteCode } = await recipient.call(api.getMe);
  return sender.call(api.createPairRequest, { body: { inviteCode, startDate } });
}

function createUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

test("accepting a request pairs both users on day 1", async () => {
  const { userA, userB, coupleId } = await server.createCouple();
  expect(await userA.call(api.getCouple)).toMatchObject({ id: coupleId, daysTogether: 1, partner: { id: userB.id } });
  expect(await userB.call(api.getCouple)).toMatchObject({ id: coupleId, daysTogether: 1, partner: { id: userA.id } });
});

test("entering each other's codes pairs with the earlier start date", async () => {
  const [userA, userB] = await createUsers(2);
  await Promise.all([sendRequest(userA, userB, "2024-05-20"), sendRequest(userB, userA, "2025-01-01")]);
  expect((await userA.call(api.getCouple)).startDate).toBe("2024-05-20");
});

test("an invite code ignores case, spaces and dashes", async () => {
  const [userA, userB] = await createUsers(2);
  const { inviteCode } = await userB.call(api.getMe);
  const typedCode = ` ${inviteCode.slice(0, 3)}-${inviteCode.slice(3)} `.toLowerCase();
  await userA.call(api.createPairRequest, { body: { inviteCode: typedCode } });
  expect((await userB.call(api.listPairRequests)).items).toMatchObject([{ direction: "incoming" }]);
});

test("the sender cannot accept their own request", async () => {
  const [userA, userB] = await createUsers(2);
  const { id } = await sendRequest(userA, userB);
  expect((await userA.request(api.acceptPairRequest, { params: { id } })).status).toBe(404);
});

test("a declined request cannot be accepted", async () => {
  const [userA, userB] = await createUsers(2);
  const { id } = await sendRequest(userA, userB);
  await userB.call(api.deletePairRequest, { params: { id } });
  expect((await userB.request(api.acceptPairRequest, { params: { id } })).status).toBe(404);
});

test("of two users who accept one sender concurrently, exactly one is paired", async () => {
  const [sender, ...recipients] = await createUsers(3);
  const requests = await Promise.all(recipients.map((recipient) => sendRequest(sender, recipient)));
  const responses = await Promise.all(
    recipients.map((recipient, index) => recipient.request(api.acceptPairRequest, { params: requests[index] })),
  );
  expect(responses.map((response) => response.status).sort()).toEqual([200, 404]);
});

test("pairing replaces the invite code", async () => {
  const [userA, userB] = await createUsers(2);
  const { inviteCode } = await userB.call(api.getMe);
  await server.pairUsers(userA, userB);
  expect((await userB.call(api.getMe)).inviteCode).not.toBe(inviteCode);
});

test("an invite code that its owner replaced no longer works", async () => {
  const [userA, userB] = await createUsers(2);
  const { inviteCode } = await userB.call(api.getMe);
  await userB.call(api.rotateInviteCode);
  expect((await userA.request(api.createPairRequest, { body: { inviteCode } })).status).toBe(404);
});

test("a device that missed an unpairing gets no push about it once the user is paired again", async () => {
  const { userA, userB } = await server.createCouple();
  await userA.call(api.unpair);
  await server.pairUsers(userA, userB);
  expect((await userB.call(api.listPendingPushes)).items).toEqual([]);
});

test("a start date in the future is refused and not stored", async () => {
  const { userA } = await server.createCouple("2024-05-20");
  await expect(userA.call(api.updateCouple, { body: { startDate: "2099-01-01" } })).rejects.toThrow("future");
  expect((await userA.call(api.getCouple)).startDate).toBe("2024-05-20");
});

test("partners 25 hours apart see the same days together", async () => {
  const userA = await server.createUser("Mei", { timeZone: "Pacific/Kiritimati" });
  const userB = await server.createUser("Jun", { timeZone: "Pacific/Pago_Pago" });
  const couple = await server.pairUsers(userA, userB, "2024-05-20");
  expect((await userA.call(api.getCouple)).daysTogether).toBe(couple.daysTogether);
});

test("unpairing tells the partner's open socket", async () => {
  const { userA, userB, coupleId } = await server.createCouple();
  const socket = await userB.openSocket();
  await userA.call(api.unpair);
  expect(await socket.takeFrame("couple.ended")).toEqual({ type: "couple.ended", coupleId });
});

test("an unpair request for an ended couple leaves the new couple intact", async () => {
  const { userA, userB, coupleId } = await server.createCouple();
  await userA.call(api.unpair);
  const newCouple = await server.pairUsers(userA, userB);
  await userA.request(api.unpair, { query: { coupleId } });
  expect((await userA.call(api.getCouple)).id).toBe(newCouple.id);
});

test("former partners are offered their previous start date", async () => {
  const { userA, userB } = await server.createCouple("2024-05-20");
  await userA.call(api.unpair);
  await sendRequest(userA, userB);
  expect((await userB.call(api.listPairRequests)).items).toMatchObject([{ previousStartDate: "2024-05-20" }]);
});

test("a request that waits for a block to commit is refused", async () => {
  const [sender, recipient] = await createUsers(2);
  const { outcome } = await runTransaction(server.context.database, async (transaction) => {
    await lockUsers(transaction, [sender.id, recipient.id]);
    const block = { blocker_id: recipient.id, blocked_id: sender.id, created_at: server.clock.now() };
    await transaction.insertInto("blocks").values(block).execute();
    const outcome = sendRequest(sender, recipient).catch((error) => error);
    await waitForBlockedQuery(server, "users");
    return { outcome };
  });
  expect(await outcome).toMatchObject({ code: "not_found" });
});
