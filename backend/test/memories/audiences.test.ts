import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { lockUsers } from "../../src/access/users";
import { runTransaction } from "../../src/database/transaction";
import { startServerForFile, startServerForTest } from "../support/fixtures";
import { waitForBlockedQuery } from "../support/locks";
import { createMemory, createPhotoMemory, editMemory, reloadMemory } from "../support/memories";
import { waitUntil } from "../support/waitUntil";

const server = await startServerForFile();

async function countLockWaits() {
  const sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return (await server.context.pool.query(sql)).rowCount;
}

/** Starts the requests in order, and holds their writes to `memories` until all of their transactions are waiting. */
async function runOverlapping(...requests) {
  const connection = await server.context.pool.connect();
  await connection.query("BEGIN; LOCK TABLE memories IN SHARE MODE");
  const responses = [];
  for (const sendRequest of requests) {
    responses.push(sendRequest());
    await waitUntil("a lock wait", async () => (await countLockWaits()) >= responses.length);
  }
  await connection.query("COMMIT");
  connection.release();
  await Promise.all(responses);
}

test.for([
  ["post", "unpair"],
  ["unpair", "post"],
  ["share", "unpair"],
  ["unpair", "share"],
])("a race of %s against %s leaves no memory shared", async (requestNames) => {
  const { userA, userB, coupleId } = await server.createCouple();
  const memory = await createMemory(userA);
  const requests = {
    post: () => createMemory(userA, { visibility: "partner", coupleId }),
    share: () => editMemory(userA, memory, { visibility: "partner", coupleId }),
    unpair: () => userB.call(api.unpair),
  };
  await runOverlapping(...requestNames.map((name) => requests[name]));
  const { items } = await userA.call(api.listMemories);
  expect(new Set(items.map((item) => item.visibility))).toEqual(new Set(["private"]));
});

test("making a public memory private breaks the links that others hold", async () => {
  const { userA, userB } = await server.createCouple();
  const memory = await createPhotoMemory(userA, { visibility: "public" });
  const copies = [await reloadMemory(userB, memory), await reloadMemory(await server.createUser(), memory)];
  const urls = copies.flatMap(({ media: [file] }) => [file.url, file.thumbnailUrl, file.tileUrl]);
  const fetchStatuses = async () => new Set(await Promise.all(urls.map(async (url) => (await fetch(url)).status)));

  expect(await fetchStatuses()).toEqual(new Set([200]));
  await editMemory(userA, memory, { visibility: "private" });
  expect(await fetchStatuses()).toEqual(new Set([404]));
});

test("narrowing a public memory reaches a stranger on another process, and not a blocked user", async () => {
  const otherServer = await startServerForTest({ environment: server.sharedEnvironment });
  const [author, stranger, blockedUser] = [
    await server.createUser(),
    await otherServer.createUser(),
    await otherServer.createUser(),
  ];
  await author.call(api.blockUser, { params: { id: blockedUser.id } });
  const [strangerSocket, blockedSocket] = [await stranger.openSocket(), await blockedUser.openSocket()];
  const memory = await createMemory(author, { visibility: "public" });

  await editMemory(author, memory, { visibility: "private" });
  expect((await strangerSocket.takeFrame("memories.removed")).ids).toEqual([memory.id]);
  expect(await blockedSocket.drainFrames()).toEqual([]);
});

test("sharing three memories at once lists three notifications and sends one push", async () => {
  const { userA, userB } = await server.createCouple();
  const memories = (await Promise.all([1, 2, 3].map(() => createMemory(userA)))).map(({ id, version }) => ({
    id,
    version,
  }));
  await userA.call(api.changeMemoryVisibility, { body: { memories, visibility: "partner" } });

  const countShares = async (route) =>
    (await userB.call(route)).items.filter(({ type }) => type === "sharedMemory").length;
  expect([await countShares(api.listNotifications), await countShares(api.listPendingPushes)]).toEqual([3, 1]);
});

test("an edit that frees a photo holds no lock that an unpairing needs while it waits for that unpairing", async () => {
  const { userA, userB, coupleId } = await server.createCouple();
  const memory = await createPhotoMemory(userA);
  const { edit } = await runTransaction(server.context.database, async (transaction) => {
    await lockUsers(transaction, [userA.id, userB.id]);
    const edit = editMemory(userA, memory, { media: [] });
    await waitForBlockedQuery(server, "users");
    await transaction
      .selectFrom("couple_members")
      .selectAll()
      .where("couple_id", "=", coupleId)
      .forUpdate()
      .noWait()
      .execute();
    return { edit };
  });
  expect((await edit).media).toEqual([]);
});
