import type { ErrorDetail, User } from "@moonthread/core/base";
import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "@/api/ApiClient";
import type { SocketClient } from "@/api/SocketClient";
import type { LocalFile } from "@/services/media/LocalFile";
import type { OutboxEntry } from "@/store/outboxSlice";
import type { AppStore } from "@/store/store";

/**
 * Everything that belongs to one signed-in user on this device. It is created at sign-in and discarded whole at
 * sign-out, so nothing crosses accounts. It imports no React Native module, so it also runs under Node.
 */
export interface Account {
  userId: string;
  /** The user record stored with the session, for display until `GET /me` answers. */
  storedUser: User;
  client: ApiClient;
  socket: SocketClient;
  queryClient: QueryClient;
  store: AppStore;
  outbox: Outbox;
  /** Shows a toast from code that has no screen. */
  showNotice(message: string): void;
}

/** A kind of write that can wait for a connection. Register each in `services/outboxOperations.ts`. */
export interface OutboxOperation<Payload = unknown> {
  /** Stored with each entry, so it never changes. */
  name: string;
  /** For the list of unsent items, such as "Comment: See you there". */
  describeEntry(entry: OutboxEntry<Payload>): string;
  /** Performs the idempotent write and updates the cache. `objectKeys` are the uploaded `entry.files`, in order. */
  sendEntry(account: Account, entry: OutboxEntry<Payload>, objectKeys: string[]): Promise<void>;
  /** Runs after the entry is marked failed: roll back, show a notice, or remove an entry that holds no content. */
  handleFailure?(account: Account, entry: OutboxEntry<Payload>, error: ErrorDetail): void;
}

export interface EnqueueOptions {
  /** Entries with the same key are sent one at a time, in order. By default an entry waits for no other. */
  queueKey?: string;
  /** The outbox takes ownership, and deletes the local copies when the entry is sent or removed. */
  files?: LocalFile[];
  /** Defaults to the active couple. */
  coupleId?: string | null;
}

export interface Outbox {
  /** Stores the write and returns its `clientId`. It is sent once the connection is live. */
  enqueueEntry<Payload>(operation: OutboxOperation<Payload>, payload: Payload, options?: EnqueueOptions): string;
  retryEntry(clientId: string): void;
  /** Cancels any upload and drops the entry. With `keepFiles`, the caller takes ownership of the files. */
  removeEntry(clientId: string, options?: { keepFiles: boolean }): void;
}

export interface UploadOptions {
  signal: AbortSignal;
  /** Persists upload state, such as `objectKey`, in the outbox entry. */
  saveFile(file: LocalFile): void;
}

/** The outbox's access to local files and their upload. */
export interface FileTransfer {
  /** Uploads or resumes `file`, and resolves to its object key once it can be attached. */
  uploadFile(account: Account, file: LocalFile, options: UploadOptions): Promise<string>;
  /** Deletes the local copy. For a "cancelled" file it also frees the server's reservation. */
  releaseFile(account: Account, file: LocalFile, outcome: "sent" | "cancelled"): Promise<void>;
  deleteAllFiles(userId: string): Promise<void>;
}
