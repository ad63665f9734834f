import { api, hasErrorCode, SECOND_MS, type AiMessage } from "@moonthread/core/base";
import { useEffect, useSyncExternalStore } from "react";

import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { assistantKeys } from "@/services/assistant/assistantKeys";
import { createConversation, getAssistantState, openConversation } from "@/services/assistant/assistantState";
import type { DisplayedMessage, OpenConversation } from "@/services/assistant/assistantState";

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export interface ConversationView {
  conversation: OpenConversation;
  /** Oldest first. */
  messages: DisplayedMessage[];
  /** "loading" until a stored conversation's messages arrive; "sending" until the server accepts a question. */
  phase: "loading" | "idle" | "sending" | "replying";
  errorMessage: string | undefined;
  query: PagedQuery<AiMessage>["query"];
}

/** The open conversation: this device's stream while it is newer than the server's copy, and that copy otherwise. */
export function useConversation(): ConversationView {
  const account = useAccount();
  const { client, socket, queryClient } = account;
  const state = getAssistantState(account);
  const { conversation, exchanges } = useSyncExternalStore(state.subscribe, state.getValue);
  const { items, query } = usePagedQuery({
    queryKey: [...assistantKeys.messages, conversation.id],
    fetchPage: (cursor, signal) =>
      client.call(api.listAiMessages, { params: { id: conversation.id }, query: { cursor }, signal }),
    enabled: conversation.isStored,
    staleTime: 0,
  });
  const exchange = exchanges[conversation.id];
  const isExchangeNewer = exchange !== undefined && query.dataUpdatedAt <= (exchange.endedAt ?? Infinity);
  const [newestItem] = items;
  const isAwaitingReply = !isExchangeNewer && newestItem?.isAwaitingReply === true;
  const isDeleted = hasErrorCode(query.error, "not_found");

  useEffect(
    () => socket.onFrame("assistant.changed", () => refreshQueries(queryClient, queryKeys.assistant)),
    [socket, queryClient],
  );

  // A server process that crashes sends no frame.
  useEffect(() => {
    if (!isAwaitingReply) return undefined;
    const timer = setInterval(() => refreshQueries(queryClient, queryKeys.assistant), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAwaitingReply, queryClient]);

  useEffect(() => {
    if (isDeleted) openConversation(account, createConversation(conversation.mode));
  }, [isDeleted, account, conversation.mode]);

  function getPhase(): ConversationView["phase"] {
    if (exchange && !exchange.endedAt) return exchange.replyId ? "replying" : "sending";
    if (isAwaitingReply) return "replying";
    return conversation.isStored && !isExchangeNewer && !query.data ? "loading" : "idle";
  }

  // The server completes a reply even if this device's stream was cut.
  const hasStoredReply = newestItem !== undefined && newestItem.id === exchange?.replyId;
  return {
    conversation,
    messages: isExchangeNewer ? exchange.messages : [...items].reverse(),
    phase: getPhase(),
    errorMessage: hasStoredReply ? undefined : exchange?.errorMessage,
    query,
  };
}
