import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useAccount } from "@/hooks/useAccount";
import { summarizeMessage } from "@/services/chat/messageSummary";

/** Has the screen reader speak the partner's new messages, which raise no alert while the chat is on screen. */
export function useMessageAnnouncements(partnerName: string, isOnScreen: boolean): void {
  const { socket, userId } = useAccount();
  useEffect(() => {
    if (!isOnScreen) return undefined;
    return socket.onFrame("message.new", ({ message }) => {
      if (message.senderId === userId) return;
      AccessibilityInfo.announceForAccessibility(`${partnerName}: ${summarizeMessage(message)}`);
    });
  }, [isOnScreen, partnerName, socket, userId]);
}
