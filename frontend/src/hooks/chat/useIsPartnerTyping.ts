import { TYPING_TIMEOUT_MS } from "@moonthread/core/contract";
import { useEffect, useState } from "react";

import { useAccount } from "@/hooks/useAccount";
import { combineCleanups } from "@/utils/cleanup";

export function useIsPartnerTyping(): boolean {
  const { socket, userId } = useAccount();
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;
    return combineCleanups(
      socket.onFrame("chat.typing", (frame) => {
        setIsTyping(frame.isTyping);
        clearTimeout(expiryTimer);
        expiryTimer = setTimeout(() => setIsTyping(false), TYPING_TIMEOUT_MS);
      }),
      socket.onFrame("message.new", ({ message }) => {
        if (message.senderId !== userId) setIsTyping(false);
      }),
      () => clearTimeout(expiryTimer),
    );
  }, [socket, userId]);

  return isTyping;
}
