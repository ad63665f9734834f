import { DAY_MS } from "@moonthread/core/base";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { persistQueryClientRestore, persistQueryClientSubscribe } from "@tanstack/react-query-persist-client";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import type { KeyValueStorage } from "@/store/KeyValueStorage";
import type { Cleanup } from "@/utils/cleanup";

/** Increment when a cached response changes shape: the old cache is then discarded. */
const CACHE_VERSION = "1";
const MAX_AGE_MS = 180 * DAY_MS;
const WRITE_INTERVAL_MS = 500;
const MAX_PAGES_PER_LIST = 3;
/** Android cannot read an AsyncStorage row above about 2 MB, and one UTF-16 code unit takes up to 3 bytes. */
const MAX_SERIALIZED_LENGTH = 650_000;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** "never" suits searches; "essential" queries are stored before any other. */
      persistence?: "never" | "essential";
    };
  }
}

function trimPages(data: unknown): unknown {
  if (typeof data !== "object" || data === null || !("pageParams" in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MAX_PAGES_PER_LIST), pageParams: pageParams.slice(0, MAX_PAGES_PER_LIST) };
}

/** Keeps essential queries, then the most recently updated, while they fit. */
function serializeWithinLimit(client: PersistedClient): string {
  type StoredQuery = PersistedClient["clientState"]["queries"][number];
  const getPriority = (query: StoredQuery): number => (query.meta?.persistence === "essential" ? 1 : 0);
  const candidates = [...client.clientState.queries].sort(
    (left, right) => getPriority(right) - getPriority(left) || right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_SERIALIZED_LENGTH;
  for (const candidate of candidates) {
    const data = trimPages(candidate.state.data);
    const query: StoredQuery = { ...candidate, state: { ...candidate.state, data, status: "success", error: null } };
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the cache from `storage`, and saves every later change until the returned cleanup runs. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  key: string,
): Promise<Cleanup> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key,
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeWithinLimit,
    storage: {
      getItem: (itemKey) => storage.getItem(itemKey),
      removeItem: (itemKey) => storage.removeItem(itemKey),
      // A throttled write must not recreate the cache after sign-out has removed it.
      setItem: (itemKey, value) => (isStopped ? undefined : storage.setItem(itemKey, value)),
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  // An unreadable cache has been removed when this rejects, and the server has everything that it held.
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      // The default drops a query whose refetch failed, which is when the offline copy is needed.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persistence !== "never",
    },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
