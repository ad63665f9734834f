import type { Memory } from "@moonthread/core/base";
import type { QueryClient } from "@tanstack/react-query";

import { editCachedData } from "@/api/editCachedData";
import type { PagedData } from "@/api/pagedData";
import { queryKeys } from "@/api/queryKeys";

/** Every query under `queryKeys.memories` holds one of these. */
type CachedMemories = PagedData<Memory> | Memory;

function listMemories(data: CachedMemories | undefined): Memory[] {
  if (!data) return [];
  return "pages" in data ? data.pages.flatMap((page) => page.items) : [data];
}

function mapMemories(
  data: CachedMemories,
  mapMemory: (memory: Memory) => Memory | undefined,
): CachedMemories | undefined {
  if (!("pages" in data)) return mapMemory(data);
  const pages = data.pages.map((page) => ({ ...page, items: page.items.flatMap((memory) => mapMemory(memory) ?? []) }));
  return { ...data, pages };
}

/** Applies `update` to every cached copy that matches `predicate`; returning undefined removes the copy. */
export function updateCachedMemories(
  queryClient: QueryClient,
  predicate: (memory: Memory) => boolean,
  update: (memory: Memory) => Memory | undefined,
): void {
  editCachedData<CachedMemories>(queryClient, queryKeys.memories, (data) =>
    mapMemories(data, (memory) => (predicate(memory) ? update(memory) : memory)),
  );
}

export function updateCachedMemory(
  queryClient: QueryClient,
  memoryId: string,
  update: (memory: Memory) => Memory,
): void {
  updateCachedMemories(queryClient, (memory) => memory.id === memoryId, update);
}

export function removeCachedMemories(queryClient: QueryClient, predicate: (memory: Memory) => boolean): void {
  updateCachedMemories(queryClient, predicate, () => undefined);
}

/** Every cached copy; one memory can appear several times. */
export function listCachedMemories(queryClient: QueryClient): Memory[] {
  return queryClient
    .getQueriesData<CachedMemories>({ queryKey: queryKeys.memories })
    .flatMap(([, data]) => listMemories(data));
}
