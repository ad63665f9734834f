import type { MediaRef, Message } from "@moonthread/core/base";
import type { LucideIcon } from "lucide-react-native";
import BookHeart from "lucide-react-native/icons/book-heart";
import Copy from "lucide-react-native/icons/copy";
import Images from "lucide-react-native/icons/images";
import Pencil from "lucide-react-native/icons/pencil";
import Reply from "lucide-react-native/icons/reply";
import Trash2 from "lucide-react-native/icons/trash-2";
import Undo2 from "lucide-react-native/icons/undo-2";

import type { Account } from "@/services/account/Account";
import { saveToAlbum } from "@/services/albums/saveToAlbum";
import { copyText } from "@/services/clipboard";
import { confirmAction } from "@/services/dialogs";
import { makeMemoryFrom } from "@/services/memories/makeMemoryFrom";

import { changeMessage } from "./changeMessage";
import { updateChatDraft } from "./draft";
import { createQuote, type ThreadMessage } from "./threadMessages";

export interface MessageAction {
  label: string;
  icon: LucideIcon;
  destructive?: boolean;
  onPress(): void;
}

export function startReply(account: Account, message: Message): void {
  updateChatDraft(account, { replyTo: createQuote(message), edit: undefined });
}

export function confirmDeleteUnsent(): Promise<boolean> {
  return confirmAction({
    title: "Delete this message?",
    message: "It hasn't been sent, and this is its only copy.",
    confirmLabel: "Delete message",
  });
}

export async function confirmDeleteEntry(account: Account, clientId: string): Promise<void> {
  if (await confirmDeleteUnsent()) account.outbox.removeEntry(clientId);
}

async function confirmUnsend(account: Account, messageId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: "Unsend this message?",
    message: "It's removed for both of you, and a line shows where it was.",
    confirmLabel: "Unsend message",
  });
  if (isConfirmed) changeMessage(account, { type: "unsend", messageId });
}

export function listMediaActions(account: Account, media: MediaRef | null | undefined): MessageAction[] {
  if (!media || media.kind === "audio") return [];
  return [
    { label: "Save to album", icon: Images, onPress: () => void saveToAlbum(account, media) },
    { label: "Make a memory", icon: BookHeart, onPress: () => void makeMemoryFrom(account, media) },
  ];
}

export function listMessageActions(account: Account, message: ThreadMessage, isReadOnly: boolean): MessageAction[] {
  const { clientId, isOwn, stored, text } = message;
  const actions: MessageAction[] = [];
  if (stored && !isReadOnly) actions.push({ label: "Reply", icon: Reply, onPress: () => startReply(account, stored) });
  if (text) actions.push({ label: "Copy", icon: Copy, onPress: () => void copyText(text) });
  actions.push(...listMediaActions(account, stored?.media));
  if (isOwn && text && stored?.editableUntil && Date.parse(stored.editableUntil) > Date.now()) {
    const edit = { messageId: stored.id, originalText: text, text };
    actions.push({ label: "Edit", icon: Pencil, onPress: () => updateChatDraft(account, { edit }) });
  }
  if (isOwn && stored && !isReadOnly) {
    const onPress = (): void => void confirmUnsend(account, stored.id);
    actions.push({ label: "Unsend", icon: Undo2, destructive: true, onPress });
  }
  if (!stored) {
    const onPress = (): void => void confirmDeleteEntry(account, clientId);
    actions.push({ label: "Delete", icon: Trash2, destructive: true, onPress });
  }
  return actions;
}
