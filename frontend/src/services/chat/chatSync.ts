import { MINUTE_MS, type Message } from "@moonthread/core/base";

import { refreshQueries } from "@/api/refreshQueries";
import type { Account } from "@/services/account/Account";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { chatQueryKeys } from "./chatQueryKeys";
import { getChatReplica, type ChatReplica } from "./ChatReplica";
import type { ChatState } from "./chatState";
import { removeQuoteFromDraft } from "./draft";
import { startPresenceSync } from "./presenceSync";
import { startReceiptSync } from "./receiptSync";

const CATCH_UP_INTERVAL_MS = MINUTE_MS;

/** Keeps the chat current. Nothing that it imports needs React Native, so it also runs under Node. */
export function startChatSync(account: Account): Cleanup {
  const { socket } = account;
  const replica = getChatReplica(account);
  const applyMessage = ({ message }: { message: Message }): void => replica.applyMessage(message);
  const catchUp = (): void => void replica.catchUp();
  const catchUpTimer = setInterval(catchUp, CATCH_UP_INTERVAL_MS);

  return combineCleanups(
    persistReplica(account, replica),
    startReceiptSync(account),
    startPresenceSync(account),
    socket.status.subscribe(catchUp),
    // The partner's server process can die between its ack and its broadcast, which leaves no gap to detect. The
    // partner's reconnect reveals that at once, and the timer covers a partner who hides their presence.
    socket.onFrame("presence.changed", catchUp),
    () => clearInterval(catchUpTimer),
    socket.onFrame("couple.started", catchUp),
    socket.onFrame("couple.ended", () => replica.clearState()),
    socket.onFrame("message.ack", applyMessage),
    socket.onFrame("message.new", applyMessage),
    socket.onFrame("message.updated", applyMessage),
    socket.onFrame("message.status", ({ chatId, status, seq }) =>
      replica.applyWatermarks(chatId, status === "read" ? { partnerReadSeq: seq } : { partnerDeliveredSeq: seq }),
    ),
    socket.onFrame("chat.read", ({ chatId, seq }) => replica.applyWatermarks(chatId, { readSeq: seq })),
    replica.onMessages((messages) => updateDependentState(account, messages)),
    () => replica.cancelCatchUp(),
  );
}

/** Restores the replica from the query cache, and writes each change back to it. */
function persistReplica({ queryClient }: Account, replica: ChatReplica): Cleanup {
  const queryKey = chatQueryKeys.state;
  const storedState = queryClient.getQueryData<ChatState | null>(queryKey) ?? null;
  // The restored query was built with the default options.
  queryClient.removeQueries({ queryKey });
  queryClient.setQueryDefaults(queryKey, {
    gcTime: Infinity,
    structuralSharing: false,
    meta: { persistence: "essential" },
  });
  const unsubscribe = replica.state.subscribe(() => queryClient.setQueryData(queryKey, replica.state.getValue()));
  replica.state.setValue(storedState);
  return unsubscribe;
}

function updateDependentState(account: Account, messages: Message[]): void {
  for (const message of messages) {
    // The server can store a message although every attempt timed out.
    const entry = message.senderId === account.userId ? account.store.getState().outbox[message.clientId] : undefined;
    if (entry?.status === "failed") account.outbox.removeEntry(entry.clientId, { keepFiles: true });
    if (message.unsentAt !== null) removeQuoteFromDraft(account, message.id);
  }
  const changesLists = messages.some(({ media, editedAt, unsentAt }) => media ?? editedAt ?? unsentAt);
  if (changesLists) refreshQueries(account.queryClient, chatQueryKeys.messageLists);
}
