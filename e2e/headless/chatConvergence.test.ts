import { setImmediate } from "node:timers/promises";

import { createTestDatabase } from "@moonthread/backend/test/support/database";
import { findFreePort } from "@moonthread/backend/test/support/freePort";
import { startTestServer } from "@moonthread/backend/test/support/testServer";
import { api, type Message } from "@moonthread/core";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";

import { changeMessage } from "@/services/chat/changeMessage";
import { getChatReplica } from "@/services/chat/ChatReplica";
import { sendText } from "@/services/chat/sendMessage";

import { HeadlessDevice } from "./support/HeadlessDevice";

const DEVICE_COUNT = 4;

const database = await createTestDatabase();
let server = await startTestServer({ environment: { DATABASE_URL: database.url, PORT: String(await findFreePort()) } });
afterAll(async () => {
  await crashServer();
  await database.drop();
});

/** Cuts the requests in progress instead of draining them. */
async function crashServer() {
  const cutTimer = setInterval(() => server.registry.app.server.closeAllConnections(), 5);
  await server.stop();
  clearInterval(cutTimer);
}

interface Participant {
  device: HeadlessDevice;
  sentClientIds: string[];
}

function findLatestMessage({ account, chatState }: HeadlessDevice, sender: "self" | "partner") {
  const isOwn = sender === "self";
  return chatState?.recent.messages.findLast(
    ({ senderId, unsentAt }) => (senderId === account.userId) === isOwn && !unsentAt,
  );
}

function changeLatestMessage(device: HeadlessDevice, sender: "self" | "partner", change) {
  const message = findLatestMessage(device, sender);
  if (message) changeMessage(device.account, { ...change, messageId: message.id });
}

const STEPS: Record<string, { weight: number; run(participant: Participant): unknown }> = {
  send: { weight: 40, run: ({ device, sentClientIds }) => sentClientIds.push(sendText(device.account, "hello")) },
  edit: { weight: 6, run: ({ device }) => changeLatestMessage(device, "self", { type: "edit", text: "edited" }) },
  unsend: { weight: 4, run: ({ device }) => changeLatestMessage(device, "self", { type: "unsend" }) },
  react: { weight: 6, run: ({ device }) => changeLatestMessage(device, "partner", { type: "react", emoji: "🌙" }) },
  read: {
    weight: 4,
    run({ device }) {
      const message = findLatestMessage(device, "partner");
      if (message) getChatReplica(device.account).markSeen(message);
    },
  },
  loseAck: {
    weight: 8,
    run: ({ device: { network } }) => network.dropNextFrame(["message.ack"], () => network.cutSocket()),
  },
  loseBroadcast: { weight: 8, run: ({ device }) => device.network.dropNextFrame(["message.new", "message.updated"]) },
  cutSocket: { weight: 5, run: ({ device }) => device.network.cutSocket() },
  disconnect: { weight: 3, run: ({ device }) => device.account.socket.disconnect() },
  connect: { weight: 10, run: ({ device }) => device.account.socket.connect() },
  restartApp: { weight: 5, run: ({ device }) => device.restartApp() },
  waitForRoundTrip: { weight: 40, run: ({ device }) => device.account.client.call(api.getChat).catch(() => undefined) },
  restartServer: {
    weight: 1,
    async run() {
      await crashServer();
      server = await startTestServer({ environment: server.sharedEnvironment });
    },
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(...Object.entries(STEPS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) }))),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
});

/** A message's `status` is a snapshot; devices derive the current one from watermarks. */
function omitStatus(messages: Message[] = []) {
  return messages.map(({ status: _status, ...message }) => message);
}

/** Ends every fault and empties every outbox. The last message reveals any broadcast that was lost before it. */
async function drainOutboxes(participants: Participant[]) {
  const waitForEmptyOutboxes = () =>
    expect.poll(() => participants.flatMap(({ device }) => device.outboxEntries)).toEqual([]);
  for (const { device } of participants) {
    device.network.clearFilters();
    device.account.socket.connect();
  }
  await waitForEmptyOutboxes();
  STEPS.send.run(participants[0]);
  await waitForEmptyOutboxes();
}

test("every device ends with the same thread, with nothing lost, doubled or reordered", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 60, maxLength: 99 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { userA, userB } = await server.createCouple();
    const sessions = [userA, userB, await server.signIn(userA.email), await server.signIn(userB.email)];
    const devices = await Promise.all(sessions.map((session) => HeadlessDevice.start(session)));
    const participants = devices.map((device) => ({ device, sentClientIds: [] }));
    try {
      for (const { name, deviceIndex } of steps) {
        await STEPS[name].run(participants[deviceIndex]);
        await setImmediate();
      }
      await drainOutboxes(participants);

      const storedMessages = (await userA.call(api.listMessages, { query: { limit: 100 } })).items.reverse();
      const storedClientIds = storedMessages.map((message) => message.clientId);
      expect(storedClientIds).toHaveLength(participants.flatMap(({ sentClientIds }) => sentClientIds).length);
      for (const { device, sentClientIds } of participants) {
        expect(storedClientIds.filter((clientId) => sentClientIds.includes(clientId))).toEqual(sentClientIds);
        await expect.poll(() => omitStatus(device.chatState?.recent.messages)).toEqual(omitStatus(storedMessages));
      }
    } finally {
      await Promise.all(devices.map((device) => device.stop()));
    }
  });
  await fc.assert(property, { seed: 520, numRuns: 15, unbiased: true, endOnFailure: true });
});
