import { MINUTE_MS } from "@moonthread/core/base";
import { S3mini, S3ServiceError } from "s3mini";

import { StartupError } from "../../settings/StartupError";
import type { S3Settings } from "../settings";
import type { BlobStore } from "./BlobStore";
import { collectBytes } from "./collectBytes";
import { StorageError } from "./StorageError";

const REQUEST_TIMEOUT_MS = MINUTE_MS;
const INSUFFICIENT_STORAGE = 507;

function throwStorageError(error: unknown): never {
  const isFull = error instanceof S3ServiceError && error.status === INSUFFICIENT_STORAGE;
  throw new StorageError(isFull ? "full" : "unreachable", String(error));
}

/** One object per blob, in any S3-protocol store. */
export class S3BlobStore implements BlobStore {
  private readonly client: S3mini;

  constructor(private readonly settings: S3Settings) {
    this.client = new S3mini({ ...settings, requestAbortTimeout: REQUEST_TIMEOUT_MS });
  }

  async checkAccess(): Promise<void> {
    if (await this.client.bucketExists().catch(() => false)) return;
    throw new StartupError(
      `Cannot open the bucket ${this.settings.endpoint}: start the store and create the bucket, or correct the S3_* settings.`,
    );
  }

  async writeBlob(blobId: string, source: AsyncIterable<Uint8Array[]>): Promise<void> {
    // The protocol needs the length first, so one part is held in memory.
    const body = await collectBytes(source);
    const response = await this.client.putObject(blobId, body).catch(throwStorageError);
    await response.body?.cancel();
  }

  async readBlob(blobId: string, offset: number, target: Buffer): Promise<void> {
    const body = await this.client
      .getObjectRaw(blobId, false, offset, offset + target.length)
      .then((response) => response.arrayBuffer())
      .catch((error: unknown) => {
        const isMissing = error instanceof S3ServiceError && [404, 416].includes(error.status);
        if (isMissing) throw new StorageError("damaged", `blob ${blobId} is missing`);
        return throwStorageError(error);
      });
    if (body.byteLength !== target.length) throw new StorageError("damaged", `blob ${blobId} is truncated`);
    target.set(new Uint8Array(body));
  }

  async deleteBlob(blobId: string): Promise<void> {
    await this.client.deleteObject(blobId).catch(throwStorageError);
  }
}
