import type { MessageKind, MessageQuote } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { getCachedUser } from "@/services/account/currentUser";
import { readDraft, writeDraft } from "@/services/account/drafts";
import type { LocalFile } from "@/services/media/LocalFile";
import type { Draft } from "@/store/draftsSlice";

import { getMessageKind } from "./messageSummary";

const KEY_PREFIX = "chat:";

/** Everything in the composer. This is a stored format. */
export interface ChatDraft {
  text?: string;
  replyTo?: MessageQuote;
  /** While this is set, the composer shows it in place of `text`. */
  edit?: { messageId: string; originalText: string; text: string };
  /** Picked files that await confirmation in the preview. */
  files?: LocalFile[];
  caption?: string;
}

/** One draft for each couple, so that text written to one partner is never offered to another. */
export function getChatDraftKey(coupleId: string | null): string {
  return `${KEY_PREFIX}${coupleId}`;
}

/** Describes the chat drafts of every couple in `drafts` as messages, leaving out those with no text and no file. */
export function listChatDrafts(
  drafts: Record<string, Draft>,
): { key: string; kind: MessageKind; text: string | null }[] {
  return Object.entries(drafts).flatMap(([key, draft]) => {
    if (!key.startsWith(KEY_PREFIX)) return [];
    const { text, caption, edit, files } = draft.value as ChatDraft;
    const typedText = [text, caption, edit?.text].filter(Boolean).join("\n").trim();
    const firstFile = files?.[0];
    return typedText || firstFile
      ? [{ key, kind: firstFile ? getMessageKind(firstFile.kind) : "text", text: typedText || null }]
      : [];
  });
}

export function readChatDraft(account: Account): ChatDraft {
  return readDraft<ChatDraft>(account, getChatDraftKey(getCachedUser(account).coupleId))?.value ?? {};
}

export function updateChatDraft(account: Account, changes: ChatDraft): void {
  const draft = { ...readChatDraft(account), ...changes };
  const hasContent = Object.values(draft).some(Boolean);
  writeDraft(account, getChatDraftKey(getCachedUser(account).coupleId), hasContent ? draft : undefined);
}

/** Puts `text` in the composer, below whatever the user has already typed. */
export function fillChatDraft(account: Account, text: string): void {
  const typedText = readChatDraft(account).text;
  updateChatDraft(account, { text: typedText ? `${typedText}\n${text}` : text });
}

export function removeQuoteFromDraft(account: Account, messageId: string): void {
  if (readChatDraft(account).replyTo?.id === messageId) updateChatDraft(account, { replyTo: undefined });
}
