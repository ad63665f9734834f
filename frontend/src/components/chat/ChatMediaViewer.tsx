import type { UserSummary } from "@moonthread/core/base";
import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, type ReactNode } from "react";

import { MediaViewer } from "@/components/media/MediaViewer";
import { useAccount } from "@/hooks/useAccount";
import { formatMessageDateTime } from "@/services/chat/chatFormat";
import { listMediaActions } from "@/services/chat/messageActions";
import type { ThreadMessage } from "@/services/chat/threadMessages";

interface Props {
  partner: UserSummary;
  messages: ThreadMessage[];
  /** The displayed message; undefined closes the viewer. */
  messageKey: string | undefined;
  onChangeKey(messageKey: string | undefined): void;
}

/** The full-screen viewer over the photos and videos among `messages`. */
export function ChatMediaViewer({ partner, messages, messageKey, onChangeKey }: Props): ReactNode {
  const account = useAccount();
  const mediaMessages = useMemo(() => messages.filter(({ kind, media }) => media && kind !== "voice"), [messages]);
  const items = useMemo(() => mediaMessages.flatMap(({ media }) => media ?? []), [mediaMessages]);
  const viewedIndex = mediaMessages.findIndex(({ key }) => key === messageKey);
  // "Make a memory" opens the editor, which the viewer would cover.
  useFocusEffect(useCallback(() => () => onChangeKey(undefined), [onChangeKey]));

  function getCaption(index: number): { title?: string; subtitle?: string; text?: string } {
    const message = mediaMessages[index];
    if (!message) return {};
    const title = message.isOwn ? "You" : partner.nickname;
    return { title, subtitle: formatMessageDateTime(message.createdAt), text: message.text ?? undefined };
  }

  return (
    <MediaViewer
      items={items}
      index={viewedIndex < 0 ? null : viewedIndex}
      getCaption={getCaption}
      actions={(index) => listMediaActions(account, mediaMessages[index]?.stored?.media)}
      onIndexChange={(index) => onChangeKey(mediaMessages[index]?.key)}
      onClose={() => onChangeKey(undefined)}
    />
  );
}
