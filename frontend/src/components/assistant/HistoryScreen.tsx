import { api } from "@moonthread/core/base";
import { router } from "expo-router";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { assistantKeys } from "@/services/assistant/assistantKeys";
import { clearHistory } from "@/services/assistant/historyActions";
import { showErrorToast } from "@/services/toasts";
import { spacing } from "@/theme/tokens";

import { HistoryRow } from "./HistoryRow";

export function HistoryScreen(): ReactNode {
  const account = useAccount();
  const { items, query } = usePagedQuery({
    queryKey: assistantKeys.conversations,
    fetchPage: (cursor, signal) => account.client.call(api.listAiConversations, { query: { cursor }, signal }),
    staleTime: 0,
  });
  const header = (
    <ScreenHeader title="History" subtitle="Only you can see this">
      {items.length > 0 && (
        <Button
          label="Clear"
          variant="plain"
          compact
          onPress={() => void clearHistory(account).catch(showErrorToast)}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        rows={items}
        rowGap={spacing.sm}
        getRowKey={(conversation) => conversation.id}
        renderRow={(conversation) => <HistoryRow conversation={conversation} />}
        empty={
          <EmptyState
            icon={WandSparkles}
            title="No conversations yet"
            message="What you talk about with the assistant is kept here, so you can pick it up again."
            action={{ label: "Ask something", onPress: () => router.dismissTo("/assistant") }}
          />
        }
      />
    </Screen>
  );
}
