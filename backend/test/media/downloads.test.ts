// A download of several pieces is written past Fastify, and each piece is freed once it is sent.
import { once } from "node:events";
import { open } from "node:fs/promises";

import { api, MINUTE_MS } from "@moonthread/core";
import { expect, onTestFinished, test, vi } from "vitest";

import { createLogger } from "../../src/logger";
import { BLOCK_BYTES } from "../../src/media/storage/chunkCipher";
import { startServerForFile, startServerForTest } from "../support/fixtures";
import { createTestImage, createTestVideo, downloadMedia, fetchBytes, uploadMedia } from "../support/media";
import type { TestServer } from "../support/testServer";
import { hashBytes, listBlobIds, listLocalFiles, shareMedia } from "./helpers";

const WEB_ORIGIN = "https://app.moonthread.example";

const logLines: string[] = [];
const server = await startServerForFile({
  environment: { WEB_ORIGINS: WEB_ORIGIN, METRICS_TOKEN: "token" },
  dependencies: { logger: createLogger("error", { write: (line) => void logLines.push(line) }) },
});
const { userA: user } = await server.createCouple();
const video = await createTestVideo({ sizeBytes: 2 * BLOCK_BYTES });
const { url } = await shareVideo();

async function shareVideo(author = user) {
  const { objectKey } = await shareMedia(author, video, "video");
  const link = await author.call(api.getMediaLink, { params: { objectKey }, query: { variant: "original" } });
  return { objectKey, url: link.url };
}

async function shareVideoWithDamagedSecondBlock(author = user) {
  const sharedVideo = await shareVideo(author);
  const [blobId] = await listBlobIds(server, sharedVideo.objectKey, "original");
  const file = await open(
    (await listLocalFiles(server)).find((path) => path.endsWith(blobId))!,
    "r+",
  );
  await file.write("damaged bytes", 1.5 * BLOCK_BYTES).finally(() => file.close());
  return { ...sharedVideo, blobId };
}

/** Holds every read after a blob's first block until the returned function is called. */
function pauseLaterReads({ context }: TestServer) {
  const { store } = context.media;
  const readBlob = store.readBlob.bind(store);
  let resumeReads!: () => void;
  const resumption = new Promise<void>((resolve) => (resumeReads = resolve));
  const spy = vi.spyOn(store, "readBlob").mockImplementation(async (blobId, offset, target) => {
    if (offset > 0) await resumption;
    return readBlob(blobId, offset, target);
  });
  onTestFinished(() => spy.mockRestore());
  return resumeReads;
}

test("a streamed download has the CORS, security and cache headers", async () => {
  const response = await fetch(url, { headers: { origin: WEB_ORIGIN } });
  await response.arrayBuffer();
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "access-control-allow-origin": WEB_ORIGIN,
    "x-content-type-options": "nosniff",
    "cache-control": "private, no-cache",
    "content-length": String(video.length),
  });
});

test("a streamed download is counted in the metrics", async () => {
  await fetchBytes(url, { range: "bytes=1-" });
  const readMetrics = async () =>
    String(await fetchBytes(`${server.url}/api/metrics`, { authorization: "Bearer token" }));
  await expect.poll(readMetrics).toContain(`_count{method="GET",route="/api${api.downloadMedia.path}",status="206"} 1`);
});

test("damage after the first block aborts the download, and the log names the blob", async () => {
  const damagedVideo = await shareVideoWithDamagedSecondBlock();
  await expect(fetchBytes(damagedVideo.url)).rejects.toThrow("terminated");
  expect(logLines.join()).toContain(`blob ${damagedVideo.blobId} fails authentication`);
});

test("damage after the first block aborts an export, and the log names the blob", async () => {
  const { userA } = await server.createCouple();
  const { blobId } = await shareVideoWithDamagedSecondBlock(userA);
  const exportLink = await userA.call(api.createExportLink, { body: {} });
  await expect(fetchBytes(exportLink.url)).rejects.toThrow("terminated");
  expect(logLines.join()).toContain(`blob ${blobId} fails authentication`);
});

test("a download that is cut off leaves a concurrent one intact", async () => {
  const resumeReads = pauseLaterReads(server);
  const [cutResponse, response] = await Promise.all([fetch(url), fetch(url)]);
  await cutResponse.body!.cancel();
  resumeReads();
  expect(hashBytes(new Uint8Array(await response.arrayBuffer()))).toBe(hashBytes(video));
});

test("a download that makes no progress for a minute is disconnected", async () => {
  pauseLaterReads(server);
  const [[{ socket }], response] = await Promise.all([once(server.registry.app.server, "request"), fetch(url)]);
  expect(socket.timeout).toBe(MINUTE_MS);
  socket.emit("timeout");
  await expect(response.arrayBuffer()).rejects.toThrow("terminated");
});

test("a server that is stopping finishes a download in progress", async () => {
  const stoppingServer = await startServerForTest({ environment: server.sharedEnvironment });
  const resumeReads = pauseLaterReads(stoppingServer);
  const response = await fetch(url.replace(server.url, stoppingServer.url));
  const shutdown = stoppingServer.stop();
  await expect.poll(() => stoppingServer.registry.app.server.listening).toBe(false);
  resumeReads();
  expect(hashBytes(new Uint8Array(await response.arrayBuffer()))).toBe(hashBytes(video));
  await shutdown;
});

test("sending a cached thumbnail does not free the cache's memory", async () => {
  const { objectKey } = await uploadMedia(user, await createTestImage());
  const [blobId] = await listBlobIds(server, objectKey, "thumbnail");
  const { rows } = await server.context.pool.query("SELECT size_bytes FROM media_parts WHERE blob_id = $1", [blobId]);
  // Unlike a small thumbnail in Node's shared pool, this buffer owns its memory and could be freed.
  const cachedBytes = Buffer.alloc(rows[0].size_bytes, 7);
  await server.context.media.thumbnailCache.getBytes(blobId, async () => cachedBytes);
  await downloadMedia(user, objectKey, "thumbnail");
  expect(await downloadMedia(user, objectKey, "thumbnail")).toEqual(Buffer.alloc(rows[0].size_bytes, 7));
});
