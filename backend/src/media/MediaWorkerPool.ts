import { availableParallelism } from "node:os";

import { ApiError, MINUTE_MS } from "@moonthread/core";
import { Piscina } from "piscina";
// sharp requires that the main thread loads it first, so that libvips stays loaded when a worker exits.
import "sharp";

import type { ProcessedUpload, TaskOutcome, Thumbnails, UploadTask } from "./processing/ProcessedMedia";
import type { StorageSettings } from "./storage/MediaStorage";
import { StorageError } from "./storage/StorageError";

/** Includes the time in the queue. It keeps a file that sends a parser into a loop from holding a worker for good. */
const TASK_TIMEOUT_MS = 5 * MINUTE_MS;
/** sharp runs in this pool too. If it took every thread, no file could be read meanwhile. */
const LIBUV_THREAD_COUNT = Number(process.env.UV_THREADPOOL_SIZE) || 4;

function throwWorkerFailure(error: NodeJS.ErrnoException): never {
  if (error.code === "ERR_WORKER_OUT_OF_MEMORY") throw new ApiError("too_large", "That file is too complex to open.");
  if (error.name === "AbortError")
    throw new ApiError("unavailable", "That file took too long to open. Please try again.");
  throw error;
}

/** Runs parsing and decoding off the thread that serves chat, on half of the cores at most. */
export class MediaWorkerPool {
  private readonly pool: Piscina;

  constructor({ masterKey, media }: StorageSettings) {
    this.pool = new Piscina({
      filename: new URL("./mediaWorker.js", import.meta.url).href,
      workerData: { masterKey, media } satisfies StorageSettings,
      execArgv: [],
      minThreads: 0,
      maxThreads: Math.ceil(Math.min(availableParallelism(), LIBUV_THREAD_COUNT) / 2),
      idleTimeout: MINUTE_MS,
      resourceLimits: { maxOldGenerationSizeMb: 512 },
    });
    // Emitted when an idle worker dies, which affects no request. Without a listener it would end the process.
    this.pool.on("error", () => undefined);
  }

  /** A queued task holds only the list of parts; the worker reads the bytes when it starts. */
  processUpload(task: UploadTask): Promise<ProcessedUpload> {
    return this.runTask("processUpload", task);
  }

  processPoster(bytes: Uint8Array): Promise<Thumbnails> {
    return this.runTask("processPoster", bytes);
  }

  close(): Promise<void> {
    return this.pool.close();
  }

  private async runTask<Result>(name: string, input: unknown): Promise<Result> {
    const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
    const outcome: TaskOutcome<Result> = await this.pool.run(input, { name, signal }).catch(throwWorkerFailure);
    if ("result" in outcome) return outcome.result;
    if ("refusal" in outcome) throw new ApiError(outcome.refusal.code, outcome.refusal.message);
    throw new StorageError(outcome.storageFailure.reason, outcome.storageFailure.detail);
  }
}
