/**
 * The most recently served thumbnails, decrypted and in memory only. Avatars and the Square's pictures are requested by
 * many viewers, and each would otherwise cost a read from the store. It is consulted only after the access check.
 */
export class ThumbnailCache {
  /** A Map iterates in insertion order, so the first entry is the least recently used. */
  private readonly bytesByBlobId = new Map<string, Buffer>();
  private sizeBytes = 0;

  constructor(private readonly maxSizeBytes: number) {}

  async getBytes(blobId: string, loadBytes: () => Promise<Buffer>): Promise<Buffer> {
    const bytes = this.bytesByBlobId.get(blobId) ?? (await loadBytes());
    this.deleteBytes(blobId);
    this.bytesByBlobId.set(blobId, bytes);
    // A small Buffer keeps the whole pool slab behind it alive.
    this.sizeBytes += bytes.buffer.byteLength;
    for (const oldestBlobId of this.bytesByBlobId.keys()) {
      if (this.sizeBytes <= this.maxSizeBytes) break;
      this.deleteBytes(oldestBlobId);
    }
    return bytes;
  }

  private deleteBytes(blobId: string): void {
    this.sizeBytes -= this.bytesByBlobId.get(blobId)?.buffer.byteLength ?? 0;
    this.bytesByBlobId.delete(blobId);
  }
}
