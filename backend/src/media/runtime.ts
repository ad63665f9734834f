import type { Database } from "../database/schema";
import { checkMasterKey } from "./masterKey";
import { MediaWorkerPool } from "./MediaWorkerPool";
import { createMediaStorage, type MediaStorage, type StorageSettings } from "./storage/MediaStorage";
import { ThreadedCipher } from "./ThreadedCipher";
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
  const cipher = new ThreadedCipher();
  const thumbnailCache = new ThumbnailCache(settings.media.thumbnailCacheBytes);
  async function close(): Promise<void> {
    await Promise.all([workers.close(), cipher.close()]);
  }
  return { ...storage, cipher, workers, thumbnailCache, close };
}
