import { useSyncExternalStore } from "react";

import { useAccount } from "@/hooks/useAccount";
import { getChatReplica } from "@/services/chat/ChatReplica";
import { countUnreadMessages } from "@/services/chat/chatState";

export function useUnreadMessageCount(): number {
  const { state } = getChatReplica(useAccount());
  return useSyncExternalStore(state.subscribe, () => {
    const chatState = state.getValue();
    return chatState ? countUnreadMessages(chatState) : 0;
  });
}
