import { readdir } from "node:fs/promises";

import { api, DAY_MS, MINUTE_MS } from "@moonthread/core";
import { expect, onTestFinished, test } from "vitest";

import { createSession } from "../../src/auth/sessions";
import { createLogger } from "../../src/logger";
import { addPhoto, createAlbum, listItemIds, setMember, uploadPhoto } from "../support/albums";
import { createAnniversary } from "../support/anniversaries";
import { connectCouple, sendMessage } from "../support/chat";
import { createTestDatabase } from "../support/database";
import { insertAssistantQuestion } from "../support/insertedRecords";
import { startServerForFile, startServerForTest } from "../support/fixtures";
import { downloadMedia } from "../support/media";
import { createPhotoMemory } from "../support/memories";
import { createSampleRecords } from "../support/sampleRecords";
import { postComment, postMemory, withId } from "../support/square";
import { startTestServer, type TestServer } from "../support/testServer";
import { waitUntil } from "../support/waitUntil";

const MARKER = "Wren";
/** For a server whose erasure job is made to fail. */
const QUIET_OPTIONS = { dependencies: { logger: createLogger("silent") } };
const sharedServer = await startServerForFile();

/** Creates a user with a record in every feature. All that they wrote, and their address, contains `MARKER`. */
async function createActiveUser(server: TestServer) {
  const user = await server.createUser(MARKER, { email: `${MARKER.toLowerCase()}@example.com` });
  const [partner, friend] = [await server.createUser("Jun"), await server.createUser("Cleo")];
  const couple = await server.pairUsers(user, partner);
  await friend.call(api.followUser, withId(user));
  await user.call(api.followUser, withId(friend));
  await user.call(api.blockUser, withId(await server.createUser()));
  await user.call(api.updateMe, { body: { avatarKey: (await uploadPhoto(user)).objectKey } });
  await server.anonymousClient.call(api.requestEmailCode, { body: { email: user.email } });
  await server.context.pool.query("INSERT INTO identities VALUES ('https://issuer.example', $1, $2)", [
    MARKER,
    user.id,
  ]);
  await insertAssistantQuestion(server.context.pool, user.id, MARKER);
  await createAnniversary(partner, { visibility: "partner" });
  await uploadPhoto(user);

  const { memory } = await createSampleRecords(user, MARKER);
  await user.call(api.deleteMemory, withId(await createPhotoMemory(user, { text: MARKER })));
  await postComment(friend, memory);
  const friendMemory = await postMemory(friend);
  await user.call(api.likeMemory, withId(friendMemory));
  await postComment(user, friendMemory, MARKER);

  const [ownAlbum, friendAlbum] = [await createAlbum(user, { visibility: "public" }), await createAlbum(friend)];
  await setMember(user, ownAlbum, friend, "admin");
  await setMember(friend, friendAlbum, user, "admin");
  await addPhoto(user, friendAlbum);
  const friendPhotoKey = (await addPhoto(friend, ownAlbum)).media.objectKey;
  const chatPhotoKey = (await uploadPhoto(user)).objectKey;
  await sendMessage(await user.openSocket(), { kind: "image", media: { objectKey: chatPhotoKey } });
  await server.waitForJobs();
  return {
    user,
    partner,
    friend,
    chatId: couple.id,
    memory,
    friendMemory,
    ownAlbum,
    friendAlbum,
    friendPhotoKey,
    chatPhotoKey,
  };
}

/** Searches every column of every table. */
async function listTablesMentioning({ context }: TestServer, userId: string) {
  const { rows: tables } = await context.pool.query(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const names = [];
  for (const { name } of tables) {
    const { rowCount } = await context.pool.query(`SELECT FROM ${name} AS record WHERE record::text ~ $1`, [
      `${userId}|${MARKER}[ ,]|${MARKER.toLowerCase()}@`,
    ]);
    if (rowCount) names.push(name);
  }
  return names.sort();
}

async function listStoredBlobIds({ sharedEnvironment }: TestServer) {
  const entries = await readdir(sharedEnvironment.MEDIA_DIR, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? entry.name : [])).sort();
}

async function listBlobIds({ context }: TestServer, objectKeys: string[]) {
  const { rows } = await context.pool.query("SELECT DISTINCT blob_id FROM media_parts WHERE file_id = ANY($1)", [
    objectKeys,
  ]);
  return rows.map((row) => row.blob_id).sort();
}

async function runPurgeJobs(server: TestServer) {
  for (const name of ["purge_closed_chats", "purge_deleted_accounts", "purge_ended_couples"])
    await server.runRecurringJob(name);
}

/** Makes this process fail the erasure job, which leaves it in the queue for a later attempt. */
function failErasureJob({ registry }: TestServer) {
  Object.assign(registry.jobHandlers.get("erase_account") ?? {}, {
    run: () => Promise.reject(new Error("interrupted")),
  });
}

test("a deletion leaves only the closed chat, and nothing at all 30 days later", async () => {
  const server = await startServerForTest();
  const { user, partner, friend, chatId, friendPhotoKey, chatPhotoKey } = await createActiveUser(server);
  expect((await listTablesMentioning(server, user.id)).length).toBeGreaterThan(20);

  await user.call(api.deleteMe);
  await server.waitForJobs();
  expect(await listTablesMentioning(server, user.id)).toEqual([
    "chat_members",
    "couples",
    "media_files",
    "messages",
    "users",
  ]);
  expect(await listStoredBlobIds(server)).toEqual(await listBlobIds(server, [chatPhotoKey, friendPhotoKey]));

  server.clock.advanceTime(29 * DAY_MS);
  await runPurgeJobs(server);
  expect((await partner.call(api.getChat, { query: { chatId } })).partner).toMatchObject({
    nickname: "Deleted account",
    avatarUrl: null,
  });
  expect(await downloadMedia(partner, chatPhotoKey)).not.toHaveLength(0);

  server.clock.advanceTime(DAY_MS);
  await runPurgeJobs(server);
  expect(await listTablesMentioning(server, user.id)).toEqual([]);
  expect(await listStoredBlobIds(server)).toEqual(await listBlobIds(server, [friendPhotoKey]));
  expect(await downloadMedia(friend, friendPhotoKey)).not.toHaveLength(0);
});

test("everything is hidden from others before the job has run", async () => {
  const server = await startServerForTest(QUIET_OPTIONS);
  const { user, friend, memory, friendMemory, ownAlbum, friendAlbum } = await createActiveUser(server);
  failErasureJob(server);
  await user.call(api.deleteMe);

  expect((await friend.request(api.getProfile, withId(user))).status).toBe(404);
  expect((await friend.request(api.getMemory, withId(memory))).status).toBe(404);
  expect((await friend.request(api.getAlbum, withId(ownAlbum))).status).toBe(404);
  await expect(downloadMedia(friend, memory.media[0].objectKey)).rejects.toMatchObject({ code: "not_found" });
  expect(await listItemIds(friend, friendAlbum)).toEqual([]);
  expect(await friend.call(api.getMemory, withId(friendMemory))).toMatchObject({ likeCount: 0, commentCount: 0 });
  expect((await friend.call(api.listNotifications)).items).toEqual([]);
});

test("another process finishes an interrupted erasure", async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const server = await startTestServer({ ...QUIET_OPTIONS, environment: { DATABASE_URL: database.url } });
  const user = await server.createUser();
  await postMemory(user);
  failErasureJob(server);
  await user.call(api.deleteMe);
  await server.stop();

  const restartedServer = await startServerForTest({ environment: { DATABASE_URL: database.url } });
  await waitUntil("the account to be erased", async () => {
    // Skips the retry delay.
    await restartedServer.context.pool.query(
      "SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())",
    );
    return (await listTablesMentioning(restartedServer, user.id)).length === 0;
  });
});

test("a session that is ten minutes old cannot delete the account", async () => {
  const user = await sharedServer.createUser();
  sharedServer.clock.advanceTime(10 * MINUTE_MS);
  await expect(user.call(api.deleteMe)).rejects.toMatchObject({ code: "forbidden" });
  expect((await user.call(api.getMe)).email).toBe(user.email);
});

test("a deletion signs out every device and unpairs at once", async () => {
  const { userA, userB, socketA, socketB } = await connectCouple(sharedServer);
  await (await sharedServer.signIn(userA.email)).call(api.deleteMe);

  expect((await userA.request(api.getMe)).status).toBe(401);
  await waitUntil("the socket to close", () => socketA.socket.readyState === socketA.socket.CLOSED);
  await socketB.takeFrame("couple.ended");
  expect((await userB.call(api.getMe)).coupleId).toBeNull();
});

test("the address can sign up again at once, to an empty account", async () => {
  const { userA } = await sharedServer.createCouple();
  await userA.call(api.deleteMe);
  const newUser = await sharedServer.signIn(userA.email);
  expect(newUser.id).not.toBe(userA.id);
  expect((await newUser.call(api.listClosedChats)).items).toEqual([]);
});

test("a sign-in that found the user before the deletion gets no session", async () => {
  const { userA } = await sharedServer.createCouple();
  await userA.call(api.deleteMe);
  await expect(createSession(sharedServer.context, userA.id)).rejects.toMatchObject({ code: "conflict" });
});

test("a closed chat is purged early once both accounts are deleted", async () => {
  const { userA, userB } = await sharedServer.createCouple();
  await Promise.all([userA.call(api.deleteMe), userB.call(api.deleteMe)]);
  await sharedServer.waitForJobs();
  await runPurgeJobs(sharedServer);
  for (const user of [userA, userB]) expect(await listTablesMentioning(sharedServer, user.id)).toEqual([]);
});

test("an ended couple's row is purged only after its chat", async () => {
  const { userA, coupleId } = await sharedServer.createCouple();
  const countRows = async () =>
    (await sharedServer.context.pool.query("SELECT FROM couples WHERE id = $1", [coupleId])).rowCount;
  await userA.call(api.unpair);
  sharedServer.clock.advanceTime(30 * DAY_MS);
  await sharedServer.runRecurringJob("purge_ended_couples");
  expect(await countRows()).toBe(1);
  await runPurgeJobs(sharedServer);
  expect(await countRows()).toBe(0);
});
