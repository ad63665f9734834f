import { api, DAY_MS } from "@moonthread/core";
import { expect, test } from "vitest";

import { runTransaction } from "../../src/database/transaction";
import { deleteUserData } from "../../src/memories/deletion";
import { getStorageUsed } from "../media/helpers";
import { startServerForFile } from "../support/fixtures";
import { createMemory, createPhotoMemory, listHomeTexts } from "../support/memories";

const server = await startServerForFile();

async function createDeletedMemory(visibility = "partner") {
  const couple = await server.createCouple();
  const params = { id: (await createPhotoMemory(couple.userA, { text: "ferry", visibility })).id };
  await couple.userA.call(api.deleteMemory, { params });
  return { ...couple, params };
}

test("a memory can be restored on its last day", async () => {
  const { userA, userB, params } = await createDeletedMemory();
  server.clock.advanceTime(29.5 * DAY_MS);
  await server.runRecurringJob("purge_deleted_memories");
  expect((await userA.call(api.listDeletedMemories)).items).toMatchObject([{ daysLeft: 1 }]);
  await userA.call(api.restoreMemory, { params });
  expect(await listHomeTexts(userB)).toEqual(["ferry"]);
});

test("after 30 days a memory cannot be restored, even before the purge job runs", async () => {
  const { userA, params } = await createDeletedMemory();
  server.clock.advanceTime(30 * DAY_MS);
  expect((await userA.request(api.restoreMemory, { params })).status).toBe(404);
});

test("the purge job frees the storage of expired memories", async () => {
  const { userA } = await createDeletedMemory();
  server.clock.advanceTime(30 * DAY_MS);
  await server.runRecurringJob("purge_deleted_memories");
  expect(await getStorageUsed(userA)).toBe(0);
});

test("deleting forever frees the storage at once", async () => {
  const { userA, params } = await createDeletedMemory();
  await userA.call(api.purgeMemory, { params });
  expect(await getStorageUsed(userA)).toBe(0);
});

test("deleting forever spares a memory that another device has restored", async () => {
  const { userA, params } = await createDeletedMemory();
  await userA.call(api.restoreMemory, { params });
  expect((await userA.request(api.purgeMemory, { params })).status).toBe(404);
});

test("a shared memory that is restored after an unpairing is private", async () => {
  const { userA, userB, params } = await createDeletedMemory();
  await userA.call(api.unpair);
  await server.pairUsers(userA, userB);
  expect((await userA.call(api.restoreMemory, { params })).visibility).toBe("private");
});

test("a barred author's public memory is restored as private", async () => {
  const { userA, params } = await createDeletedMemory("public");
  await server.context.database
    .insertInto("posting_bars")
    .values({ user_id: userA.id, created_at: server.clock.now() })
    .execute();
  expect((await userA.call(api.restoreMemory, { params })).visibility).toBe("private");
});

test("deleting a user's data frees the files of live and deleted memories", async () => {
  const { userA } = await createDeletedMemory();
  await createPhotoMemory(userA, { visibility: "public" });
  await runTransaction(server.context.database, (transaction) => deleteUserData(server.context, transaction, userA.id));
  expect(await getStorageUsed(userA)).toBe(0);
});

test("a late retry of a create does not publish a memory that was deleted forever", async () => {
  const author = await server.createUser();
  const fields = { clientId: "queued on another device", visibility: "public" } as const;
  const params = { id: (await createMemory(author, fields)).id };
  await author.call(api.deleteMemory, { params });
  await author.call(api.purgeMemory, { params });
  await expect(createMemory(author, fields)).rejects.toMatchObject({ code: "not_found" });
});
