import { api } from "@moonthread/core/base";
import Images from "lucide-react-native/icons/images";
import { useMemo, useState, type ReactNode } from "react";

import { ChatMediaViewer } from "@/components/chat/ChatMediaViewer";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useGridColumns } from "@/hooks/albums/useGridColumns";
import { useChatState } from "@/hooks/chat/useChatState";
import { useAccount } from "@/hooks/useAccount";
import { useMe } from "@/hooks/useMe";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { chatQueryKeys } from "@/services/chat/chatQueryKeys";
import { buildMediaRows } from "@/services/chat/mediaRows";
import { listThreadMessages } from "@/services/chat/threadMessages";
import { spacing } from "@/theme/tokens";
import { navigateToTab } from "@/utils/navigation";

import { ChatMediaRow } from "./ChatMediaRow";

export function ChatMediaScreen(): ReactNode {
  const { client } = useAccount();
  const { coupleId } = useMe();
  const chat = useChatState()?.chat;
  const [viewerKey, setViewerKey] = useState<string>();
  const { items, query } = usePagedQuery({
    queryKey: [...chatQueryKeys.messageLists, coupleId, "media"],
    fetchPage: (cursor, signal) => client.call(api.listMediaMessages, { query: { cursor }, signal }),
    enabled: chat !== undefined || coupleId === null,
    // A stored copy could show a photo that was unsent after it was saved.
    meta: { persistence: "never" },
  });
  const messages = useMemo(() => (chat ? listThreadMessages(chat, items, [], []) : []), [chat, items]);
  const columnCount = useGridColumns(3);
  const rows = useMemo(() => buildMediaRows(messages, columnCount), [messages, columnCount]);

  return (
    <Screen header={<ScreenHeader title="Photos and videos" />}>
      <PagedList
        query={query}
        rows={rows}
        getRowKey={(row) => row.key}
        renderRow={(row) => <ChatMediaRow row={row} columnCount={columnCount} onOpen={setViewerKey} />}
        rowGap={spacing.xs}
        empty={
          <EmptyState
            icon={Images}
            title="No photos or videos yet"
            message="Everything the two of you send each other gathers here."
            action={{ label: "Send the first", onPress: () => navigateToTab("/chat") }}
          />
        }
      />
      {chat && (
        <ChatMediaViewer partner={chat.partner} messages={messages} messageKey={viewerKey} onChangeKey={setViewerKey} />
      )}
    </Screen>
  );
}
