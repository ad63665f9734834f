import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { api, type MediaKind } from "@moonthread/core";
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input, type InputTrack } from "mediabunny";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { sendMessage } from "../support/chat";
import { corpusDirectory, readCorpusCsv } from "../support/corpus";
import { startServerForFile } from "../support/fixtures";
import { downloadMedia, putBytes } from "../support/media";
import { hashBytes, startUpload } from "./helpers";

const server = await startServerForFile();
const { userA, userB } = await server.createCouple();
const socket = await userA.openSocket();
const rows = readCorpusCsv("media/expected.csv");
const getRows = (kind: MediaKind) => rows.filter((row) => row.kind === kind);

const LOCATION_PATTERN = /[+-]\d\d\.\d{2,}[+-]\d{3}\.\d{2,}/;
const EXPECTED_DATES: Record<string, string> = {
  "jpeg-pixel8-12mp-ultrahdr-gps.jpg": "2024-01-11T09:35:33.000Z",
  "heic-iphone11-gps.heic": "2021-04-11T20:47:53.000Z",
  "avif-gps.avif": "2022-07-22T13:26:32.000Z",
  "video-iphonex-h264-location.mov": "2019-02-12T07:27:12.000Z",
  "video-android-h264-rotated-location.mp4": "2024-02-03T07:05:38.000Z",
};

/** Sends the file to the partner, and checks what holds for every kind. */
async function sendCorpusFile(row: Record<string, string>) {
  const original = await readFile(join(corpusDirectory!, "media", row.file));
  const { objectKey, uploadUrl } = await startUpload(userA, original.length);
  const { kind, takenAt } = await putBytes(uploadUrl, original);
  await sendMessage(socket, { kind: kind === "audio" ? "voice" : kind, media: { objectKey } });

  const media = await userB.call(api.getMedia, { params: { objectKey } });
  const size = { width: Number(row.shown_width) || null, height: Number(row.shown_height) || null };
  expect(media).toMatchObject({ kind: row.kind, ...size, sizeBytes: original.length, takenAt: null });
  expect(Math.abs(Number(media.durationSec) - Number(row.duration_sec))).toBeLessThanOrEqual(0.1);
  if (row.file in EXPECTED_DATES) expect(takenAt).toBe(EXPECTED_DATES[row.file]);
  expect(hashBytes(await downloadMedia(userA, objectKey, "original"))).toBe(hashBytes(original));
  return { media, size, original, view: await downloadMedia(userB, objectKey, "original") };
}

function openInput(bytes: Buffer) {
  return new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
}

async function listPackets(track: InputTrack) {
  const packets = [];
  for await (const { timestamp, data } of new EncodedPacketSink(track).packets()) {
    packets.push(`${timestamp} ${hashBytes(data)}`);
  }
  return packets;
}

describe.skipIf(!corpusDirectory)("the partner's copy", () => {
  test.each(getRows("image"))("of $file is upright, full size and without metadata", async (row) => {
    const { media, size, view } = await sendCorpusFile(row);
    const viewMetadata = await sharp(view).metadata();
    expect(viewMetadata).toMatchObject(size);
    expect(view.includes("ftyp")).toBe(false);
    const thumbnailMetadata = await sharp(await downloadMedia(userB, media.objectKey, "thumbnail")).metadata();
    for (const { exif, xmp, iptc, pages = 1, hasAlpha } of [viewMetadata, thumbnailMetadata]) {
      expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
      expect(pages).toBe(row.file.startsWith("gif") ? 20 : 1);
      if (row.file.includes("alpha")) expect(hasAlpha).toBe(true);
    }
  });

  test.each(getRows("video"))("of $file has every packet, its index first and no location", async (row) => {
    const { size, original, view } = await sendCorpusFile(row);
    expect(LOCATION_PATTERN.test(original.toString("latin1"))).toBe(row.has_location === "true");
    expect(LOCATION_PATTERN.test(view.toString("latin1"))).toBe(false);
    expect(["udta", "mebx", "mdta", "sefd"].filter((boxType) => view.includes(boxType))).toEqual([]);
    expect(view.indexOf("moov")).toBeLessThan(view.indexOf("mdat"));

    const viewInput = openInput(view);
    expect(await (await viewInput.getPrimaryVideoTrack())!.getDisplayWidth()).toBe(size.width);
    const [viewTracks, originalTracks] = [await viewInput.getTracks(), await openInput(original).getTracks()];
    expect(await Promise.all(viewTracks.map(listPackets))).toEqual(await Promise.all(originalTracks.map(listPackets)));
  });

  test("of an iPhone video holds no sample of its metadata tracks", async () => {
    const { view } = await sendCorpusFile(rows.find((row) => row.file.startsWith("video-iphone14"))!);
    let packetBytes = 0;
    for (const track of await openInput(view).getTracks()) {
      for await (const packet of new EncodedPacketSink(track).packets()) packetBytes += packet.byteLength;
    }
    expect(view.length - (view.indexOf("mdat") + 12)).toBe(packetBytes);
  });

  test.each(getRows("audio"))("of $file is AAC in MP4", async (row) => {
    const { media, view } = await sendCorpusFile(row);
    const input = openInput(view);
    expect(await input.getMimeType()).toMatch(/^audio\/mp4; codecs="mp4a/);
    expect(await input.computeDuration()).toBeCloseTo(Number(row.duration_sec), 1);
    if (row.file.includes("opus")) expect(media.waveform).toEqual(expect.arrayContaining([0, 1]));
  });
});
