import { randomBytes, randomUUID } from "node:crypto";

import { UPLOAD_PART_BYTES } from "@moonthread/core";

import type { ServerContext } from "../context";
import { enqueueBlobDeletion } from "./blobCleanup";
import type { VariantPart, WrittenPart } from "./parts";
import type { DerivedVariant } from "./processing/ProcessedMedia";
import { Checksum } from "./storage/Checksum";
import { CHUNK_BYTES, KEY_BYTES } from "./storage/chunkCipher";
import { BlockSplitter, type ByteSource } from "./storage/BlockSplitter";

interface WriteOptions {
  /** An estimate is enough: it only sets how many blobs one statement registers. */
  sizeBytes: number;
  firstPartIndex?: number;
  onPartStored?: (part: WrittenPart) => Promise<void>;
}

interface NewBlob {
  id: string;
  key: Buffer;
}

/** How many parts may still be flushing to the store while the next one is received. */
const MAX_FLUSHING_PARTS = 3;

async function registerBlobs(context: ServerContext, count: number): Promise<NewBlob[]> {
  const blobs = Array.from({ length: count }, () => ({ id: randomUUID(), key: randomBytes(KEY_BYTES) }));
  const now = context.clock.now();
  await context.database
    .insertInto("media_blobs")
    .values(blobs.map(({ id, key }) => ({ id, ...context.media.keyring.wrapKey(key), created_at: now })))
    .execute();
  return blobs;
}

/** Stores the next part of `splitter`. `onConsumed` is called when its bytes are read, before they are durable. */
async function writePart(
  context: ServerContext,
  splitter: BlockSplitter,
  blob: NewBlob,
  onConsumed: () => void,
): Promise<Omit<WrittenPart, "part_index">> {
  const checksum = new Checksum();
  let sizeBytes = 0;
  async function* encryptPart(): AsyncGenerator<Uint8Array[]> {
    for (let endsBlob = false; !endsBlob;) {
      const bytes = await splitter.readBlock();
      const firstChunkIndex = sizeBytes / CHUNK_BYTES;
      checksum.addBytes(bytes);
      sizeBytes += bytes.length;
      endsBlob = splitter.isDone || sizeBytes === UPLOAD_PART_BYTES;
      yield context.media.cipher.encryptBlock({ key: blob.key, firstChunkIndex, endsBlob, bytes });
    }
    onConsumed();
  }
  await context.media.store.writeBlob(blob.id, encryptPart());
  return { blob_id: blob.id, size_bytes: sizeBytes, digest: checksum.computeDigest() };
}

/**
 * Encrypts `source` into durable blobs of `UPLOAD_PART_BYTES`, each under a fresh key, and releases its pieces. The
 * caller records the parts.
 */
export async function writeParts(
  context: ServerContext,
  source: ByteSource,
  { sizeBytes, firstPartIndex = 0, onPartStored }: WriteOptions,
): Promise<WrittenPart[]> {
  const splitter = new BlockSplitter(source);
  const blobs: NewBlob[] = [];
  const writes: Promise<WrittenPart>[] = [];

  async function storePart(blob: NewBlob, partIndex: number, onConsumed: () => void): Promise<WrittenPart> {
    const part = { ...(await writePart(context, splitter, blob, onConsumed)), part_index: partIndex };
    await onPartStored?.(part);
    return part;
  }

  try {
    while (!splitter.isDone) {
      const blob = blobs[writes.length];
      if (!blob) {
        blobs.push(...(await registerBlobs(context, Math.ceil(sizeBytes / UPLOAD_PART_BYTES))));
        continue;
      }
      await new Promise<void>((resolve, reject) => {
        const write = storePart(blob, firstPartIndex + writes.length, resolve);
        write.catch(reject);
        writes.push(write);
      });
      await writes.at(-1 - MAX_FLUSHING_PARTS);
    }
    return await Promise.all(writes);
  } catch (error) {
    await Promise.allSettled(writes);
    // The job spares the blobs that `onPartStored` has recorded.
    const blobIds = blobs.map((blob) => blob.id);
    await enqueueBlobDeletion(context.database, blobIds);
    throw error;
  }
}

export async function writeVariants(context: ServerContext, variants: DerivedVariant[]): Promise<VariantPart[]> {
  const writes = variants.map(async ({ variant, bytes }) => {
    const parts = await writeParts(context, [bytes], { sizeBytes: bytes.length });
    return parts.map((part) => ({ ...part, variant }));
  });
  return (await Promise.all(writes)).flat();
}
