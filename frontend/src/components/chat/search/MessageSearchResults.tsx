import { api } from "@moonthread/core/base";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAccount } from "@/hooks/useAccount";
import { useMe } from "@/hooks/useMe";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { chatQueryKeys } from "@/services/chat/chatQueryKeys";
import { spacing } from "@/theme/tokens";

import { MessageSearchResult } from "./MessageSearchResult";

export function MessageSearchResults({ searchText }: { searchText: string }): ReactNode {
  const { client } = useAccount();
  const { coupleId } = useMe();
  const { items, query } = usePagedQuery({
    queryKey: [...chatQueryKeys.messageLists, coupleId, "search", searchText],
    fetchPage: (cursor, signal) => client.call(api.searchMessages, { query: { query: searchText, cursor }, signal }),
    meta: { persistence: "never" },
  });
  return (
    <PagedList
      key={searchText}
      query={query}
      rows={items}
      getRowKey={(message) => message.id}
      renderRow={(message) => <MessageSearchResult message={message} searchText={searchText} />}
      rowGap={spacing.sm}
      skeleton={<Skeleton blockCount={4} blockHeight={72} />}
      empty={<EmptyState icon={SearchX} title="No messages match" message="Try fewer letters, or another word." />}
    />
  );
}
