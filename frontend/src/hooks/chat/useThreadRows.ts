import type { Chat } from "@moonthread/core/base";
import { useMemo } from "react";

import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { changeMessageOperation } from "@/services/chat/changeMessage";
import type { MessageWindow } from "@/services/chat/messageWindow";
import { sendMessageOperation } from "@/services/chat/sendMessage";
import { listThreadMessages } from "@/services/chat/threadMessages";
import { buildThreadRows, type ThreadRow } from "@/services/chat/threadRows";

/** The rows for `window`, with the outbox's messages and changes applied. */
export function useThreadRows(chat: Chat, window: MessageWindow, unreadAfterSeq?: number): ThreadRow[] {
  const outgoingEntries = useOutboxEntries(sendMessageOperation);
  const changeEntries = useOutboxEntries(changeMessageOperation);
  return useMemo(() => {
    const endsChat = window.lastSeq === null;
    const messages = listThreadMessages(
      chat,
      window.messages,
      endsChat && chat.closedAt === null ? outgoingEntries : [],
      changeEntries.map((entry) => entry.payload),
    );
    return buildThreadRows(messages, { startsChat: window.firstSeq === 1, endsChat, unreadAfterSeq });
  }, [chat, window, outgoingEntries, changeEntries, unreadAfterSeq]);
}
