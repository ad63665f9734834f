import { api, DAY_MS, MINUTE_MS } from "@moonthread/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { findSession } from "../../src/auth/sessions";
import { runTransaction } from "../../src/database/transaction";
import { releaseMedia } from "../../src/media/attachments";
import { openMediaContent } from "../../src/media/content";
import { readRanges, sliceRanges, type ByteRange } from "../../src/media/storage/byteRanges";
import { collectBytes } from "../../src/media/storage/collectBytes";
import { sendMessage } from "../support/chat";
import { startServerForFile } from "../support/fixtures";
import { createTestImage, createTestVideo, downloadMedia, fetchBytes, putBytes, uploadMedia } from "../support/media";
import { fetchStatus, getStorageUsed, shareMedia, startUpload } from "./helpers";

const server = await startServerForFile();
const { userA, userB } = await server.createCouple();
const stranger = await server.createUser();
const image = await createTestImage();
const video = await createTestVideo({ comment: "TestCamera" });

async function shareWithPartner(bytes = image, partner = userB) {
  const { objectKey, memoryId } = await shareMedia(userA, bytes);
  const params = { objectKey };
  return { params, memoryId, ...(await partner.call(api.getMediaLink, { params })) };
}

describe("access", () => {
  test("a stranger gets the same 404 for a file as for an unknown key", async () => {
    const { params } = await shareWithPartner();
    const expected = await stranger.request(api.getMediaLink, { params: { objectKey: crypto.randomUUID() } });
    expect(expected.status).toBe(404);
    for (const route of [api.getMediaLink, api.getMedia, api.getUpload, api.completeUpload, api.cancelUpload]) {
      expect(await stranger.request(route, { params })).toEqual(expected);
    }
    expect(await stranger.request(api.copyMedia, { params, body: { clientId: "copy" } })).toEqual(expected);
  });

  test("an unattached file is hidden from the partner", async () => {
    const { objectKey } = await uploadMedia(userA, image);
    await expect(downloadMedia(userB, objectKey)).rejects.toMatchObject({ code: "not_found" });
  });

  test("the partner cannot reach the original by editing a link", async () => {
    const { url } = await shareWithPartner();
    expect(image.includes("TestCamera")).toBe(true);
    expect((await fetchBytes(url.replace("/view.", "/original."))).includes("TestCamera")).toBe(false);
  });

  test("only the uploader can fetch a video whose conversion is pending", async () => {
    const { params, url } = await shareWithPartner(video);
    const { pool } = server.context;
    await pool.query("UPDATE media_files SET status = 'converting' WHERE id = $1", [params.objectKey]);
    await pool.query("DELETE FROM media_parts WHERE file_id = $1 AND variant = 'view'", [params.objectKey]);
    await expect(fetchBytes(url)).rejects.toThrow("still being prepared");
    expect((await downloadMedia(userA, params.objectKey)).equals(video)).toBe(true);
  });

  test("a link's token opens no other file", async () => {
    const [first, second] = [await shareWithPartner(), await shareWithPartner()];
    expect(await fetchStatus(first.url.replace(first.params.objectKey, second.params.objectKey))).toBe(404);
  });

  test("narrowing ends a held link at once, also among concurrent requests and for a cached copy", async () => {
    const [kept, narrowed] = [await shareWithPartner(), await shareWithPartner()];
    const etag = (await fetch(narrowed.url, { method: "HEAD" })).headers.get("etag")!;
    await userA.call(api.updateMemory, {
      params: { id: narrowed.memoryId },
      body: { version: 1, visibility: "private" },
    });
    const urls = Array.from({ length: 20 }, (_, index) => (index % 2 ? narrowed.url : kept.url));
    const statuses = await Promise.all(urls.map((url) => fetchStatus(url, { headers: { "if-none-match": etag } })));
    expect(statuses).toEqual(urls.map((url) => (url === kept.url ? 200 : 404)));
  });

  test("signing out ends that session's links and upload URLs", async () => {
    const secondDevice = await server.signIn(userB.email);
    const { url } = await shareWithPartner(image, secondDevice);
    const { uploadUrl } = await startUpload(secondDevice, image.length);
    await secondDevice.call(api.signOut);
    expect(await fetchStatus(url)).toBe(404);
    await expect(putBytes(uploadUrl, image)).rejects.toMatchObject({ code: "not_found" });
  });

  test("a link lasts an hour", async () => {
    const { url } = await shareWithPartner();
    server.clock.advanceTime(58 * MINUTE_MS);
    expect(await fetchStatus(url)).toBe(200);
    server.clock.advanceTime(2 * MINUTE_MS);
    expect(await fetchStatus(url)).toBe(404);
  });

  test("a held link into a closed chat ends with the chat's 30 days", async () => {
    const couple = await server.createCouple();
    const { objectKey } = await uploadMedia(couple.userA, image);
    await sendMessage(await couple.userA.openSocket(), { kind: "image", media: { objectKey } });
    await couple.userA.call(api.unpair);
    server.clock.advanceTime(30 * DAY_MS - 10 * MINUTE_MS);
    const { url } = await couple.userB.call(api.getMediaLink, { params: { objectKey } });
    expect(await fetchStatus(url)).toBe(200);
    server.clock.advanceTime(10 * MINUTE_MS);
    expect(await fetchStatus(url)).toBe(404);
  });

  test("a thumbnail in the server's cache is still refused after a narrowing", async () => {
    const { params, memoryId } = await shareWithPartner();
    const { thumbnailUrl } = await userB.call(api.getMedia, { params });
    expect(await fetchStatus(thumbnailUrl!)).toBe(200);
    await userA.call(api.updateMemory, { params: { id: memoryId }, body: { version: 1, visibility: "private" } });
    expect(await fetchStatus(thumbnailUrl!)).toBe(404);
  });

  test("the links in a record stay the same within a ten-minute window", async () => {
    const { params } = await shareWithPartner();
    server.clock.advanceTime(11 * MINUTE_MS - (server.clock.now().getTime() % (10 * MINUTE_MS)));
    const media = await userB.call(api.getMedia, { params });
    server.clock.advanceTime(5 * MINUTE_MS);
    expect(await userB.call(api.getMedia, { params })).toEqual(media);
  });

  test("server code reads a file under the same rules as a link", async () => {
    const { params, url } = await shareWithPartner(video);
    const openAs = async (token?: string) =>
      openMediaContent(server.context, (await findSession(server.context, token!))!, params.objectKey, "original");
    expect((await collectBytes((await openAs(userB.token)).readBytes())).equals(await fetchBytes(url))).toBe(true);
    await expect(openAs(stranger.token)).rejects.toMatchObject({ code: "not_found" });
  });
});

describe("HTTP", async () => {
  const view = await fetchBytes((await uploadMedia(userA, video, "video")).url);

  test.each([
    { range: "0-1", start: 0, end: 2 },
    { range: "100-5000", start: 100, end: 5001 },
    { range: "9000-", start: 9000, end: view.length },
    { range: "-10", start: view.length - 10, end: view.length },
  ])("the range $range of a video is answered exactly", async ({ range, start, end }) => {
    const response = await fetch((await shareWithPartner(video)).url, { headers: { range: `bytes=${range}` } });
    expect(response.status).toBe(206);
    expect(response.headers.get("content-range")).toBe(`bytes ${start}-${end - 1}/${view.length}`);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(view.subarray(start, end));
  });

  test("a range past the end answers 416", async () => {
    const headers = { range: `bytes=${view.length}-` };
    expect(await fetchStatus((await shareWithPartner(video)).url, { headers })).toBe(416);
  });

  test("HEAD gives a player the type and length, at a URL with an extension", async () => {
    const response = await fetch((await shareWithPartner(video)).url, { method: "HEAD" });
    expect(response.url).toMatch(/\.mp4$/);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "accept-ranges": "bytes",
      "content-length": String(view.length),
      "content-type": "video/mp4",
    });
  });

  test("any slice of any set of ranges is read correctly, whatever the piece size", async () => {
    const file = Buffer.from(Array.from({ length: 100 }, (_, index) => index));
    const offset = fc.nat(file.length);
    const property = fc.asyncProperty(
      fc.uniqueArray(offset),
      offset,
      offset,
      offset,
      async (cuts, start, end, size) => {
        cuts.sort((first, second) => first - second);
        const ranges = cuts.flatMap((cut, index): ByteRange[] => (index % 2 ? [[cuts[index - 1], cut]] : []));
        async function* readPieces(from: number, to: number) {
          for (; from < to; from += size + 1) yield file.subarray(from, Math.min(from + size + 1, to));
        }
        const expected = Buffer.concat(ranges.map((range) => file.subarray(...range))).subarray(start, end);
        expect(await collectBytes(readRanges(sliceRanges(ranges, start, end), readPieces))).toEqual(expected);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe("copies", () => {
  test.each([
    { name: "photo", bytes: image },
    { name: "video", bytes: video },
  ])("the partner's copy of a $name outlives its source and never reveals the original", async ({ name, bytes }) => {
    const { params, url, memoryId } = await shareWithPartner(bytes);
    const view = await fetchBytes(url);
    const copy = await userB.call(api.copyMedia, { params, body: { clientId: name } });
    await runTransaction(server.context.database, (transaction) => releaseMedia(transaction, "memory", [memoryId]));
    await server.waitForJobs();

    const copiedBytes = await downloadMedia(userB, copy.objectKey, "original");
    expect(copiedBytes.equals(view)).toBe(true);
    expect(copiedBytes.includes("TestCamera")).toBe(false);
  });

  test("a repeated copy is charged once, to whoever saved it", async () => {
    const { params } = await shareWithPartner();
    const initialBytes = await getStorageUsed(userB);
    await Promise.all([1, 2].map(() => userB.call(api.copyMedia, { params, body: { clientId: "repeated" } })));
    expect(await getStorageUsed(userB)).toBe(initialBytes + image.length);
  });
});

describe("avatars", () => {
  test("an avatar is as visible as its profile", async () => {
    const user = await server.createUser();
    const { objectKey } = await uploadMedia(user, image);
    const { avatarUrl } = await user.call(api.updateMe, { body: { avatarKey: objectKey } });
    expect(await downloadMedia(stranger, objectKey, "tile")).toEqual(await fetchBytes(avatarUrl!));
    await user.call(api.blockUser, { params: { id: stranger.id } });
    await expect(downloadMedia(stranger, objectKey, "tile")).rejects.toMatchObject({ code: "not_found" });
  });

  test("removing an avatar frees its storage", async () => {
    const user = await server.createUser();
    await user.call(api.updateMe, { body: { avatarKey: (await uploadMedia(user, image)).objectKey } });
    const updatedUser = await user.call(api.updateMe, { body: { avatarKey: null } });
    expect(updatedUser).toMatchObject({ avatarUrl: null, storageUsedBytes: 0 });
  });
});

test("only the uploader learns when a memory's photo was taken, from the file or from a copy", async () => {
  const { userA, userB } = await server.createCouple();
  const takenAt = "2024-05-20T10:00:00.000Z";
  const params = { objectKey: (await shareMedia(userA, await createTestImage({ takenAt }))).objectKey };
  const refs = [
    await userA.call(api.getMedia, { params }),
    await userB.call(api.getMedia, { params }),
    await userB.call(api.copyMedia, { params, body: { clientId: params.objectKey } }),
  ];
  expect(refs.map((ref) => ref.takenAt)).toEqual([takenAt, null, null]);
});
