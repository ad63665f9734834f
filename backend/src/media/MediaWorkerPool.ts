import { availableParallelism } from "node:os";

import { ApiError, MINUTE_MS } from "@moonthread/core";
import { Piscina } from "piscina";
// sharp requires that the main thread loads it first, so that libvips stays loaded when a worker exits.
import "sharp";

import type { ProcessedUpload, TaskOutcome, Thumbnails, UploadTask } from "./processing/ProcessedMedia";
import type { StorageSettings } from "./storage/MediaStorage";
import { StorageError } from "./storage/StorageError";

function unwrapOutcome<Result>(outcome: TaskOutcome<Result>): Result {
  if ("refusal" in outcome) throw new ApiError(outcome.refusal.code, outcome.refusal.message);
  if ("storageFailure" in outcome) throw new StorageError(outcome.storageFailure.reason, outcome.storageFailure.detail);
  return outcome.result;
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
      maxThreads: Math.ceil(availableParallelism() / 2),
      idleTimeout: MINUTE_MS,
      resourceLimits: { maxOldGenerationSizeMb: 512 },
    });
  }

  /** A queued task holds only the list of parts; the worker reads the bytes when it starts. */
  async processUpload(task: UploadTask): Promise<ProcessedUpload> {
    return unwrapOutcome(await this.pool.run(task, { name: "processUpload" }));
  }

  async processPoster(bytes: Uint8Array): Promise<Thumbnails> {
    return unwrapOutcome(await this.pool.run(bytes, { name: "processPoster" }));
  }

  close(): Promise<void> {
    return this.pool.close();
  }
}
