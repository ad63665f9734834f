import { ApiError, SECOND_MS, type ErrorDetail } from "@moonthread/core/base";

import { getErrorMessage, isRefusal } from "@/api/errors";
import { outboxSlice, type OutboxEntry } from "@/store/outboxSlice";
import { selectOutboxEntries } from "@/store/store";

import type { Account, EnqueueOptions, FileTransfer, Outbox, OutboxOperation } from "./Account";
import { getCachedUser } from "./currentUser";

const MAX_ATTEMPTS = 3;
const DEFAULT_RETRY_DELAY_MS = 2 * SECOND_MS;

const { addEntry, removeEntry, updateEntry, updateEntryFile } = outboxSlice.actions;

export interface OutboxOptions {
  operations: OutboxOperation[];
  fileTransfer: FileTransfer;
  createClientId(): string;
  retryDelayMs?: number;
}

/** Sends stored entries while the socket is ready. Only an attempt on a live connection counts towards failure. */
export class OutboxProcessor implements Outbox {
  /** The attempt in progress for each queue key. */
  private readonly attempts = new Map<string, { clientId: string; controller: AbortController }>();

  constructor(
    private readonly getAccount: () => Account,
    private readonly flushStore: () => Promise<unknown>,
    private readonly options: OutboxOptions,
  ) {}

  enqueueEntry<Payload>(operation: OutboxOperation<Payload>, payload: Payload, options: EnqueueOptions = {}): string {
    const account = this.getAccount();
    const clientId = this.options.createClientId();
    const entry: OutboxEntry = {
      clientId,
      operationName: this.getOperation(operation.name).name,
      queueKey: options.queueKey ?? clientId,
      sequence: (selectOutboxEntries(account.store.getState()).at(-1)?.sequence ?? 0) + 1,
      userId: account.userId,
      coupleId: options.coupleId === undefined ? getCachedUser(account).coupleId : options.coupleId,
      payload,
      files: options.files ?? [],
      status: "sending",
      attemptCount: 0,
      createdAt: new Date().toISOString(),
    };
    account.store.dispatch(addEntry(entry));
    void this.flushStore();
    this.startPendingEntries();
    return clientId;
  }

  retryEntry(clientId: string): void {
    const changes = { status: "sending", attemptCount: 0, error: undefined } as const;
    this.getAccount().store.dispatch(updateEntry({ clientId, changes }));
    this.startPendingEntries();
  }

  removeEntry(clientId: string, { keepFiles } = { keepFiles: false }): void {
    for (const attempt of this.attempts.values()) {
      if (attempt.clientId === clientId) attempt.controller.abort();
    }
    void this.deleteEntry(clientId, keepFiles ? undefined : "cancelled");
  }

  /** Starts entries when the socket becomes ready, and aborts attempts when it closes. */
  handleSocketStatus(): void {
    if (this.getAccount().socket.isReady) return this.startPendingEntries();
    for (const { controller } of this.attempts.values()) controller.abort();
  }

  private startPendingEntries(): void {
    const { socket, store } = this.getAccount();
    if (!socket.isReady) return;
    for (const entry of selectOutboxEntries(store.getState())) {
      if (entry.status === "sending" && !this.attempts.has(entry.queueKey)) void this.attemptEntry(entry);
    }
  }

  private async attemptEntry(entry: OutboxEntry): Promise<void> {
    const { clientId, queueKey } = entry;
    const controller = new AbortController();
    this.attempts.set(queueKey, { clientId, controller });
    try {
      const objectKeys = entry.files.length > 0 ? await this.uploadFiles(entry, controller.signal) : [];
      if (controller.signal.aborted) return;
      await this.getOperation(entry.operationName).sendEntry(this.getAccount(), entry, objectKeys);
      void this.deleteEntry(clientId, "sent");
    } catch (error) {
      await this.handleAttemptError(entry, error, controller.signal);
    } finally {
      // Stops the entry's other uploads when one has failed.
      controller.abort();
      this.attempts.delete(queueKey);
      this.startPendingEntries();
    }
  }

  private uploadFiles({ clientId, files }: OutboxEntry, signal: AbortSignal): Promise<string[]> {
    const account = this.getAccount();
    const uploads = files.map((file) =>
      this.options.fileTransfer.uploadFile(account, file, {
        signal,
        saveFile: (changedFile) => account.store.dispatch(updateEntryFile({ clientId, file: changedFile })),
      }),
    );
    return Promise.all(uploads);
  }

  private async handleAttemptError(entry: OutboxEntry, error: unknown, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    if (isRefusal(error)) return this.failEntry(entry, error);

    // A timeout on a connection that turns out to be dead is time offline, which costs no attempt.
    const { socket, store } = this.getAccount();
    if (!(await socket.checkConnection())) return;
    const attemptCount = entry.attemptCount + 1;
    store.dispatch(updateEntry({ clientId: entry.clientId, changes: { attemptCount } }));
    if (attemptCount >= MAX_ATTEMPTS) return this.failEntry(entry, error);
    const delayMs = attemptCount * (this.options.retryDelayMs ?? DEFAULT_RETRY_DELAY_MS);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }

  private failEntry({ clientId, operationName }: OutboxEntry, cause: unknown): void {
    const account = this.getAccount();
    const code = cause instanceof ApiError ? cause.code : "unavailable";
    const error: ErrorDetail = { code, message: getErrorMessage(cause) };
    account.store.dispatch(updateEntry({ clientId, changes: { status: "failed", error } }));
    const failedEntry = account.store.getState().outbox[clientId];
    if (failedEntry) this.getOperation(operationName).handleFailure?.(account, failedEntry, error);
  }

  private async deleteEntry(clientId: string, fileOutcome: "sent" | "cancelled" | undefined): Promise<void> {
    const account = this.getAccount();
    const files = account.store.getState().outbox[clientId]?.files ?? [];
    account.store.dispatch(removeEntry(clientId));
    // Files go last: after a crash in between, an entry without its files could never be sent.
    await this.flushStore();
    if (!fileOutcome) return;
    await Promise.allSettled(files.map((file) => this.options.fileTransfer.releaseFile(account, file, fileOutcome)));
  }

  private getOperation(name: string): OutboxOperation {
    const operation = this.options.operations.find((candidate) => candidate.name === name);
    if (!operation) throw new Error(`outbox operation ${name} is not registered`);
    return operation;
  }
}
