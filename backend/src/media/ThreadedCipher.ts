import { HOUR_MS } from "@moonthread/core";
import { Piscina } from "piscina";

import { ENCRYPTED_CHUNK_BYTES, inlineCipher, type Block, type BlockCipher } from "./storage/chunkCipher";
import { listOwnedBuffers } from "./storage/ownedBuffers";
import { StorageError } from "./storage/StorageError";

/** The video conversion takes an untyped error for a malformed file, and would never retry it. */
function throwWorkerFailure(error: unknown): never {
  throw new StorageError("unreachable", `the cipher worker failed: ${String(error)}`);
}

/** Encrypts and decrypts on a worker thread, so that the thread that serves chat only moves a transfer's bytes. */
export class ThreadedCipher implements BlockCipher {
  private readonly pool = new Piscina({
    filename: new URL("./cipherWorker.js", import.meta.url).href,
    execArgv: [],
    minThreads: 0,
    // One thread keeps up with the main thread's socket I/O.
    maxThreads: 1,
    // The next block is already queued in the worker when it finishes one.
    concurrentTasksPerWorker: 4,
    idleTimeout: HOUR_MS,
    // The default blocks the worker's event loop between tasks, which made downloads slower.
    atomics: "disabled",
  });

  constructor() {
    // Emitted when an idle worker dies, which affects no request. Without a listener it would end the process.
    this.pool.on("error", () => undefined);
  }

  encryptBlock(block: Block): Promise<Uint8Array[]> {
    return this.runTask("encryptBlock", block) as Promise<Uint8Array[]>;
  }

  decryptBlock(block: Block): Promise<Uint8Array | undefined> {
    return this.runTask("decryptBlock", block) as Promise<Uint8Array | undefined>;
  }

  close(): Promise<void> {
    return this.pool.close();
  }

  private runTask(name: keyof BlockCipher, block: Block): Promise<unknown> {
    // For a single chunk, such as a thumbnail, the round trip would cost more than the work.
    if (block.bytes.length <= ENCRYPTED_CHUNK_BYTES) return inlineCipher[name](block);
    return this.pool.run(block, { name, transferList: listOwnedBuffers([block.bytes]) }).catch(throwWorkerFailure);
  }
}
