import { randomBytes } from "node:crypto";

import { api, MEBIBYTE, UPLOAD_PART_BYTES } from "@moonthread/core";
import fc from "fast-check";
import { ALL_FORMATS, BufferSource, Input } from "mediabunny";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { startServerForFile } from "../support/fixtures";
import { createTestImage, createTestVideo, createTestVoice, TEST_VOICE_WAVEFORM } from "../support/media";
import { downloadMedia, fetchBytes, putBytes, uploadMedia } from "../support/media";
import { getStorageUsed, hashBytes, attachToMemory, putPart, shareMedia, startUpload } from "./helpers";

const server = await startServerForFile();
const { userA, userB } = await server.createCouple();
const image = await createTestImage();
const video = await createTestVideo({ rotation: 90, comment: "recorded at home" });

describe("receiving", () => {
  test.each(["application/json", "text/plain", "application/x-www-form-urlencoded", "image/jpeg"])(
    "a whole file is accepted as %s",
    async (contentType) => {
      const { uploadUrl } = await startUpload(userA, image.length, "image");
      const headers = { "content-type": contentType, authorization: `Bearer ${userA.token}` };
      expect(await putBytes(uploadUrl, image, headers)).toMatchObject({ kind: "image", width: 64, height: 48 });
    },
  );

  test("a repeated clientId returns the same upload", async () => {
    const body = { kind: "image", sizeBytes: 10, clientId: "repeated" } as const;
    const [first, second] = await Promise.all([1, 2].map(() => userA.call(api.createUpload, { body })));
    expect(second.objectKey).toBe(first.objectKey);
  });

  test("a completed file cannot be overwritten", async () => {
    const { objectKey, uploadUrl } = await startUpload(userA, image.length, "image");
    await putBytes(uploadUrl, image);
    await putBytes(uploadUrl, randomBytes(image.length));
    await putPart(uploadUrl, randomBytes(image.length), 0);
    expect(await downloadMedia(userA, objectKey, "original")).toEqual(image);
  });

  test("a file of exactly one part is stored whole", async () => {
    const paddedImage = Buffer.concat([image], UPLOAD_PART_BYTES);
    const { objectKey } = await uploadMedia(userA, paddedImage);
    expect(hashBytes(await downloadMedia(userA, objectKey, "original"))).toBe(hashBytes(paddedImage));
  });

  test("an upload with a missing part can be neither completed nor attached", async () => {
    const { objectKey, uploadUrl } = await startUpload(userA, UPLOAD_PART_BYTES + 1);
    await putBytes(`${uploadUrl}/parts/1`, Buffer.alloc(1));
    await expect(userA.call(api.completeUpload, { params: { objectKey } })).rejects.toMatchObject({ code: "conflict" });
    await expect(attachToMemory(userA, [objectKey])).rejects.toMatchObject({ code: "conflict" });
  });

  test("a short body is refused and can be sent again", async () => {
    const { uploadUrl } = await startUpload(userA, image.length, "image");
    await expect(putBytes(uploadUrl, image.subarray(1))).rejects.toMatchObject({ code: "invalid_input" });
    expect(await putBytes(uploadUrl, image)).toMatchObject({ sizeBytes: image.length });
  });

  test("a body above the reserved size is refused and released", async () => {
    const user = await server.createUser();
    const { uploadUrl } = await startUpload(user, 100, "image");
    await expect(putBytes(uploadUrl, Buffer.alloc(4 * MEBIBYTE))).rejects.toMatchObject({ code: "too_large" });
    expect(await getStorageUsed(user)).toBe(0);
  });

  test("a size above the kind's limit is refused before any byte is sent", async () => {
    await expect(startUpload(userA, 101 * MEBIBYTE, "image")).rejects.toThrow("A photo can be up to 100 MB.");
  });
});

describe("processing", () => {
  function createOversizedJpeg() {
    const jpeg = Buffer.from(image);
    const frameHeaderOffset = jpeg.lastIndexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(20_000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(20_000, frameHeaderOffset + 7);
    return jpeg;
  }

  async function createTruncatedFastStartVideo() {
    const { url } = await uploadMedia(userA, video, "video");
    return (await fetchBytes(url)).subarray(0, -100);
  }

  test.each([
    { name: "a text file", createFile: () => Buffer.from("dear diary"), message: "isn't supported" },
    { name: "an SVG", createFile: () => Buffer.from('<svg width="9" height="9"/>'), message: "isn't supported" },
    { name: "a truncated JPEG", createFile: () => image.subarray(0, -200), message: "damaged" },
    { name: "a video without its index", createFile: () => video.subarray(0, 5000), message: "damaged" },
    { name: "a video without its last samples", createFile: createTruncatedFastStartVideo, message: "damaged" },
    { name: "a 400-megapixel JPEG", createFile: createOversizedJpeg, message: "200 megapixels" },
  ])("$name is refused and its reservation freed", async ({ createFile, message }) => {
    const user = await server.createUser();
    await expect(uploadMedia(user, await createFile())).rejects.toThrow(message);
    expect(await getStorageUsed(user)).toBe(0);
  });

  test("a video with random damage to its index is accepted or refused, never a server error", async () => {
    const offsets = fc.integer({ min: video.indexOf("moov"), max: video.length - 1 });
    const damages = fc.array(fc.tuple(offsets, fc.nat(255)), { minLength: 1, maxLength: 4 });
    for (const damage of fc.sample(fc.noBias(damages), { seed: 1, numRuns: 20 })) {
      const damagedVideo = Buffer.from(video);
      for (const [offset, value] of damage) damagedVideo[offset] = value;
      const outcome = await uploadMedia(userA, damagedVideo, "video").catch((error) => error);
      expect(["video", "unsupported_media", "too_large"]).toContain(outcome.kind ?? outcome.code);
    }
  });

  test("the bytes decide the kind, the displayed size and the duration", async () => {
    const media = await uploadMedia(userA, video, "image");
    expect(media).toMatchObject({ kind: "video", width: 180, height: 320, durationSec: 2, contentType: "video/mp4" });
  });

  test("a rotated photo gets upright thumbnails in two sizes", async () => {
    const media = await uploadMedia(userA, await createTestImage({ width: 1600, height: 1200, orientation: 6 }));
    expect(await sharp(await fetchBytes(media.thumbnailUrl!)).metadata()).toMatchObject({ width: 1080, height: 1440 });
    expect(await sharp(await fetchBytes(media.tileUrl!)).metadata()).toMatchObject({ width: 384, height: 512 });
  });

  test.each(["b-w", "grey16", "rgb16"])("a PNG in the %s colour space is accepted", async (colourSpace) => {
    const png = await sharp(image).ensureAlpha(0.5).toColourspace(colourSpace).png().toBuffer();
    expect(await uploadMedia(userA, png)).toMatchObject({ contentType: "image/png", thumbhash: expect.any(String) });
  });

  test("a date taken without a UTC offset is read in the uploader's time zone", async () => {
    const user = await server.createUser("Lin", { timeZone: "Asia/Shanghai" });
    const exif = { IFD2: { DateTimeOriginal: "2020:05:20 07:30:00" } };
    const media = await uploadMedia(user, await sharp(image).withExif(exif).toBuffer());
    expect(media.takenAt).toBe("2020-05-19T23:30:00.000Z");
  });

  test("a video's poster becomes its thumbnail", async () => {
    const media = await uploadMedia(userA, video, "video", image);
    expect(await sharp(await fetchBytes(media.thumbnailUrl!)).metadata()).toMatchObject({ format: "webp", width: 64 });
  });

  test("an AAC recording keeps its recorder's waveform", async () => {
    const media = await uploadMedia(userA, await createTestVoice({ durationSec: 1 }), "audio");
    expect(media).toMatchObject({ kind: "audio", contentType: "audio/mp4", waveform: TEST_VOICE_WAVEFORM });
  });

  test.each([
    { name: "small", sizeBytes: 0 },
    { name: "large", sizeBytes: 33 * MEBIBYTE },
  ])("a $name fragmented MP4 reaches the partner complete and without metadata", async ({ sizeBytes }) => {
    const original = await createTestVideo({ isFragmented: true, sizeBytes, comment: "recorded at home" });
    const { objectKey } = await shareMedia(userA, original, "video");
    await server.waitForJobs();
    const view = await downloadMedia(userB, objectKey);
    expect([original, view].map((bytes) => bytes.includes("recorded at home"))).toEqual([true, false]);
    const track = await new Input({ formats: ALL_FORMATS, source: new BufferSource(view) }).getPrimaryVideoTrack();
    expect(await track!.computePacketStats()).toMatchObject({ packetCount: 20 });
  });
});

describe("attaching", () => {
  test("only the uploader can attach a file", async () => {
    const { objectKey } = await uploadMedia(userA, image);
    await expect(attachToMemory(userB, [objectKey])).rejects.toMatchObject({ code: "not_found" });
  });

  test("a file belongs to one owner, even when two race for it", async () => {
    const { objectKey } = await uploadMedia(userA, image);
    const results = await Promise.allSettled([1, 2].map(() => attachToMemory(userA, [objectKey])));
    expect(results.map((result) => result.status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("a memory's video may overshoot 60 seconds by half a second only", async () => {
    const shareClip = async (durationSec: number) => shareMedia(userA, await createTestVideo({ durationSec }), "video");
    expect(await shareClip(60.5)).toMatchObject({ durationSec: 60.5 });
    await expect(shareClip(60.6)).rejects.toThrow("up to 60 seconds");
  });
});
