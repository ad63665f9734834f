import { closeSync, constants, open, read } from "node:fs";
import { access, mkdir, open as openHandle, rm, type FileHandle } from "node:fs/promises";
import { dirname, join } from "node:path";
import { promisify } from "node:util";

import { StartupError } from "../../settings/StartupError";
import type { BlobStore } from "./BlobStore";
import { releaseBuffer } from "./ownedBuffers";
import { StorageError } from "./StorageError";

// A plain descriptor costs about half as much per read as a FileHandle, which matters for thumbnails.
const openDescriptor = promisify(open);
const readDescriptor = promisify(read);

function convertFileError(error: unknown): unknown {
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  if (!syscall) return error;
  return new StorageError(code === "ENOSPC" || code === "EDQUOT" ? "full" : "unreachable", message);
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await openHandle(directory);
  await handle.sync().finally(() => handle.close());
}

async function appendPieces(handle: FileHandle, pieces: Uint8Array[]): Promise<void> {
  const { bytesWritten } = await handle.writev(pieces);
  const expectedBytes = pieces.reduce((total, piece) => total + piece.length, 0);
  pieces.forEach(releaseBuffer);
  // The write that fills a disk is short; only the next one fails.
  if (bytesWritten < expectedBytes) throw new StorageError("full", `wrote ${bytesWritten} of ${expectedBytes} bytes`);
}

async function writeDurably(path: string, source: AsyncIterable<Uint8Array[]>): Promise<void> {
  const handle = await openHandle(path, "w");
  try {
    // Each write runs while the next pieces are received and encrypted.
    let pendingWrite = Promise.resolve();
    for await (const pieces of source) {
      await pendingWrite;
      pendingWrite = appendPieces(handle, pieces);
      pendingWrite.catch(() => undefined);
    }
    await pendingWrite;
    await handle.datasync();
  } finally {
    await handle.close();
  }
}

/** One file per blob, in 256 subdirectories. */
export class LocalBlobStore implements BlobStore {
  constructor(private readonly directory: string) {}

  async checkAccess(): Promise<void> {
    try {
      await mkdir(this.directory, { recursive: true });
      await access(this.directory, constants.R_OK | constants.W_OK);
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      throw new StartupError(`Cannot write to ${this.directory} (${code}): set MEDIA_DIR to a writable directory.`);
    }
  }

  async writeBlob(blobId: string, source: AsyncIterable<Uint8Array[]>): Promise<void> {
    const path = this.getPath(blobId);
    try {
      const createdDirectory = await mkdir(dirname(path), { recursive: true });
      await writeDurably(path, source);
      await syncDirectory(dirname(path));
      if (createdDirectory) await syncDirectory(this.directory);
    } catch (error) {
      throw convertFileError(error);
    }
  }

  async readBlob(blobId: string, offset: number, target: Buffer): Promise<void> {
    let descriptor: number | undefined;
    try {
      descriptor = await openDescriptor(this.getPath(blobId), "r");
      const { bytesRead } = await readDescriptor(descriptor, target, 0, target.length, offset);
      if (bytesRead < target.length) throw new StorageError("damaged", `blob ${blobId} is truncated`);
    } catch (error) {
      const isMissing = (error as NodeJS.ErrnoException).code === "ENOENT";
      throw isMissing ? new StorageError("damaged", `blob ${blobId} is missing`) : convertFileError(error);
    } finally {
      // Closing a read-only descriptor does no I/O.
      if (descriptor !== undefined) closeSync(descriptor);
    }
  }

  async deleteBlob(blobId: string): Promise<void> {
    try {
      await rm(this.getPath(blobId), { force: true });
    } catch (error) {
      throw convertFileError(error);
    }
  }

  private getPath(blobId: string): string {
    return join(this.directory, blobId.slice(0, 2), blobId);
  }
}
