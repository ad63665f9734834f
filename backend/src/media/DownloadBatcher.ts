import type { MediaVariant } from "@moonthread/core";

import type { Session } from "../auth/Session";
import { Batcher } from "../concurrency/Batcher";
import type { ServerContext } from "../context";
import { loadDownloadSources, type DownloadSource } from "./downloadSources";

/**
 * A grid requests dozens of thumbnails at once. Requests that arrive while the session's query is in flight share its
 * next query. Nothing is cached: each request is answered by a query that started after the request arrived.
 */
export class DownloadBatcher {
  private readonly batchersByKey = new Map<string, Batcher<string, DownloadSource>>();

  constructor(private readonly context: ServerContext) {}

  async findSource(session: Session, variant: MediaVariant, objectKey: string): Promise<DownloadSource | undefined> {
    const key = session.id + variant;
    const batcher = this.batchersByKey.get(key) ?? this.createBatcher(session, variant);
    this.batchersByKey.set(key, batcher);
    try {
      return await batcher.submitItem(objectKey);
    } finally {
      if (this.batchersByKey.get(key)?.isIdle) this.batchersByKey.delete(key);
    }
  }

  private createBatcher(session: Session, variant: MediaVariant): Batcher<string, DownloadSource> {
    return new Batcher(async (objectKeys) => {
      const sources = await loadDownloadSources(this.context, session, variant, objectKeys);
      return objectKeys.map((objectKey) => sources.find((source) => source.id === objectKey));
    });
  }
}
