import type { Chat } from "@moonthread/core/base";
import { useMemo, useState, type ReactNode } from "react";
import type { View } from "react-native";

import { ChatMediaViewer } from "@/components/chat/ChatMediaViewer";
import { MessageMenu } from "@/components/chat/menu/MessageMenu";
import { ThreadContext, type ThreadContextValue } from "@/hooks/chat/useThreadContext";
import type { ThreadNavigation } from "@/hooks/chat/useThreadNavigation";
import { useThreadRows } from "@/hooks/chat/useThreadRows";

import { MessageList } from "./MessageList";
import { TypingIndicator } from "./TypingIndicator";

interface Props {
  chat: Chat;
  navigation: ThreadNavigation;
  empty: ReactNode;
  unreadAfterSeq?: number;
  onVisibleSeqChange?(seq: number): void;
}

/** The messages of an open or closed chat, with their menu and media viewer. */
export function MessageThread({ chat, navigation, empty, unreadAfterSeq, onVisibleSeqChange }: Props): ReactNode {
  const { window, jumpCount, showMessage } = navigation;
  const rows = useThreadRows(chat, window, unreadAfterSeq);
  const messages = useMemo(() => rows.filter((row) => row.type === "message"), [rows]);
  const [menuTarget, setMenuTarget] = useState<{ key: string; rowView: View | null }>();
  const [viewerKey, setViewerKey] = useState<string>();
  const menuMessage = messages.find((message) => message.key === menuTarget?.key && !message.unsendState);

  const { partner } = chat;
  const isReadOnly = chat.closedAt !== null;
  const context = useMemo(
    (): ThreadContextValue => ({
      partner,
      isReadOnly,
      showMessage,
      openMenu: (key, rowView) => setMenuTarget({ key, rowView }),
      openViewer: setViewerKey,
    }),
    [partner, isReadOnly, showMessage],
  );

  return (
    <ThreadContext value={context}>
      {rows.length === 0 ? (
        <>
          {empty}
          <TypingIndicator />
        </>
      ) : (
        <MessageList key={jumpCount} rows={rows} navigation={navigation} onVisibleSeqChange={onVisibleSeqChange} />
      )}
      {menuMessage && (
        <MessageMenu message={menuMessage} rowView={menuTarget?.rowView} onDismissed={() => setMenuTarget(undefined)} />
      )}
      <ChatMediaViewer partner={partner} messages={messages} messageKey={viewerKey} onChangeKey={setViewerKey} />
    </ThreadContext>
  );
}
