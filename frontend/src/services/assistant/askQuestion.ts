import type { HelpNotice } from "@moonthread/core/base";
import { ASSISTANT_CONTEXT_TURNS, ASSISTANT_ERRORS } from "@moonthread/core/contract";
import { AccessibilityInfo } from "react-native";

import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import type { Account } from "@/services/account/Account";
import { readDraft, writeDraft } from "@/services/account/drafts";

import { assistantKeys } from "./assistantKeys";
import {
  markConversationStored,
  saveExchange,
  type DisplayedMessage,
  type Exchange,
  type OpenConversation,
} from "./assistantState";
import { streamReply, type ReplyEvent } from "./replyStream";

export const QUESTION_DRAFT_KEY = "assistant:question";

interface Question {
  conversation: OpenConversation;
  /** The messages before the question, oldest first. */
  earlierMessages: DisplayedMessage[];
  text: string;
  /** For Try again: the stored question. */
  retriedMessage?: DisplayedMessage;
}

interface Progress extends Omit<Exchange, "messages"> {
  /** Set once the server has stored the question. */
  questionId?: string;
  helpNotice?: HelpNotice | null;
  replyText: string;
}

function applyEvent(progress: Progress, event: ReplyEvent): Progress {
  switch (event.type) {
    case "start":
      return { ...progress, questionId: event.questionId, replyId: event.replyId };
    case "notice":
      return { ...progress, helpNotice: event.helpNotice };
    case "delta":
      return { ...progress, replyText: progress.replyText + event.text };
    case "done":
      return { ...progress, endedAt: Date.now() };
    case "error":
      return { ...progress, endedAt: Date.now(), replyText: "", errorMessage: event.error.message };
    case "refusal": {
      const { error, questionId = progress.questionId, helpNotice = progress.helpNotice } = event;
      return applyEvent({ ...progress, questionId, helpNotice }, { type: "error", error });
    }
  }
}

function buildExchange({ earlierMessages, text }: Question, progress: Progress): Exchange {
  const { questionId, helpNotice = null, replyText, ...exchange } = progress;
  const messages = [...earlierMessages];
  if (questionId || !exchange.endedAt) messages.push({ id: questionId ?? "unsent", role: "user", text, helpNotice });
  if (exchange.replyId && replyText)
    messages.push({ id: exchange.replyId, role: "assistant", text: replyText, helpNotice: null });
  return { ...exchange, messages };
}

function restoreDraft(account: Account, text: string): void {
  const typedText = readDraft<string>(account, QUESTION_DRAFT_KEY)?.value;
  writeDraft(account, QUESTION_DRAFT_KEY, typedText ? `${text}\n${typedText}` : text);
}

/** Streams the reply into the assistant's state. A question that the server did not store returns to the composer. */
export async function askQuestion(account: Account, question: Question): Promise<void> {
  const { conversation, earlierMessages, text, retriedMessage } = question;
  let progress: Progress = { questionId: retriedMessage?.id, helpNotice: retriedMessage?.helpNotice, replyText: "" };

  function handleEvent(event: ReplyEvent): void {
    progress = applyEvent(progress, event);
    saveExchange(account, conversation.id, buildExchange(question, progress));
    if ("questionId" in event) {
      markConversationStored(account, conversation.id);
      refreshQueries(account.queryClient, assistantKeys.conversations);
    }
  }

  const turns = [...earlierMessages, { role: "user" as const, text }].slice(-ASSISTANT_CONTEXT_TURNS);
  const request = {
    conversationId: conversation.id,
    mode: conversation.mode,
    roleName: conversation.roleName,
    messages: turns.map((turn) => ({ role: turn.role, text: turn.text })),
    anniversaryId: conversation.isStored ? undefined : (conversation.anniversaryId ?? undefined),
    isRetry: retriedMessage !== undefined,
  };
  saveExchange(account, conversation.id, buildExchange(question, progress));
  await streamReply(account.client, request, handleEvent).catch(() =>
    handleEvent({ type: "error", error: ASSISTANT_ERRORS.unavailable }),
  );

  if (!progress.questionId) restoreDraft(account, text);
  refreshQueries(account.queryClient, queryKeys.assistant);
  AccessibilityInfo.announceForAccessibility(
    progress.helpNotice?.text ?? progress.errorMessage ?? "The assistant has replied",
  );
}
