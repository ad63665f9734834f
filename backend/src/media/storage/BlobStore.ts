/** Holds immutable, already encrypted objects. A fault of the store is thrown as a `StorageError`. */
export interface BlobStore {
  /** Throws a `StartupError` when the store cannot be used. */
  checkAccess(): Promise<void>;
  /** Resolves once the blob is durable, and may release its pieces. An error of `source` is rethrown unchanged. */
  writeBlob(blobId: string, source: AsyncIterable<Uint8Array[]>): Promise<void>;
  /** Fills all of `target` with the bytes from `offset` on. */
  readBlob(blobId: string, offset: number, target: Buffer): Promise<void>;
  /** Succeeds when the blob does not exist. */
  deleteBlob(blobId: string): Promise<void>;
}
