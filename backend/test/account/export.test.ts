import { posix } from "node:path";

import { api, DAY_MS, MINUTE_MS } from "@moonthread/core";
import { expect, onTestFinished, test, vi } from "vitest";

import { createLogger } from "../../src/logger";
import { StorageError } from "../../src/media/storage/StorageError";
import { addPhoto, binItem, createAlbum, createSharedAlbum } from "../support/albums";
import { connectCouple, sendMessage } from "../support/chat";
import { insertAssistantQuestion, insertMessages } from "../support/insertedRecords";
import { startServerForFile } from "../support/fixtures";
import { createTestImage, downloadMedia, fetchBytes } from "../support/media";
import { createMemory, createPhotoMemory } from "../support/memories";
import { readArchive } from "../support/readArchive";
import { createSampleRecords } from "../support/sampleRecords";
import { withId } from "../support/square";
import type { TestClient } from "../support/TestClient";

// Some tests cause faults that the server logs.
const server = await startServerForFile({ dependencies: { logger: createLogger("silent") } });
const { pool } = server.context;

async function createLink(user: TestClient, chatId?: string) {
  return (await user.call(api.createExportLink, { body: { chatId } })).url;
}

async function readExport(user: TestClient, chatId?: string) {
  const entries = await readArchive(await fetchBytes(await createLink(user, chatId)));
  const paths = Object.keys(entries);
  return {
    entries,
    paths,
    readItems: (directory: string) => JSON.parse(String(entries[`${directory}/data.json`])).items,
    joinEntries: (pattern: RegExp) => paths.flatMap((path) => (pattern.test(path) ? String(entries[path]) : [])).join(),
  };
}

test("an export holds each kind of record as JSON, with its files", async () => {
  const { userA } = await server.createCouple();
  const { photoBytes } = await createSampleRecords(userA, "Our");
  await insertAssistantQuestion(pool, userA.id, "Our question");

  const { entries, readItems } = await readExport(userA);
  expect(readItems("memories")).toMatchObject([{ text: "Our memory", author: "Mei", visibility: "public" }]);
  expect(readItems("anniversaries")).toMatchObject([{ title: "Our day", calendar: "lunar", month: 8, day: 15 }]);
  expect(readItems("chats/1-Jun")).toMatchObject([{ text: "Our message", senderId: userA.id }]);
  expect(readItems("assistant/1-advice")).toMatchObject([{ role: "user", text: "Our question" }]);
  for (const directory of ["memories", "albums/1-Our-album"]) {
    expect(entries[`${directory}/${readItems(directory)[0].files[0].path}`]).toEqual(photoBytes);
  }
  expect(await userA.call(api.getExportSummary)).toMatchObject({
    itemCounts: { memories: 1, anniversaries: 1, chats: 1, albums: 1, assistant: 1 },
    fileCount: 2,
  });
});

test("an export holds nothing that is hidden from its owner, deleted, or a stranger's", async () => {
  const { userA, userB, socketB } = await connectCouple(server);
  const stranger = await server.createUser();
  await createMemory(userB, { text: "shared", visibility: "partner" });
  await createPhotoMemory(userB, { text: "excluded" });
  await addPhoto(userB, await createAlbum(userB, { name: "excluded" }));
  await insertAssistantQuestion(pool, userB.id, "excluded");
  await userB.call(api.unsendMessage, withId(await sendMessage(socketB, "excluded")));
  await userB.call(
    api.deleteMemory,
    withId(await createPhotoMemory(userB, { text: "excluded", visibility: "partner" })),
  );
  await createPhotoMemory(stranger, { text: "excluded", visibility: "public" });
  await addPhoto(stranger, await createAlbum(stranger, { name: "excluded", visibility: "public" }));
  await binItem(userA, await addPhoto(userA, await createAlbum(userA)));

  const { paths, readItems, joinEntries } = await readExport(userA);
  expect(readItems("memories")).toMatchObject([{ text: "shared" }]);
  expect(paths.join() + joinEntries(/\.(json|html)$/)).not.toContain("excluded");
  expect(paths.filter((path) => path.includes("/files/"))).toEqual([]);
});

test("someone else's upload is exported as the copy without metadata", async () => {
  const { owner, admin, album } = await createSharedAlbum(server);
  const original = await createTestImage({ takenAt: "2024-05-20T10:00:00Z" });
  const item = await addPhoto(admin, album, original);
  const exportedBytes = (await readExport(owner)).entries["albums/1-Us/files/2024-05-20-0001.jpg"];
  expect(exportedBytes).toEqual(await downloadMedia(owner, item.media.objectKey, "view"));
  expect(exportedBytes).not.toEqual(original);
});

test("markup in users' text stays text in the keepsake", async () => {
  const markup = '"><script>x</script>';
  const { userA } = await server.createCouple();
  await userA.call(api.updateMe, { body: { nickname: markup } });
  await createSampleRecords(userA, markup);
  await insertAssistantQuestion(pool, userA.id, markup);

  const { joinEntries } = await readExport(userA);
  expect(joinEntries(/\.html$/)).not.toContain("<script");
  expect(joinEntries(/^memories.*html$/)).toContain("&quot;&gt;&lt;script&gt;x&lt;/script&gt; memory");
});

test("album names become safe and distinct directory names", async () => {
  const user = await server.createUser();
  for (const name of ["../../etc", "C:\\a?#%", "京都 2024", "京都 2024", "🌙"]) {
    await createAlbum(user, { name });
    server.clock.advanceTime(1);
  }
  const directories = (await readExport(user)).paths.flatMap(
    (path) => /^albums\/(.*)\/data.json$/.exec(path)?.[1] ?? [],
  );
  expect(directories).toEqual(["1-etc", "2-C-a", "3-京都-2024", "4-京都-2024", "5"]);
});

test("a long chat is split into linked pages that hold every message once", async () => {
  const { userA, coupleId } = await server.createCouple();
  await insertMessages(pool, coupleId, 2001);
  const expectedTexts = Array.from({ length: 2001 }, (_, index) => `Message ${index + 1}`);

  const { entries, paths, readItems, joinEntries } = await readExport(userA);
  expect(readItems("chats/1-Jun").map(({ text }: { text: string }) => text)).toEqual(expectedTexts);
  expect(joinEntries(/^chats.*page-[123]\.html$/).match(/Message \d+/g)).toEqual(expectedTexts);
  for (const path of paths.filter((candidate) => candidate.endsWith(".html"))) {
    for (const [, target] of String(entries[path]).matchAll(/(?:href|src)="([^"#]+)"/g)) {
      expect(paths).toContain(posix.join(posix.dirname(path), target));
    }
  }
});

test("a reply is exported with a quote of the message that it answers", async () => {
  const { userA, socketA, socketB } = await connectCouple(server);
  const question = await sendMessage(socketA, "Dinner?");
  await sendMessage(socketB, { text: "Yes", replyToId: question.id });

  expect((await readExport(userA)).readItems("chats/1-Jun")).toMatchObject([{ quote: null }, { quote: "Dinner?" }]);
});

test("a closed chat's export holds that chat only, for its two members, until it is purged", async () => {
  const { userA, userB, coupleId: chatId } = await server.createCouple();
  await createSampleRecords(userA, "Our");
  await userB.call(api.unpair);

  const { paths, readItems } = await readExport(userA, chatId);
  expect(readItems("chats/1-Jun")).toMatchObject([{ text: "Our message" }]);
  expect(paths.filter((path) => path.endsWith(".json"))).toEqual(["chats/1-Jun/data.json"]);
  await expect(createLink(await server.createUser(), chatId)).rejects.toMatchObject({ code: "not_found" });
  server.clock.advanceTime(30 * DAY_MS);
  await expect(createLink(userA, chatId)).rejects.toMatchObject({ code: "not_found" });
});

test("a chat's link does not open the whole export", async () => {
  const { userA, coupleId } = await server.createCouple();
  const [urlWithoutChatId] = (await createLink(userA, coupleId)).split("?");
  expect((await fetch(urlWithoutChatId)).status).toBe(404);
});

test("a link expires after five minutes", async () => {
  const url = await createLink(await server.createUser());
  server.clock.advanceTime(5 * MINUTE_MS);
  expect((await fetch(url)).status).toBe(404);
});

test("a link ends with its session", async () => {
  const user = await server.createUser();
  const url = await createLink(user);
  await user.call(api.signOut);
  expect((await fetch(url)).status).toBe(404);
});

test("a damaged file is left out, and the cover says so", async () => {
  const user = await server.createUser();
  const { media } = await createPhotoMemory(user);
  const { rows } = await pool.query("SELECT blob_id FROM media_parts WHERE file_id = $1", [media[0].objectKey]);
  for (const row of rows) await server.context.media.store.deleteBlob(row.blob_id);

  const { entries, readItems } = await readExport(user);
  expect(readItems("memories")).toMatchObject([{ files: [{ path: null }] }]);
  expect(String(entries["index.html"])).toContain("1 file could not be included.");
});

test("an unreachable store fails the download", async () => {
  const user = await server.createUser();
  await createPhotoMemory(user);
  const spy = vi
    .spyOn(server.context.media.store, "readBlob")
    .mockRejectedValue(new StorageError("unreachable", "timeout"));
  onTestFinished(() => spy.mockRestore());
  await expect(fetchBytes(await createLink(user))).rejects.toThrow("terminated");
});

test("revoking the session aborts a running export", async () => {
  const user = await server.createUser();
  const otherDeviceSocket = await (await server.signIn(user.email)).openSocket();
  const lockHolder = await pool.connect();
  onTestFinished(() => lockHolder.release());
  await lockHolder.query("BEGIN; LOCK TABLE memories");
  const response = await fetch(await createLink(user));
  await user.call(api.signOut);
  await lockHolder.query("COMMIT");
  await expect(response.arrayBuffer()).rejects.toThrow("terminated");
  await otherDeviceSocket.takeFrame("export.progress", (frame) => frame.status === "failed");
});
