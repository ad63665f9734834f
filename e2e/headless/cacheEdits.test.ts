import type { Comment, Page } from "@moonthread/core";
import { InfiniteQueryObserver } from "@tanstack/react-query";
import { expect, onTestFinished, test, vi } from "vitest";

import { updatePagedItems, type PagedData } from "@/api/pagedData";
import { createQueryClient } from "@/api/queryClient";
import { cacheComment } from "@/services/square/squareCache";
import { squareKeys } from "@/services/square/squareKeys";

const QUERY_KEY = ["list"];

/** Observes a cached list that holds "hidden". Each request stays pending until the test answers it. */
function observeList() {
  const queryClient = createQueryClient(() => "ready");
  onTestFinished(() => queryClient.clear());
  queryClient.setQueryData(QUERY_KEY, {
    pages: [{ items: ["visible", "hidden"], nextCursor: "next" }],
    pageParams: [undefined],
  });
  const pendingResponses: ((page: Page<string>) => void)[] = [];
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn: () => new Promise<Page<string>>((resolve) => pendingResponses.push(resolve)),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  onTestFinished(observer.subscribe(() => undefined));
  return {
    queryClient,
    observer,
    pendingResponses,
    removeHiddenItem: () => updatePagedItems(queryClient, QUERY_KEY, (item) => (item === "hidden" ? null : item)),
    listItems: () => queryClient.getQueryData<PagedData<string>>(QUERY_KEY)?.pages.flatMap((page) => page.items),
  };
}

test("a removed item does not return when a refetch is cancelled", async () => {
  const { queryClient, observer, removeHiddenItem, listItems } = observeList();
  void observer.refetch();
  removeHiddenItem();
  await queryClient.cancelQueries();
  expect(listItems()).toEqual(["visible"]);
});

test("a removed item does not return with a page that was already loading", async () => {
  const { observer, pendingResponses, removeHiddenItem, listItems } = observeList();
  const pageLoad = observer.fetchNextPage();
  removeHiddenItem();
  pendingResponses[0]?.({ items: ["older"], nextCursor: null });
  await pageLoad;
  expect(listItems()).not.toContain("hidden");
});

test("a fetch that an edit interrupts starts again", async () => {
  const { observer, pendingResponses, removeHiddenItem } = observeList();
  void observer.refetch();
  removeHiddenItem();
  await vi.waitFor(() => expect(pendingResponses).toHaveLength(2));
});

test("a deleted comment that a retry returns is not added to the cached list", () => {
  const queryClient = createQueryClient(() => "ready");
  onTestFinished(() => queryClient.clear());
  const queryKey = squareKeys.comments("memory");
  queryClient.setQueryData(queryKey, { pages: [{ items: [], nextCursor: null }], pageParams: [undefined] });
  cacheComment(queryClient, { id: "posted", memoryId: "memory", text: "hey" } as Comment);
  cacheComment(queryClient, { id: "deleted", memoryId: "memory", text: "" } as Comment);
  expect(queryClient.getQueryData(queryKey)).toMatchObject({ pages: [{ items: [{ id: "posted" }] }] });
});
