import { BufferSource, EncodedPacketSink, Input, MP4 } from "mediabunny";
import { Piscina } from "piscina";
import { expect, onTestFinished, test, vi } from "vitest";

import { convertVideo } from "../../src/media/conversion";
import { BLOCK_BYTES } from "../../src/media/storage/chunkCipher";
import { startServerForFile } from "../support/fixtures";
import { createTestImage, createTestVideo, downloadMedia } from "../support/media";
import { hashBytes, listBlobIds, shareMedia } from "./helpers";

const server = await startServerForFile();
const { userA, userB } = await server.createCouple();

/** Shares `bytes`, and puts the file in the state of an upload that is too large to remux in memory. */
async function shareUnconvertedFile(bytes: Buffer) {
  const { objectKey } = await shareMedia(userA, bytes);
  await server.context.pool.query("UPDATE media_files SET status = 'converting' WHERE id = $1", [objectKey]);
  await server.context.pool.query("DELETE FROM media_parts WHERE file_id = $1 AND variant = 'view'", [objectKey]);
  return { fileId: objectKey, uploaderId: userA.id };
}

async function hashVideoPackets(bytes: Buffer) {
  const track = await new Input({ formats: [MP4], source: new BufferSource(bytes) }).getPrimaryVideoTrack();
  const hashes: string[] = [];
  for await (const packet of new EncodedPacketSink(track!).packets()) hashes.push(hashBytes(packet.data));
  return hashes;
}

test("a video that the conversion finds malformed is refused for good, not reported as being prepared", async () => {
  const payload = await shareUnconvertedFile(await createTestImage());
  await convertVideo(server.context, payload);
  await expect(downloadMedia(userB, payload.fileId)).rejects.toThrow("This video is damaged");
});

test("the uploader keeps a video that cannot be converted", async () => {
  const bytes = await createTestImage();
  const payload = await shareUnconvertedFile(bytes);
  await convertVideo(server.context, payload);
  expect(await downloadMedia(userA, payload.fileId)).toEqual(bytes);
});

test("a fault of the store leaves the conversion to be retried", async () => {
  const payload = await shareUnconvertedFile(await createTestVideo({ isFragmented: true }));
  const [blobId] = await listBlobIds(server, payload.fileId, "original");
  await server.context.media.store.deleteBlob(blobId);
  await expect(convertVideo(server.context, payload)).rejects.toMatchObject({ reason: "damaged" });
  await expect(downloadMedia(userB, payload.fileId)).rejects.toThrow("still being prepared");
});

test("a video of several blocks is converted with all of its frames", async () => {
  const bytes = await createTestVideo({ isFragmented: true, durationSec: 4, sizeBytes: 3 * BLOCK_BYTES });
  const payload = await shareUnconvertedFile(bytes);
  await convertVideo(server.context, payload);
  expect(await hashVideoPackets(await downloadMedia(userB, payload.fileId))).toEqual(await hashVideoPackets(bytes));
});

test("a crash of the cipher worker leaves the conversion to be retried", async () => {
  const payload = await shareUnconvertedFile(await createTestVideo({ isFragmented: true, sizeBytes: 2 * BLOCK_BYTES }));
  const spy = vi.spyOn(Piscina.prototype, "run").mockRejectedValue(new Error("worker exited with code: 1"));
  onTestFinished(() => spy.mockRestore());
  await expect(convertVideo(server.context, payload)).rejects.toMatchObject({ reason: "unreachable" });
  await expect(downloadMedia(userB, payload.fileId)).rejects.toThrow("still being prepared");
});
