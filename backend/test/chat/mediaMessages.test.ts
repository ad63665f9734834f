import { api, DAY_MS } from "@moonthread/core";
import { expect, test } from "vitest";

import { connectCouple, sendMessage } from "../support/chat";
import { startServerForFile } from "../support/fixtures";
import { createTestImage, createTestVideo, createTestVoice, uploadMedia } from "../support/media";

const server = await startServerForFile();

/** A has sent B a photo. */
async function sendPhoto() {
  const couple = await connectCouple(server);
  const media = await uploadMedia(couple.userA, await createTestImage(), "image");
  const fields = { clientId: "photo", kind: "image", text: " look ", media } as const;
  await sendMessage(couple.socketA, fields);
  const { message } = await couple.socketB.takeFrame("message.new");
  return { ...couple, fields, message, fetchPhotoStatus: async () => (await fetch(message.media!.url)).status };
}

test("a photo arrives with its caption and a link signed for the partner's session", async () => {
  const { userB, message, fetchPhotoStatus } = await sendPhoto();
  expect(message).toMatchObject({ kind: "image", text: "look", media: { kind: "image" } });
  expect(await fetchPhotoStatus()).toBe(200);
  await userB.call(api.signOut);
  expect(await fetchPhotoStatus()).toBe(404);
});

test("a retried photo is acked with the original", async () => {
  const { socketA, fields, message } = await sendPhoto();
  expect(await sendMessage(socketA, fields)).toMatchObject({ id: message.id, seq: 1 });
});

test("a file of another kind or another uploader is refused, and leaves no gap in the sequence", async () => {
  const { userA, socketA, socketB } = await connectCouple(server);
  const media = await uploadMedia(userA, await createTestImage(), "image");
  await expect(sendMessage(socketA, { kind: "voice", media })).rejects.toMatchObject({ code: "invalid_input" });
  await expect(sendMessage(socketB, { kind: "image", media })).rejects.toMatchObject({ code: "not_found" });
  expect(await sendMessage(socketA, { kind: "image", media })).toMatchObject({ seq: 1, rev: 1, text: null });
});

test("the media grid lists photos and videos only", async () => {
  const { userA, userB, socketA } = await sendPhoto();
  await sendMessage(socketA, { kind: "video", media: await uploadMedia(userA, await createTestVideo(), "video") });
  await sendMessage(socketA, { kind: "voice", media: await uploadMedia(userA, await createTestVoice(), "audio") });
  await sendMessage(socketA, "text");
  expect((await userB.call(api.listMediaMessages)).items).toMatchObject([{ kind: "video" }, { kind: "image" }]);
});

test("a voice message counts as played only when its recipient plays it", async () => {
  const { userA, userB, socketA } = await connectCouple(server);
  const media = await uploadMedia(userA, await createTestVoice(), "audio");
  const params = { id: (await sendMessage(socketA, { kind: "voice", media })).id };

  expect(await userA.call(api.markVoicePlayed, { params })).toMatchObject({ playedAt: null });
  await userB.call(api.markVoicePlayed, { params });
  expect((await socketA.takeFrame("message.updated")).message).toMatchObject({ playedAt: expect.any(String) });
});

test("unsending a photo ends its links, frees its storage and takes it out of quotes and the grid", async () => {
  const { userA, userB, socketB, message, fetchPhotoStatus } = await sendPhoto();
  const reply = await sendMessage(socketB, { text: "lovely", replyToId: message.id });
  expect(reply.replyTo?.media?.objectKey).toBe(message.media?.objectKey);
  await userA.call(api.unsendMessage, { params: { id: message.id } });

  expect(await fetchPhotoStatus()).toBe(404);
  expect(await userA.call(api.getMe)).toMatchObject({ storageUsedBytes: 0 });
  expect((await userB.call(api.listMessages)).items).toMatchObject([{ replyTo: { media: null } }, { media: null }]);
  expect((await userB.call(api.listMediaMessages)).items).toEqual([]);
});

test("a closed chat keeps its files for 30 days, and is then purged with them", async () => {
  const { userA, message, fetchPhotoStatus } = await sendPhoto();
  await userA.call(api.unpair);
  await server.runRecurringJob("purge_closed_chats");
  expect(await fetchPhotoStatus()).toBe(200);

  server.clock.advanceTime(30 * DAY_MS);
  await server.runRecurringJob("purge_closed_chats");
  const { rowCount } = await server.context.pool.query("SELECT FROM messages WHERE id = $1", [message.id]);
  expect(rowCount).toBe(0);
  expect(await userA.call(api.getMe)).toMatchObject({ storageUsedBytes: 0 });
});
