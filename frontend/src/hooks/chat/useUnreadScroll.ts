import type { LegendListRef } from "@legendapp/list/react-native";
import { useEffect, useRef, type RefObject } from "react";

import { UNREAD_ROW_KEY } from "@/services/chat/threadRows";

/** Scrolls once to each new unread divider, unless the user is reading older messages. */
export function useUnreadScroll(
  listRef: RefObject<LegendListRef | null>,
  unreadAfterSeq: number | undefined,
  isOnScreen: boolean,
): void {
  // The list itself opens at a divider that exists from the start.
  const handledSeq = useRef(unreadAfterSeq);
  useEffect(() => {
    if (!isOnScreen || unreadAfterSeq === undefined || unreadAfterSeq === handledSeq.current) return;
    handledSeq.current = unreadAfterSeq;
    const list = listRef.current;
    if (list?.getState().isFollowingEnd)
      void list.scrollToKey({ key: UNREAD_ROW_KEY, viewPosition: 0, animated: false });
  }, [isOnScreen, listRef, unreadAfterSeq]);
}
