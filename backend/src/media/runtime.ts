import type { Database } from "../database/schema";
import { checkMasterKey } from "./masterKey";
import { MediaWorkerPool } from "./MediaWorkerPool";
import { createMediaStorage, type MediaStorage, type StorageSettings } from "./storage/MediaStorage";
import { ThumbnailCache } from "./ThumbnailCache";

export interface MediaRuntime extends MediaStorage {
  workers: MediaWorkerPool;
  thumbnailCache: ThumbnailCache;
  close(): Promise<void>;
}

/** Throws a `StartupError` for a wrong master key or an unusable store. */
export async function openMediaStorage(settings: StorageSettings, database: Database): Promise<MediaStorage> {
  const storage = createMediaStorage(settings);
  await checkMasterKey(database, storage.keyring);
  await storage.store.checkAccess();
  return storage;
}

export async function openMediaRuntime(settings: StorageSettings, database: Database): Promise<MediaRuntime> {
  const storage = await openMediaStorage(settings, database);
  const workers = new MediaWorkerPool(settings);
  const thumbnailCache = new ThumbnailCache(settings.media.thumbnailCacheBytes);
  return { ...storage, workers, thumbnailCache, close: () => workers.close() };
}
