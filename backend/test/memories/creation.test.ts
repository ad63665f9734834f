import { api } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { createTestImage, createTestVideo, uploadMedia } from "../support/media";
import { createMemory, createPhotoMemory, listHomeTexts, reloadMemory } from "../support/memories";

const server = await startServerForFile();
server.clock.setTime("2030-06-15T20:00:00Z");
const user = await server.createUser("Mei", { timeZone: "Pacific/Auckland" });

test("concurrent repeats of one clientId create one memory", async () => {
  const { objectKey } = await uploadMedia(user, await createTestImage());
  const fields = { clientId: "repeated", media: [{ objectKey }] };
  const memories = await Promise.all([1, 2, 3, 4].map(() => createMemory(user, fields)));
  expect(new Set(memories.map((memory) => memory.id)).size).toBe(1);
});

test("the date defaults to today in the author's time zone", async () => {
  expect((await createMemory(user)).date).toBe("2030-06-16");
});

test("2,000 family emoji fit in a memory", async () => {
  const text = "👨‍👩‍👧‍👦".repeat(2000);
  expect((await createMemory(user, { text })).text).toBe(text);
});

test.for([
  ["2,001 characters", { text: "a".repeat(2001) }, "A memory can have up to 2,000 characters."],
  ["blank text and no file", { text: " \u200b " }, "Write a few words or add a photo."],
  ["a future date", { date: "2030-06-17" }, "A memory's date can't be in the future."],
  ["a partner audience while unpaired", { visibility: "partner" }, "Pair with your partner to share this."],
] as const)("a memory with %s is refused", async ([, fields, message]) => {
  await expect(createMemory(user, fields)).rejects.toThrow(message);
});

test("nine photos need no text", async () => {
  expect((await createPhotoMemory(user, { text: "" }, 9)).media).toHaveLength(9);
});

test("a video beside a photo is refused, and no memory is stored", async () => {
  const files = [
    await uploadMedia(user, await createTestVideo(), "video"),
    await uploadMedia(user, await createTestImage()),
  ];
  const media = files.map(({ objectKey }) => ({ objectKey }));
  await expect(createMemory(user, { text: "mixed", media })).rejects.toMatchObject({ code: "invalid_input" });
  expect(await listHomeTexts(user)).not.toContain("mixed");
});

test("a memory queued for an ended couple is saved as private, not shared with the new partner", async () => {
  const { userA, coupleId } = await server.createCouple();
  await userA.call(api.unpair);
  await server.pairUsers(userA, await server.createUser());
  expect(await createMemory(userA, { visibility: "partner", coupleId })).toMatchObject({
    visibility: "private",
    coupleId,
  });
});

test("another couple's id is not stored", async () => {
  const { coupleId } = await server.createCouple();
  expect(await createMemory(user, { visibility: "partner", coupleId })).toMatchObject({
    visibility: "private",
    coupleId: null,
  });
});

test("a public memory does not tell a stranger the author's couple", async () => {
  const { userA } = await server.createCouple();
  const memory = await createMemory(userA, { visibility: "public" });
  expect(await reloadMemory(user, memory)).toMatchObject({ coupleId: null, clientId: null });
});
