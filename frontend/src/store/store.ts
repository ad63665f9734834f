import { configureStore, createSelector, type Reducer, type Store } from "@reduxjs/toolkit";
import { persistReducer, persistStore, type Persistor } from "redux-persist";

import { draftsSlice, type Draft } from "./draftsSlice";
import { createDurableStorage, parseFields } from "./durableStorage";
import type { KeyValueStorage } from "./KeyValueStorage";
import { outboxSlice, type OutboxEntry, type OutboxState } from "./outboxSlice";

const FORMAT_VERSION = 1;

export interface RootState {
  outbox: OutboxState;
  drafts: Record<string, Draft>;
}

export type AppStore = Store<RootState>;

/** Every entry, oldest first. */
export const selectOutboxEntries: (state: RootState) => OutboxEntry[] = createSelector(
  (state: RootState) => state.outbox,
  // redux-persist keeps its metadata beside the entries.
  ({ _persist, ...entries }) => Object.values(entries).sort((left, right) => left.sequence - right.sequence),
);

function getKeyPrefix(userId: string): string {
  return `moonthread:${userId}:`;
}

/**
 * The store's state, plus what only `storage` holds: the writes of other browser tabs, and anything that a failed read
 * did not load. Use it before deleting data. Rejects when `storage` is unreadable.
 */
export async function readCompleteState(storage: KeyValueStorage, userId: string, store: AppStore): Promise<RootState> {
  async function readSlice(key: keyof RootState): Promise<object> {
    const fields = parseFields(await storage.getItem(getKeyPrefix(userId) + key));
    return Object.fromEntries(Object.entries(fields).map(([name, json]) => [name, JSON.parse(json) as unknown]));
  }
  const [storedOutbox, storedDrafts] = await Promise.all([readSlice("outbox"), readSlice("drafts")]);
  const { outbox, drafts } = store.getState();
  return { outbox: { ...storedOutbox, ...outbox }, drafts: { ...storedDrafts, ...drafts } };
}

/** Opens one user's outbox and drafts, each under its own storage key, and resolves once both are loaded. */
export function openStore(
  storage: KeyValueStorage,
  userId: string,
  onWriteFailure: () => void,
): Promise<{ store: AppStore; persistor: Persistor }> {
  const durableStorage = createDurableStorage(storage);
  function addPersistence<State>(key: string, reducer: Reducer<State>): Reducer<State> {
    const config = {
      key,
      keyPrefix: getKeyPrefix(userId),
      version: FORMAT_VERSION,
      storage: durableStorage,
      // With a timeout, a slow read would start the app with an empty outbox.
      timeout: 0,
      writeFailHandler: onWriteFailure,
    };
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }
  const store = configureStore({
    reducer: {
      outbox: addPersistence("outbox", outboxSlice.reducer),
      drafts: addPersistence("drafts", draftsSlice.reducer),
    },
    // redux-persist's own actions carry functions.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
  return new Promise((resolve) => {
    const persistor: Persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
