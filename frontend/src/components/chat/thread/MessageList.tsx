import type { OnViewableItemsChangedInfo } from "@legendapp/list/react-native";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";

import type { ThreadNavigation } from "@/hooks/chat/useThreadNavigation";
import { useSubmission } from "@/hooks/useSubmission";
import type { ThreadRow } from "@/services/chat/threadRows";

import { DayDivider } from "./DayDivider";
import { HistoryEdge } from "./HistoryEdge";
import { KeyboardList } from "./KeyboardList";
import { MessageRow } from "./MessageRow";
import { TypingIndicator } from "./TypingIndicator";
import { UnreadDivider } from "./UnreadDivider";

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 2 };
/** In viewport heights. */
const PAGE_LOAD_DISTANCE = 1.5;

interface Props {
  rows: ThreadRow[];
  navigation: ThreadNavigation;
  /** Receives the highest `seq` in the viewport. */
  onVisibleSeqChange?(seq: number): void;
}

function getStoredId(row: ThreadRow): string | undefined {
  return row.type === "message" ? row.stored?.id : undefined;
}

/** The list opens at the target of a jump, else at the unread divider, else (undefined) at its end. */
function findInitialPosition(
  rows: ThreadRow[],
  { anchorId, jumpCount }: ThreadNavigation,
): { index: number; viewPosition: number } | undefined {
  const isJump = jumpCount > 0;
  const index = rows.findIndex((row) => (isJump ? getStoredId(row) === anchorId : row.type === "unread"));
  return index < 0 ? undefined : { index, viewPosition: isJump ? 0.5 : 0 };
}

export function MessageList({ rows, navigation, onVisibleSeqChange }: Props): ReactNode {
  const { history, window, listRef, highlightedId, handleScroll } = navigation;
  const [initialPosition] = useState(() => findInitialPosition(rows, navigation));
  const olderPageLoad = useSubmission(() => history.loadPage("older"));
  const newerPageLoad = useSubmission(() => history.loadPage("newer"));
  const endsChat = window.lastSeq === null;
  // Following starts only once the chat's end has been in view; otherwise the last page to load would be skipped.
  const [followsEnd, setFollowsEnd] = useState(endsChat);
  if (followsEnd && !endsChat) setFollowsEnd(false);

  function renderRow({ item: row }: { item: ThreadRow }): ReactNode {
    if (row.type === "day") return <DayDivider date={row.date} />;
    if (row.type === "unread") return <UnreadDivider />;
    return <MessageRow message={row} isHighlighted={getStoredId(row) === highlightedId} />;
  }

  function handleVisibleRows({ viewableItems }: OnViewableItemsChangedInfo<ThreadRow>): void {
    if (endsChat && viewableItems.some(({ key }) => key === rows.at(-1)?.key)) setFollowsEnd(true);
    const seqs = viewableItems.flatMap(({ item: row }) => (row.type === "message" && row.stored ? row.stored.seq : []));
    if (seqs.length === 0) return;
    history.setVisibleSeq(Math.max(...seqs));
    onVisibleSeqChange?.(Math.max(...seqs));
  }

  return (
    <KeyboardList
      ref={listRef}
      role="region"
      aria-label="Messages"
      data={rows}
      extraData={highlightedId}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.type === "message" ? row.kind : row.type)}
      itemsAreEqual={shallowEqual}
      estimatedItemSize={56}
      recycleItems={false}
      alignItemsAtEnd
      initialScrollIndex={initialPosition}
      initialScrollAtEnd={!initialPosition}
      maintainScrollAtEnd={followsEnd}
      maintainVisibleContentPosition
      onScroll={handleScroll}
      onStartReached={() => olderPageLoad.submit()}
      onStartReachedThreshold={PAGE_LOAD_DISTANCE}
      onEndReached={() => newerPageLoad.submit()}
      onEndReachedThreshold={PAGE_LOAD_DISTANCE}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleVisibleRows}
      ListHeaderComponent={<HistoryEdge hasMore={window.firstSeq > 1} pageLoad={olderPageLoad} />}
      ListFooterComponent={endsChat ? <TypingIndicator /> : <HistoryEdge hasMore pageLoad={newerPageLoad} />}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
