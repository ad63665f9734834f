import type { MediaVariant } from "@moonthread/core";

import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { loadDownloadSources, type DownloadSource } from "./downloadSources";

interface Batch {
  objectKeys: string[];
  hasStarted: boolean;
  sources: Promise<DownloadSource[]>;
}

/**
 * A grid requests dozens of thumbnails at once. Requests that arrive while the session's query is in flight share its
 * next query. Nothing is cached: each request is answered by a query that started after the request arrived.
 */
export class DownloadBatcher {
  private readonly latestBatches = new Map<string, Batch>();

  constructor(private readonly context: ServerContext) {}

  async findSource(session: Session, variant: MediaVariant, objectKey: string): Promise<DownloadSource | undefined> {
    const batch = this.getOpenBatch(session, variant);
    batch.objectKeys.push(objectKey);
    return (await batch.sources).find((source) => source.id === objectKey);
  }

  private getOpenBatch(session: Session, variant: MediaVariant): Batch {
    const batchKey = session.id + variant;
    const latestBatch = this.latestBatches.get(batchKey);
    if (latestBatch && !latestBatch.hasStarted) return latestBatch;

    const runBatch = async (): Promise<DownloadSource[]> => {
      await Promise.allSettled([latestBatch?.sources]);
      batch.hasStarted = true;
      try {
        return await loadDownloadSources(this.context, session, variant, batch.objectKeys);
      } finally {
        if (this.latestBatches.get(batchKey) === batch) this.latestBatches.delete(batchKey);
      }
    };
    const batch: Batch = { objectKeys: [], hasStarted: false, sources: runBatch() };
    this.latestBatches.set(batchKey, batch);
    return batch;
  }
}
