import type { User } from "@moonthread/core/base";

import { ApiClient, type Credentials } from "@/api/ApiClient";
import type { Network } from "@/api/Network";
import { createQueryClient } from "@/api/queryClient";
import { persistQueries } from "@/api/queryPersistence";
import { SocketClient, type SocketTimeouts } from "@/api/SocketClient";
import type { KeyValueStorage } from "@/store/KeyValueStorage";
import { openStore } from "@/store/store";

import type { Account } from "./Account";
import { OutboxProcessor, type OutboxOptions } from "./OutboxProcessor";

export interface AccountOptions {
  user: User;
  credentials: Credentials;
  network: Network;
  storage: KeyValueStorage;
  outbox: OutboxOptions;
  showNotice(message: string): void;
  socketTimeouts?: SocketTimeouts;
}

export interface AccountHandle {
  account: Account;
  /** Writes pending outbox and draft changes to storage. */
  flushStore(): Promise<unknown>;
  /** Disconnects and stops writing to storage; what is stored stays. */
  close(): Promise<void>;
  /** Call after `close`. */
  deleteCache(): Promise<void>;
  /** Deletes the outbox, the drafts and their files. Call after `close`. */
  deleteUnsentData(): Promise<void>;
}

/** Loads one user's stored state. The socket stays closed until `account.socket.connect()`. */
export async function openAccount(options: AccountOptions): Promise<AccountHandle> {
  const { user, credentials, network, storage, showNotice } = options;
  const cacheKey = `moonthread:${user.id}:cache`;
  const socket = new SocketClient(network, credentials, options.socketTimeouts);
  const queryClient = createQueryClient(socket.status.getValue);
  const [{ store, persistor }, stopPersistingQueries] = await Promise.all([
    openStore(storage, user.id, () => showNotice("This device couldn't save your unsent items. Keep the app open.")),
    persistQueries(queryClient, storage, cacheKey),
  ]);

  const flushStore = (): Promise<unknown> => persistor.flush();
  const outbox: OutboxProcessor = new OutboxProcessor(() => account, flushStore, options.outbox);
  const client = new ApiClient(network, credentials);
  const account: Account = {
    userId: user.id,
    storedUser: user,
    client,
    socket,
    queryClient,
    store,
    outbox,
    showNotice,
  };
  socket.status.subscribe(() => outbox.handleSocketStatus());

  return {
    account,
    flushStore,
    async close() {
      socket.disconnect();
      stopPersistingQueries();
      queryClient.clear();
      await flushStore();
      persistor.pause();
    },
    deleteCache: () => storage.removeItem(cacheKey),
    async deleteUnsentData() {
      await persistor.purge();
      await options.outbox.fileTransfer.deleteAllFiles(user.id);
    },
  };
}
