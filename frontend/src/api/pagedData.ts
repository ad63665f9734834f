import type { Page } from "@moonthread/core/base";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

import { editCachedData } from "./editCachedData";

export type PagedData<Item> = InfiniteData<Page<Item>, string | undefined>;

/** Follows the cursor to the end of a list. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Maps the items of every cached list under `queryKey`; an item mapped to null is removed. */
export function updatePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItem: (item: Item) => Item | null,
): void {
  editCachedData<PagedData<Item>>(queryClient, queryKey, (data) => {
    // A key root can also hold single records, such as a profile.
    if (!data.pages) return data;
    const pages = data.pages.map((page) => ({ ...page, items: page.items.flatMap((item) => updateItem(item) ?? []) }));
    return { ...data, pages };
  });
}
