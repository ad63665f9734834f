import type { LegendListRef } from "@legendapp/list/react-native";
import { api, type Feed, type Instant } from "@moonthread/core/base";
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";

import { MemoryCard } from "@/components/memories/MemoryCard";
import { MemorySkeleton } from "@/components/memories/MemorySkeleton";
import { PagedList } from "@/components/ui/PagedList";
import { useFeedUpdates } from "@/hooks/square/useFeedUpdates";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { discardLaterPages } from "@/services/square/squareCache";
import { squareKeys } from "@/services/square/squareKeys";
import { showErrorToast } from "@/services/toasts";

import { EmptyFeed } from "./EmptyFeed";
import { FollowAuthorButton } from "./FollowAuthorButton";
import { NewMemoriesPill } from "./NewMemoriesPill";

/** Within this scroll offset the reader is at the top, and a refetch may move the content. */
const TOP_OFFSET_THRESHOLD = 80;
const SCROLL_ANCHORING = { data: true, size: true, autoscrollToTopThreshold: TOP_OFFSET_THRESHOLD };

export interface FeedListHandle {
  showNewest(): Promise<void>;
}

interface Props {
  feed: Feed;
  isActive: boolean;
  ref?: Ref<FeedListHandle>;
}

export function FeedList({ feed, isActive, ref }: Props): ReactNode {
  const { client, queryClient } = useAccount();
  const listRef = useRef<LegendListRef>(null);
  const { items, query } = usePagedQuery({
    queryKey: squareKeys.feed(feed),
    fetchPage: (cursor, signal) => client.call(api.listSquare, { query: { feed, cursor }, signal }),
  });

  // Set while scrolled down, so that the pill also counts memories that a refetch inserted above the viewport.
  const [newestSeenAt, setNewestSeenAt] = useState<Instant>();
  const newestLoadedAt = items[0]?.publishedAt ?? undefined;
  const updates = useFeedUpdates(feed, newestSeenAt ?? newestLoadedAt, isActive && query.data !== undefined);

  function handleScroll(offset: number): void {
    setNewestSeenAt(offset > TOP_OFFSET_THRESHOLD ? (newestSeenAt ?? newestLoadedAt) : undefined);
  }

  async function showNewest(): Promise<void> {
    await listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setNewestSeenAt(undefined);
    discardLaterPages(queryClient, squareKeys.feed(feed));
    await query.refetch({ throwOnError: true }).catch(showErrorToast);
  }
  useImperativeHandle(ref, () => ({ showNewest }));

  return (
    <View style={isActive ? styles.container : styles.hidden}>
      <PagedList
        ref={listRef}
        query={query}
        rows={items}
        getRowKey={(memory) => memory.id}
        renderRow={(memory) => (
          <MemoryCard memory={memory} showsPublishedTime headerAction={<FollowAuthorButton memory={memory} />} />
        )}
        estimatedItemSize={360}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
        empty={<EmptyFeed feed={feed} />}
        skeleton={<MemorySkeleton />}
      />
      {updates && updates.memoryCount > 0 && <NewMemoriesPill updates={updates} onPress={() => void showNewest()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { display: "none" },
});
