import { TYPING_TIMEOUT_MS } from "@moonthread/core/contract";
import { useRef } from "react";

import { useAccount } from "@/hooks/useAccount";

/** Returns a function to call on every keystroke. It sends only the frames that the partner's indicator needs. */
export function useTypingReporter(): (isTyping: boolean) => void {
  const { socket } = useAccount();
  const lastReport = useRef({ isTyping: false, timeMs: 0 });
  return (isTyping) => {
    const timeMs = performance.now();
    const needsRepeat = isTyping && timeMs - lastReport.current.timeMs > TYPING_TIMEOUT_MS / 2;
    if (isTyping === lastReport.current.isTyping && !needsRepeat) return;
    lastReport.current = { isTyping, timeMs };
    socket.sendFrame({ type: "chat.typing", isTyping });
  };
}
