import { api, trimText } from "@moonthread/core/base";
import { getValidationMessage, MISSING_ROLE_MESSAGE, questionSchema, roleNameSchema } from "@moonthread/core/contract";
import { useState } from "react";

import { useAccount } from "@/hooks/useAccount";
import { askQuestion } from "@/services/assistant/askQuestion";
import { showErrorToast } from "@/services/toasts";

import type { ConversationView } from "./useConversation";

interface QuestionForm {
  roleError: string | undefined;
  /** Returns false when `text` or the role name is invalid, or the conversation is busy. */
  submitQuestion(text: string): boolean;
  retryLastQuestion(): void;
  stopReply(): void;
}

export function useQuestionForm({ conversation, messages, phase }: ConversationView): QuestionForm {
  const account = useAccount();
  const [submittedConversationId, setSubmittedConversationId] = useState<string>();
  const roleName = trimText(conversation.roleName ?? "");
  const isRoleMissing = conversation.mode === "roleplay" && roleName === "";
  const roleError = isRoleMissing ? MISSING_ROLE_MESSAGE : getValidationMessage(roleNameSchema, roleName);

  return {
    roleError: submittedConversationId === conversation.id ? roleError : undefined,

    submitQuestion(text) {
      setSubmittedConversationId(conversation.id);
      if (phase !== "idle" || roleError || getValidationMessage(questionSchema, text)) return false;
      void askQuestion(account, { conversation, earlierMessages: messages, text: trimText(text) });
      return true;
    },

    retryLastQuestion() {
      const index = messages.findLastIndex((message) => message.role === "user");
      const retriedMessage = messages[index];
      if (!retriedMessage) return;
      const earlierMessages = messages.slice(0, index);
      void askQuestion(account, { conversation, earlierMessages, text: retriedMessage.text, retriedMessage });
    },

    stopReply() {
      account.client.call(api.stopAiReply, { params: { id: conversation.id } }).catch(showErrorToast);
    },
  };
}
