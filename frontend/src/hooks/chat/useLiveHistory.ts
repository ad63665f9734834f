import { useLayoutEffect, useState } from "react";

import { useAccount } from "@/hooks/useAccount";
import { getChatReplica } from "@/services/chat/ChatReplica";
import type { ChatState } from "@/services/chat/chatState";
import { MessageHistory } from "@/services/chat/MessageHistory";
import { combineCleanups } from "@/utils/cleanup";

/** A history that starts from the device's recent messages and follows every change. */
export function useLiveHistory(initialState: ChatState): MessageHistory {
  const account = useAccount();
  const [history] = useState(() => new MessageHistory(account.client, initialState.chat.id, initialState.recent));

  useLayoutEffect(() => {
    const replica = getChatReplica(account);
    // Covers the changes between the first render and this subscription.
    history.applyMessages(replica.state.getValue()?.recent.messages ?? []);
    return combineCleanups(
      replica.onMessages((messages) => history.applyMessages(messages)),
      replica.generation.subscribe(() => {
        const state = replica.state.getValue();
        if (state) history.replaceWindow(state.recent);
      }),
    );
  }, [account, history]);

  return history;
}
