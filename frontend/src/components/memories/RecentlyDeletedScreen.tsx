import { api, RETENTION_DAYS } from "@moonthread/core/base";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { memoryKeys } from "@/services/memories/memoryKeys";
import { spacing } from "@/theme/tokens";
import { navigateBack } from "@/utils/navigation";

import { DeletedMemoryCard } from "./DeletedMemoryCard";

export function RecentlyDeletedScreen(): ReactNode {
  const { client } = useAccount();
  const { items, query } = usePagedQuery({
    queryKey: memoryKeys.deleted,
    fetchPage: (cursor, signal) => client.call(api.listDeletedMemories, { query: { cursor }, signal }),
  });
  const explanation = (
    <Typography variant="small" color="textSecond" style={styles.explanation}>
      Only you can see these. Each is gone for good {RETENTION_DAYS} days after you deleted it.
    </Typography>
  );
  return (
    <Screen header={<ScreenHeader title="Recently deleted" subtitle="Memories" />}>
      <PagedList
        query={query}
        rows={items}
        getRowKey={(memory) => memory.id}
        renderRow={(memory) => <DeletedMemoryCard memory={memory} />}
        estimatedItemSize={154}
        header={items.length > 0 ? explanation : undefined}
        empty={
          <EmptyState
            icon={Trash}
            title="Nothing to bring back"
            message={`A memory you delete waits here for ${RETENTION_DAYS} days, in case you change your mind.`}
            action={{ label: "Go back", onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { marginBottom: spacing.lg },
});
