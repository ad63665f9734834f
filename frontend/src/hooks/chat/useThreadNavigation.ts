import type { LegendListRef } from "@legendapp/list/react-native";
import { SECOND_MS } from "@moonthread/core/base";
import { useCallback, useEffect, useRef, useState, useSyncExternalStore, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import type { HistorySnapshot, HistoryTarget, MessageHistory } from "@/services/chat/MessageHistory";
import type { MessageWindow } from "@/services/chat/messageWindow";
import { getMessageKey } from "@/services/chat/threadMessages";
import { showErrorToast } from "@/services/toasts";

const HIGHLIGHT_MS = 2 * SECOND_MS;
const MAX_DISTANCE_AT_END = 160;

export interface ThreadNavigation extends HistorySnapshot {
  history: MessageHistory;
  listRef: RefObject<LegendListRef | null>;
  highlightedId: string | null;
  isAtLatest: boolean;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** Opens the list afresh at `target`, and highlights it. */
  loadTarget(target: HistoryTarget): void;
  /** Scrolls to a message, loading it if necessary, and highlights it. */
  showMessage(messageId: string): void;
  /** `recentWindow`, when the device has one, saves a request. */
  showLatest(recentWindow?: MessageWindow): void;
}

export function useThreadNavigation(history: MessageHistory): ThreadNavigation {
  const snapshot = useSyncExternalStore(history.snapshot.subscribe, history.snapshot.getValue);
  const listRef = useRef<LegendListRef>(null);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const [isAtListEnd, setIsAtListEnd] = useState(true);
  const endsChat = snapshot.window.lastSeq === null;

  useEffect(() => {
    if (highlightedId === null) return undefined;
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  const loadTarget = useCallback(
    (target: HistoryTarget) => {
      history.jumpTo(target).then(() => setHighlightedId(history.snapshot.getValue().anchorId), showErrorToast);
    },
    [history],
  );

  const showMessage = useCallback(
    (messageId: string) => {
      const message = history.snapshot.getValue().window.messages.find(({ id }) => id === messageId);
      if (!message) return loadTarget({ aroundId: messageId });
      void listRef.current?.scrollToKey({ key: getMessageKey(message), viewPosition: 0.5, animated: false });
      setHighlightedId(messageId);
    },
    [history, loadTarget],
  );

  function showLatest(recentWindow?: MessageWindow): void {
    setIsAtListEnd(true);
    if (endsChat) void listRef.current?.scrollToEnd({ animated: false });
    else if (recentWindow) history.replaceWindow(recentWindow);
    else history.jumpTo().catch(showErrorToast);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    setIsAtListEnd(contentSize.height - contentOffset.y - layoutMeasurement.height <= MAX_DISTANCE_AT_END);
  }

  const isAtLatest = endsChat && isAtListEnd;
  return {
    ...snapshot,
    history,
    listRef,
    highlightedId,
    isAtLatest,
    handleScroll,
    loadTarget,
    showMessage,
    showLatest,
  };
}
