import type { Message } from "@moonthread/core/base";
import { useEffect, useState } from "react";

import { useAccount } from "@/hooks/useAccount";
import { getChatReplica } from "@/services/chat/ChatReplica";
import type { MessageHistory } from "@/services/chat/MessageHistory";

/** A message that only passes through the viewport, as the list finds its position, is not read. */
const MIN_VISIBLE_MS = 200;

/** Returns a function that takes the highest visible `seq`, and marks the partner's messages up to it as read. */
export function useReadTracking(history: MessageHistory, isOnScreen: boolean): (visibleSeq: number) => void {
  const account = useAccount();
  const [newestReceived, setNewestReceived] = useState<Message>();

  useEffect(() => {
    if (!isOnScreen || !newestReceived) return undefined;
    const timer = setTimeout(() => getChatReplica(account).markSeen(newestReceived), MIN_VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [account, isOnScreen, newestReceived]);

  return (visibleSeq) => {
    const { messages } = history.snapshot.getValue().window;
    setNewestReceived(messages.findLast(({ senderId, seq }) => senderId !== account.userId && seq <= visibleSeq));
  };
}
