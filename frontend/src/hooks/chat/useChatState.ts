import { useSyncExternalStore } from "react";

import { useAccount } from "@/hooks/useAccount";
import { useMe } from "@/hooks/useMe";
import { getChatReplica } from "@/services/chat/ChatReplica";
import type { ChatState } from "@/services/chat/chatState";

/** The active couple's chat; undefined while it is loading or the user is unpaired. */
export function useChatState(): ChatState | undefined {
  const { state } = getChatReplica(useAccount());
  const { coupleId } = useMe();
  const chatState = useSyncExternalStore(state.subscribe, state.getValue);
  return chatState?.chat.coupleId === coupleId ? chatState : undefined;
}
