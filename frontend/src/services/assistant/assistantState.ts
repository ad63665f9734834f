import type { AiConversation, AiMessage, AssistantMode } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { scopeToAccount } from "@/services/account/accountScope";
import { createClientId } from "@/utils/clientId";
import { ObservableValue } from "@/utils/ObservableValue";

export interface OpenConversation extends Pick<AiConversation, "id" | "mode" | "roleName" | "anniversaryId"> {
  /** False until the server has stored its first question. */
  isStored: boolean;
}

export type DisplayedMessage = Pick<AiMessage, "id" | "role" | "text" | "helpNotice">;

/** This device's latest question in a conversation, and its reply. */
export interface Exchange {
  /** The whole conversation, oldest first. It is displayed until the server's copy is fetched after `endedAt`. */
  messages: DisplayedMessage[];
  /** Set once the server has accepted the question. */
  replyId?: string;
  endedAt?: number;
  errorMessage?: string;
}

export interface AssistantState {
  conversation: OpenConversation;
  /** By conversation id. */
  exchanges: Partial<Record<string, Exchange>>;
}

export function createConversation(mode: AssistantMode, anniversaryId: string | null = null): OpenConversation {
  return { id: createClientId(), mode, roleName: null, anniversaryId, isStored: false };
}

/** The state is outside React, so that a reply continues while its screen is closed. */
export const getAssistantState = scopeToAccount(
  () => new ObservableValue<AssistantState>({ conversation: createConversation("advice"), exchanges: {} }),
);

export function openConversation(account: Account, conversation: OpenConversation): void {
  const state = getAssistantState(account);
  state.setValue({ ...state.getValue(), conversation });
}

export function markConversationStored(account: Account, conversationId: string): void {
  const { conversation } = getAssistantState(account).getValue();
  if (conversation.id === conversationId) openConversation(account, { ...conversation, isStored: true });
}

export function saveExchange(account: Account, conversationId: string, exchange: Exchange): void {
  const state = getAssistantState(account);
  const { conversation, exchanges } = state.getValue();
  state.setValue({ conversation, exchanges: { ...exchanges, [conversationId]: exchange } });
}
