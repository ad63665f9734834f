import type { MediaSettings } from "../settings";
import type { BlobStore } from "./BlobStore";
import { inlineCipher, type BlockCipher } from "./chunkCipher";
import { Keyring } from "./Keyring";
import { LocalBlobStore } from "./LocalBlobStore";
import { S3BlobStore } from "./S3BlobStore";

export interface MediaStorage {
  store: BlobStore;
  keyring: Keyring;
  cipher: BlockCipher;
}

/** The part of the server's settings that a worker thread receives too. */
export interface StorageSettings {
  masterKey: Uint8Array;
  media: MediaSettings;
}

export function createMediaStorage({ masterKey, media }: StorageSettings): MediaStorage {
  const previousMasterKey = media.previousMasterKey ? Buffer.from(media.previousMasterKey, "base64") : undefined;
  return {
    store: media.store.type === "s3" ? new S3BlobStore(media.store) : new LocalBlobStore(media.store.directory),
    keyring: new Keyring(Buffer.from(masterKey), previousMasterKey),
    cipher: inlineCipher,
  };
}
