import { api, hasErrorCode, SECOND_MS, type Chat, type Message } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { scopeToAccount } from "@/services/account/accountScope";
import type { Cleanup } from "@/utils/cleanup";
import { Emitter } from "@/utils/Emitter";
import { ObservableValue } from "@/utils/ObservableValue";

import { createChatState, hasGap, reduceChatState, type ChatEvent, type ChatState } from "./chatState";
import { HISTORY_PAGE_LIMIT } from "./messageWindow";

/** A device that is further behind loads the latest page instead of replaying every change. */
const MAX_REPLAYED_REVISIONS = 1000;
const RETRY_DELAY_MS = 2 * SECOND_MS;

/** A device's copy of the open chat, and the catch-up that keeps it complete. */
export class ChatReplica {
  /** Null before the first load and while the user is unpaired. */
  readonly state = new ObservableValue<ChatState | null>(null);
  /** Increases whenever `state` is replaced without replaying the changes, which invalidates copies of messages. */
  readonly generation = new ObservableValue(0);
  /** The failure of the latest catch-up. */
  readonly error = new ObservableValue<Error | null>(null);
  private readonly changedMessages = new Emitter<Message[]>();
  private catchUpController: AbortController | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly account: Account) {}

  /** Reports every new or changed message, including those that are too old for `state`. */
  onMessages(listener: (messages: Message[]) => void): Cleanup {
    return this.changedMessages.subscribe(listener);
  }

  applyMessage(message: Message): void {
    const state = this.applyEvent(message.chatId, { type: "message", message });
    if (state) this.changedMessages.emit([message]);
    // A catch-up in progress continues until it has closed every gap.
    if ((!state || hasGap(state)) && !this.catchUpController) void this.catchUp();
  }

  applyWatermarks(chatId: string, watermarks: Partial<Chat>): void {
    this.applyEvent(chatId, { type: "watermarks", watermarks });
  }

  markSeen({ chatId, id, seq }: Message): void {
    this.applyEvent(chatId, { type: "seen", id, seq });
  }

  /** Fetches everything that the replica lacks, replacing a catch-up in progress. It retries while connected. */
  async catchUp(): Promise<void> {
    this.cancelCatchUp();
    if (!this.account.socket.isReady) return;
    this.catchUpController = new AbortController();
    const { signal } = this.catchUpController;
    try {
      if (!this.state.getValue()) await this.reloadState(signal);
      do await this.fetchChanges(signal);
      while (this.isIncomplete());
      this.error.setValue(null);
      this.cancelCatchUp();
    } catch (error) {
      if (signal.aborted) return;
      if (hasErrorCode(error, "not_found")) return this.clearState();
      this.error.setValue(error as Error);
      this.retryTimer = setTimeout(() => void this.catchUp(), RETRY_DELAY_MS);
    }
  }

  cancelCatchUp(): void {
    clearTimeout(this.retryTimer);
    this.catchUpController?.abort();
    this.catchUpController = undefined;
  }

  clearState(): void {
    this.cancelCatchUp();
    this.replaceState(null);
  }

  private isIncomplete(): boolean {
    const state = this.state.getValue();
    return state !== null && hasGap(state);
  }

  private async fetchChanges(signal: AbortSignal): Promise<void> {
    const state = this.state.getValue();
    if (!state) return;
    const query = { afterRev: state.syncedRev };
    const changes = await this.account.client.call(api.listChatChanges, { query, signal });
    const isSameHistory = changes.chat.id === state.chat.id && changes.chat.epoch === state.chat.epoch;
    if (!isSameHistory || changes.chat.rev - changes.rev > MAX_REPLAYED_REVISIONS) {
      await this.reloadState(signal);
      // Frames that arrived during the reload went to the replaced state.
      return this.fetchChanges(signal);
    }
    this.applyEvent(changes.chat.id, { type: "changes", changes });
    this.changedMessages.emit(changes.items);
  }

  private async reloadState(signal: AbortSignal): Promise<void> {
    const { client } = this.account;
    const chat = await client.call(api.getChat, { signal });
    const query = { chatId: chat.id, limit: HISTORY_PAGE_LIMIT };
    this.replaceState(createChatState(chat, await client.call(api.listMessages, { query, signal })));
  }

  private replaceState(state: ChatState | null): void {
    this.state.setValue(state);
    this.generation.setValue(this.generation.getValue() + 1);
  }

  /** Returns the new state, or undefined when `chatId` is not the replica's chat. */
  private applyEvent(chatId: string, event: ChatEvent): ChatState | undefined {
    const state = this.state.getValue();
    if (state?.chat.id !== chatId) return undefined;
    const nextState = reduceChatState(state, event);
    this.state.setValue(nextState);
    return nextState;
  }
}

export const getChatReplica = scopeToAccount((account) => new ChatReplica(account));
