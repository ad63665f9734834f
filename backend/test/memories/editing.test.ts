import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { createMemory, createPhotoMemory, editMemory, reloadMemory } from "../support/memories";

const server = await startServerForFile();
const { userA, userB } = await server.createCouple();

/** Returns the first version of a memory that has been edited since. */
async function createStaleMemory(visibility) {
  const memory = await createMemory(userA, { visibility });
  await editMemory(userA, memory, { text: "newer" });
  return memory;
}

function changeVisibility(user, memories, visibility) {
  const body = { visibility, memories: memories.map(({ id, version }) => ({ id, version })) };
  return user.call(api.changeMemoryVisibility, { body });
}

test("an edit changes only the fields that it carries", async () => {
  const memory = await createPhotoMemory(userA, { visibility: "partner", date: "2020-02-29" });
  const { visibility, date, version } = memory;
  const expectedFields = {
    text: "edited",
    visibility,
    date,
    version: version + 1,
    media: [{ objectKey: memory.media[0].objectKey }],
  };
  expect(await editMemory(userA, memory, { text: "edited" })).toMatchObject(expectedFields);
});

test("an edit reorders photos and deletes the removed one", async () => {
  const memory = await createPhotoMemory(userA, {}, 3);
  const [first, , third] = memory.media.map(({ objectKey }) => ({ objectKey }));
  expect((await editMemory(userA, memory, { media: [third, first] })).media).toMatchObject([third, first]);
  expect((await fetch(memory.media[1].url)).status).toBe(404);
});

test("of two devices that edit one version concurrently, one wins and the other gets 409", async () => {
  const memory = await createMemory(userA);
  const devices = [userA, await server.signIn(userA.email)];
  const responses = await Promise.all(
    devices.map((device, index) =>
      device.request(api.updateMemory, {
        params: { id: memory.id },
        body: { version: memory.version, text: `device ${index}` },
      }),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await reloadMemory(userA, memory)).text).toBe(responses.find(({ status }) => status === 200).body.text);
});

test("a repeat of an edit that took effect succeeds without a new version", async () => {
  const memory = await createStaleMemory("private");
  expect((await editMemory(userA, memory, { text: "newer" })).version).toBe(memory.version + 1);
});

test("a late repeat of a widening does not undo a later narrowing", async () => {
  const memory = await createMemory(userA);
  await editMemory(userA, await editMemory(userA, memory, { visibility: "public" }), { visibility: "private" });
  await expect(editMemory(userA, memory, { visibility: "public" })).rejects.toMatchObject({ code: "stale_version" });
});

test("a narrowing is never stale", async () => {
  const memory = await createStaleMemory("public");
  expect(await editMemory(userA, memory, { visibility: "partner" })).toMatchObject({
    visibility: "partner",
    text: "newer",
  });
});

test("a stale edit that also narrows is refused, and still narrows", async () => {
  const memory = await createStaleMemory("public");
  await expect(editMemory(userA, memory, { text: "older", visibility: "private" })).rejects.toMatchObject({
    code: "stale_version",
  });
  expect(await reloadMemory(userA, memory)).toMatchObject({ visibility: "private", text: "newer" });
});

test("a bulk widening skips the memories that changed since they were loaded", async () => {
  const [freshMemory, staleMemory] = [await createMemory(userA), await createStaleMemory("private")];
  expect(await changeVisibility(userA, [freshMemory, staleMemory], "partner")).toMatchObject({
    items: [{ id: freshMemory.id, visibility: "partner" }],
    skippedIds: [staleMemory.id],
  });
});

test("publishing again keeps the first publication time", async () => {
  const memory = await createMemory(userA, { visibility: "public" });
  const narrowedMemory = await editMemory(userA, memory, { visibility: "private" });
  expect((await editMemory(userA, narrowedMemory, { visibility: "public" })).publishedAt).toBe(memory.publishedAt);
});

test("the partner can neither edit, re-share nor delete a shared memory", async () => {
  const memory = await createMemory(userA, { visibility: "partner" });
  await expect(editMemory(userB, memory, { text: "mine" })).rejects.toMatchObject({ code: "not_found" });
  await expect(userB.call(api.deleteMemory, { params: { id: memory.id } })).rejects.toMatchObject({
    code: "not_found",
  });
  expect(await changeVisibility(userB, [memory], "public")).toEqual({ items: [], skippedIds: [memory.id] });
});
