import { trimText } from "@moonthread/core/base";
import { getValidationMessage, messageTextSchema } from "@moonthread/core/contract";

import { useAccount } from "@/hooks/useAccount";
import { changeMessage } from "@/services/chat/changeMessage";
import { updateChatDraft, type ChatDraft } from "@/services/chat/draft";
import { sendText } from "@/services/chat/sendMessage";

import { useTypingReporter } from "./useTypingReporter";

export interface ComposerText {
  text: string;
  isBlank: boolean;
  errorMessage: string | undefined;
  changeText(text: string): void;
  /** Sends the message or saves the edit. Does nothing when the text is blank or invalid. */
  submitText(): void;
}

/** The composer's text: the edit in progress if there is one, else the new message. */
export function useComposerText(draft: ChatDraft, onSent: () => void): ComposerText {
  const account = useAccount();
  const reportTyping = useTypingReporter();
  const { edit, replyTo } = draft;
  const text = edit?.text ?? draft.text ?? "";
  const trimmedText = trimText(text);
  const isBlank = trimmedText === "";
  const errorMessage = isBlank ? undefined : getValidationMessage(messageTextSchema, trimmedText);

  function changeText(nextText: string): void {
    updateChatDraft(account, edit ? { edit: { ...edit, text: nextText } } : { text: nextText });
    reportTyping(!edit && nextText !== "");
  }

  function submitText(): void {
    if (isBlank || errorMessage) return;
    if (edit) {
      const { messageId, originalText } = edit;
      if (trimmedText !== originalText) changeMessage(account, { type: "edit", messageId, text: trimmedText });
      return updateChatDraft(account, { edit: undefined });
    }
    sendText(account, trimmedText, replyTo);
    updateChatDraft(account, { text: undefined, replyTo: undefined });
    reportTyping(false);
    onSent();
  }

  return { text, isBlank, errorMessage, changeText, submitText };
}
