import { useDraft } from "@/hooks/useDraft";
import { useMe } from "@/hooks/useMe";
import { getChatDraftKey, type ChatDraft } from "@/services/chat/draft";

/** Change it with `updateChatDraft`. */
export function useChatDraft(): ChatDraft {
  const [draft] = useDraft<ChatDraft>(getChatDraftKey(useMe().coupleId));
  return draft?.value ?? {};
}
