import { useState } from "react";

import { countUnreadMessages, getReadSeq, type ChatState } from "@/services/chat/chatState";

export interface UnreadBoundary {
  /** Where the unread divider goes. It stays there while the user reads on. */
  unreadAfterSeq: number | undefined;
  clearBoundary(): void;
}

export function useUnreadBoundary(state: ChatState, isOnScreen: boolean): UnreadBoundary {
  const unreadCount = countUnreadMessages(state);
  const [unreadAfterSeq, setUnreadAfterSeq] = useState(unreadCount > 0 ? getReadSeq(state) : undefined);
  const [previousCount, setPreviousCount] = useState(unreadCount);
  if (unreadCount !== previousCount) {
    setPreviousCount(unreadCount);
    // One message that arrives in view needs no divider; several at once come from a catch-up.
    if (previousCount === 0 && (!isOnScreen || unreadCount > 1)) setUnreadAfterSeq(getReadSeq(state));
  }
  return { unreadAfterSeq, clearBoundary: () => setUnreadAfterSeq(undefined) };
}
