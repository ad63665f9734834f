import { hash } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";

import { api, UPLOAD_PART_BYTES, type MediaKind, type MediaVariant } from "@moonthread/core";

import { putBytes, uploadMedia } from "../support/media";
import { createMemory } from "../support/memories";
import type { TestClient } from "../support/TestClient";
import type { TestServer } from "../support/testServer";

/** Large buffers are compared by hash, because a deep comparison takes seconds. */
export function hashBytes(bytes: Uint8Array) {
  return hash("sha256", bytes);
}

export async function getStorageUsed(user: TestClient) {
  return (await user.call(api.getMe)).storageUsedBytes;
}

export async function fetchStatus(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  await response.body?.cancel();
  return response.status;
}

export function startUpload(user: TestClient, sizeBytes: number, kind: MediaKind = "video") {
  return user.call(api.createUpload, { body: { kind, sizeBytes } });
}

export function putPart(uploadUrl: string, bytes: Buffer, index: number) {
  const start = index * UPLOAD_PART_BYTES;
  return putBytes(`${uploadUrl}/parts/${index}`, bytes.subarray(start, start + UPLOAD_PART_BYTES));
}

export function attachToMemory(author: TestClient, objectKeys: string[]) {
  const media = objectKeys.map((objectKey) => ({ objectKey }));
  return createMemory(author, { text: "", media, visibility: "partner" });
}

/** Uploads `bytes` into a partner-visible memory. */
export async function shareMedia(author: TestClient, bytes: Buffer, kind?: MediaKind) {
  const media = await uploadMedia(author, bytes, kind);
  const memory = await attachToMemory(author, [media.objectKey]);
  return { ...media, memoryId: memory.id };
}

export async function listBlobIds(server: TestServer, objectKey: string, variant?: MediaVariant): Promise<string[]> {
  const { rows } = await server.context.pool.query(
    "SELECT blob_id FROM media_parts WHERE file_id = $1 AND variant = coalesce($2, variant) ORDER BY part_index",
    [objectKey, variant],
  );
  return rows.map((row) => row.blob_id);
}

export async function countStoredBlobs(server: TestServer, blobIds: string[]) {
  const reads = blobIds.map((blobId) => server.context.media.store.readBlob(blobId, 0, Buffer.alloc(1)));
  return (await Promise.allSettled(reads)).filter((read) => read.status === "fulfilled").length;
}

export async function listLocalFiles(server: TestServer) {
  const entries = await readdir(server.sharedEnvironment.MEDIA_DIR, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}
