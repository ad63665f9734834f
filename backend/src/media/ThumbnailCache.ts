import { LRUCache } from "lru-cache";

/**
 * The most recently served thumbnails, decrypted and in memory only. Avatars and the Square's pictures are requested by
 * many viewers, and each would otherwise cost a read from the store. It is consulted only after the access check.
 */
export class ThumbnailCache {
  private readonly bytesByBlobId: LRUCache<string, Buffer>;

  constructor(maxSizeBytes: number) {
    this.bytesByBlobId = new LRUCache({
      // The library rejects 0, the setting that turns the cache off.
      maxSize: Math.max(maxSizeBytes, 1),
      // A small Buffer keeps the whole pool slab behind it alive.
      sizeCalculation: (bytes) => bytes.buffer.byteLength,
    });
  }

  async getBytes(blobId: string, loadBytes: () => Promise<Buffer>): Promise<Buffer> {
    const bytes = this.bytesByBlobId.get(blobId) ?? (await loadBytes());
    this.bytesByBlobId.set(blobId, bytes);
    return bytes;
  }
}
