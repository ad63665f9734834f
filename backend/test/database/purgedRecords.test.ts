import { api, DAY_MS } from "@moonthread/core";
import { describe, expect, test } from "vitest";

import { markAsPurged } from "../../src/database/purgedRecords";
import { runTransaction } from "../../src/database/transaction";
import { addPhoto, binItem, createAlbum, createSharedAlbum, listItemIds, uploadPhoto } from "../support/albums";
import { createAnniversary } from "../support/anniversaries";
import { connectCouple } from "../support/chat";
import { startServerForFile } from "../support/fixtures";
import { waitForBlockedQuery } from "../support/locks";
import { createTestImage } from "../support/media";
import { createMemory } from "../support/memories";
import { postComment, postMemory, withId } from "../support/square";
import type { TestClient } from "../support/TestClient";

const CLIENT_ID = "retried";
const server = await startServerForFile();

/** Each call uploads the file again, as the outbox does when its upload is gone. */
async function addItem(user: TestClient, album: { id: string }, bytes?: Buffer) {
  const { objectKey } = await uploadPhoto(user, bytes);
  return user.call(api.addAlbumItem, { ...withId(album), body: { clientId: CLIENT_ID, objectKey } });
}

async function purgeDeletedRecords() {
  server.clock.advanceTime(30 * DAY_MS);
  for (const name of ["purge_deleted_memories", "purge_anniversaries", "purge_albums", "purge_closed_chats"]) {
    await server.runRecurringJob(name);
  }
}

describe.each([
  {
    recordType: "memory",
    createRecord: (user) => createMemory(user, { clientId: CLIENT_ID }),
    deleteRecord: (user, memory) => user.call(api.deleteMemory, withId(memory)),
    expectedCode: "not_found",
  },
  {
    recordType: "anniversary",
    createRecord: (user) => createAnniversary(user, { clientId: CLIENT_ID }),
    deleteRecord: (user, anniversary) => user.call(api.deleteAnniversary, withId(anniversary)),
    expectedCode: "not_found",
  },
  {
    recordType: "album",
    createRecord: (user) => createAlbum(user, { clientId: CLIENT_ID }),
    deleteRecord: (user, album) => user.call(api.deleteAlbum, withId(album)),
    expectedCode: "not_found",
  },
  {
    recordType: "album item",
    createRecord: async (user) => addItem(user, await createAlbum(user, { clientId: "parent album" })),
    deleteRecord: binItem,
    expectedCode: "conflict",
  },
])("a purged $recordType", ({ createRecord, deleteRecord, expectedCode }) => {
  async function createUserWithPurgedRecord() {
    const user = await server.createUser();
    await deleteRecord(user, await createRecord(user));
    await purgeDeletedRecords();
    return user;
  }

  test("is not created again by a retry", async () => {
    const user = await createUserWithPurgedRecord();
    await expect(createRecord(user)).rejects.toMatchObject({ code: expectedCode });
  });

  test("leaves its clientId free for other users", async () => {
    await createUserWithPurgedRecord();
    expect(await createRecord(await server.createUser())).toHaveProperty("id");
  });
});

test("a purged record leaves its clientId free for other record types", async () => {
  const user = await server.createUser();
  await user.call(api.deleteMemory, withId(await createMemory(user, { clientId: CLIENT_ID })));
  await purgeDeletedRecords();
  expect(await createAlbum(user, { clientId: CLIENT_ID })).toHaveProperty("id");
});

test("a retry of a duplicate upload does not add another member's purged item again", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const bytes = await createTestImage();
  const item = await addPhoto(owner, album, bytes);
  await addItem(admin, album, bytes);
  await binItem(owner, item);
  await purgeDeletedRecords();
  await expect(addItem(admin, album, bytes)).rejects.toMatchObject({ code: "conflict" });
  expect(await listItemIds(owner, album)).toEqual([]);
});

// These two creates hold no lock on the user, so one request can overtake another with the same `clientId`.
test.each([
  {
    recordType: "album",
    createRoute: api.createAlbum,
    body: { clientId: CLIENT_ID, name: "Us", visibility: "public", shareWithPartner: true },
  },
  {
    recordType: "memory",
    createRoute: api.createMemory,
    body: { clientId: CLIENT_ID, text: "ferry", visibility: "public" },
  },
] as const)("a create in progress is refused when its $recordType is purged before the insert", async (testCase) => {
  const { userA } = await server.createCouple();
  const { response } = await runTransaction(server.context.database, async (transaction) => {
    // Blocks the create between its `clientId` lookup and its insert.
    await transaction.selectFrom("couple_members").selectAll().where("user_id", "=", userA.id).forUpdate().execute();
    const response = userA.request(testCase.createRoute, { body: testCase.body });
    await waitForBlockedQuery(server, "couple_members");
    await markAsPurged(transaction, testCase.recordType, [{ userId: userA.id, clientId: CLIENT_ID }]);
    return { response };
  });
  expect((await response).status).toBe(404);
});

test("a retry does not post a reply again after its thread was erased with an account", async () => {
  const [author, commenter] = [await server.createUser(), await server.createUser()];
  const memory = await postMemory(author);
  const parent = await postComment(commenter, memory);
  const input = { ...withId(memory), body: { clientId: CLIENT_ID, text: "thanks", parentId: parent.id } };
  await author.call(api.createComment, input);
  await commenter.call(api.deleteMe);
  await server.waitForJobs();
  await expect(author.call(api.createComment, input)).rejects.toMatchObject({ code: "not_found" });
});

test("a retry does not send a purged chat's message to a later chat", async () => {
  const { userA, userB, socketA, coupleId } = await connectCouple(server);
  const frame = { type: "message.send", clientId: CLIENT_ID, coupleId, kind: "text", text: "tea?" } as const;
  socketA.sendFrame(frame);
  await socketA.takeFrame("message.ack");
  await userA.call(api.unpair);
  await purgeDeletedRecords();
  await server.pairUsers(userA, userB);
  socketA.sendFrame(frame);
  expect(await socketA.takeFrame("error")).toMatchObject({ clientId: CLIENT_ID, error: { code: "not_paired" } });
});
