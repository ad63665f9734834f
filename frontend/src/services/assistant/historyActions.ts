import { api, type AiConversation } from "@moonthread/core/base";

import { updatePagedItems } from "@/api/pagedData";
import type { Account } from "@/services/account/Account";
import { confirmAction } from "@/services/dialogs";
import { showToastWhilePending } from "@/services/toasts";

import { assistantKeys } from "./assistantKeys";
import { createConversation, getAssistantState, openConversation } from "./assistantState";

function removeLocalCopies(account: Account, isDeleted: (conversationId: unknown) => boolean): void {
  const { queryClient } = account;
  const { conversation } = getAssistantState(account).getValue();
  if (isDeleted(conversation.id)) openConversation(account, createConversation(conversation.mode));
  queryClient.removeQueries({
    queryKey: assistantKeys.messages,
    predicate: ({ queryKey }) => isDeleted(queryKey.at(-1)),
  });
  updatePagedItems<AiConversation>(queryClient, assistantKeys.conversations, (item) =>
    isDeleted(item.id) ? null : item,
  );
}

export async function deleteConversation(account: Account, { id, title }: AiConversation): Promise<void> {
  const isConfirmed = await confirmAction({
    title: "Delete this conversation?",
    message: `“${title}” will be gone for good.`,
    confirmLabel: "Delete",
  });
  if (!isConfirmed) return;
  await showToastWhilePending("Deleting…", account.client.call(api.deleteAiConversation, { params: { id } }));
  removeLocalCopies(account, (conversationId) => conversationId === id);
}

export async function clearHistory(account: Account): Promise<void> {
  const isConfirmed = await confirmAction({
    title: "Clear your history?",
    consequences: [
      "Every conversation with the assistant will be gone for good.",
      "The number of messages left today stays the same.",
    ],
    confirmLabel: "Clear history",
  });
  if (!isConfirmed) return;
  await showToastWhilePending("Clearing your history…", account.client.call(api.clearAiHistory));
  removeLocalCopies(account, () => true);
}
