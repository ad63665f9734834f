import { api, hasErrorCode } from "@moonthread/core/base";
import type { Comment, Engagement, Notification, Person, Profile } from "@moonthread/core/base";
import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { updatePagedItems, type PagedData } from "@/api/pagedData";
import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import type { Account } from "@/services/account/Account";
import { removeCachedMemories, updateCachedMemories, updateCachedMemory } from "@/services/memories/memoryCache";

import { squareKeys } from "./squareKeys";

/** A fetch that began before a write would overwrite the write's cache update with older data. */
function restartFetches(queryClient: QueryClient, queryKey: QueryKey): void {
  void queryClient.refetchQueries({ queryKey, fetchStatus: "fetching" });
}

export function cacheEngagement(queryClient: QueryClient, memoryId: string, engagement: Engagement): void {
  updateCachedMemory(queryClient, memoryId, (memory) => ({ ...memory, ...engagement }));
  restartFetches(queryClient, queryKeys.memories);
}

export function cacheFollow(queryClient: QueryClient, userId: string, isFollowed: boolean): void {
  function applyFollow<Item extends Person>(person: Item): Item {
    if (person.id !== userId || person.isFollowed === isFollowed) return person;
    return { ...person, isFollowed, followerCount: person.followerCount + (isFollowed ? 1 : -1) };
  }

  queryClient.setQueryData<Profile>(squareKeys.profile(userId), (profile) => profile && applyFollow(profile));
  updatePagedItems<Person>(queryClient, queryKeys.people, applyFollow);
  updatePagedItems<Person>(queryClient, queryKeys.likes, applyFollow);
  updateCachedMemories(
    queryClient,
    (memory) => memory.authorId === userId,
    (memory) => ({ ...memory, followsAuthor: isFollowed }),
  );
  restartFetches(queryClient, queryKeys.memories);
  // The members of these lists have changed too.
  refreshQueries(queryClient, queryKeys.people);
}

/** The position within the cached pages is irrelevant: `buildCommentRows` groups comments into threads. */
export function cacheComment(queryClient: QueryClient, comment: Comment): void {
  // A retry was answered with a comment that has been deleted since.
  if (comment.text === "") return;
  queryClient.setQueryData<PagedData<Comment>>(squareKeys.comments(comment.memoryId), (data) => {
    if (!data || data.pages.some((page) => page.items.some((item) => item.id === comment.id))) return undefined;
    const pages = data.pages.map((page, index) => (index === 0 ? { ...page, items: [comment, ...page.items] } : page));
    return { ...data, pages };
  });
}

/** Removes a user's content from every cached list at once, including lists that are not on screen. */
export function removeCachedUser(queryClient: QueryClient, userId: string): void {
  const omitUser = (person: Person): Person | null => (person.id === userId ? null : person);
  removeCachedMemories(queryClient, (memory) => memory.authorId === userId);
  updatePagedItems(queryClient, queryKeys.people, omitUser);
  updatePagedItems(queryClient, queryKeys.likes, omitUser);
  updatePagedItems<Comment>(queryClient, queryKeys.comments, (item) => (item.authorId === userId ? null : item));
  updatePagedItems<Notification>(queryClient, queryKeys.notifications, (item) =>
    item.actor?.id === userId ? null : item,
  );
  void queryClient.resetQueries({ queryKey: squareKeys.profile(userId) });
  // Counts, albums and the couple can change too.
  refreshQueries(queryClient);
}

/** A block is not announced, so a refused write is the first sign of one. */
export async function removeUserIfHidden({ client, queryClient }: Account, userId: string): Promise<void> {
  try {
    await client.call(api.getProfile, { params: { id: userId } });
  } catch (error) {
    if (hasErrorCode(error, "not_found")) removeCachedUser(queryClient, userId);
  }
}

/** A refetch loads every cached page in turn, so one that starts from the top keeps only the first. */
export function discardLaterPages(queryClient: QueryClient, queryKey: QueryKey): void {
  queryClient.setQueryData<PagedData<unknown>>(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
