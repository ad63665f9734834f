import { api } from "@moonthread/core/base";
import { useQuery } from "@tanstack/react-query";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, type ReactNode } from "react";

import { ThreadSkeleton } from "@/components/chat/thread/ThreadSkeleton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAccount } from "@/hooks/useAccount";
import { chatQueryKeys } from "@/services/chat/chatQueryKeys";
import { HISTORY_PAGE_LIMIT } from "@/services/chat/messageWindow";
import { navigateToTab } from "@/utils/navigation";

import { ClosedThread } from "./ClosedThread";

export function ClosedChatScreen(): ReactNode {
  const { id: chatId } = useLocalSearchParams<{ id: string }>();
  const { client } = useAccount();
  const query = useQuery({
    queryKey: [...chatQueryKeys.closedChats, chatId],
    queryFn: ({ signal }) =>
      Promise.all([
        client.call(api.getChat, { query: { chatId }, signal }),
        client.call(api.listMessages, { query: { chatId, limit: HISTORY_PAGE_LIMIT }, signal }),
      ]),
    // No copy may outlive the server's purge.
    meta: { persistence: "never" },
  });
  const [chat, latestPage] = query.data ?? [];
  // The same two people have paired again.
  const isReopened = chat?.closedAt === null && !query.isStale;
  useFocusEffect(
    useCallback(() => {
      if (isReopened) navigateToTab("/chat");
    }, [isReopened]),
  );

  return (
    <Screen header={<ScreenHeader title={chat ? `Chat with ${chat.partner.nickname}` : "Closed chat"} />}>
      {chat?.closedAt && latestPage ? (
        <ClosedThread key={chat.rev} chat={chat} latestPage={latestPage} />
      ) : (
        <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
      )}
    </Screen>
  );
}
