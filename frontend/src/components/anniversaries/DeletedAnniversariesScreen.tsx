import { api, RETENTION_DAYS, type DeletedAnniversary } from "@moonthread/core/base";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";

import { AUDIENCES } from "@/components/audience/audiences";
import { DeletedRecordCard } from "@/components/ui/DeletedRecordCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { RecordSummary } from "@/components/ui/RecordSummary";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAnniversaries } from "@/hooks/anniversaries/useAnniversaries";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { restoreAnniversary } from "@/services/anniversaries/anniversaryActions";
import { anniversaryKeys } from "@/services/anniversaries/anniversaryCache";
import { showToast } from "@/services/toasts";
import { formatCount } from "@/utils/format";
import { navigateBack } from "@/utils/navigation";

export function DeletedAnniversariesScreen(): ReactNode {
  const account = useAccount();
  const { items, query } = usePagedQuery({
    queryKey: anniversaryKeys.deleted,
    fetchPage: (cursor, signal) => account.client.call(api.listDeletedAnniversaries, { query: { cursor }, signal }),
  });
  // A queued restore is already in the main list.
  const activeIds = new Set(useAnniversaries().anniversaries.map(({ id }) => id));

  function handleRestore(anniversary: DeletedAnniversary): void {
    restoreAnniversary(account, anniversary);
    showToast("Back with your anniversaries", { tone: "success" });
  }

  function renderRow(anniversary: DeletedAnniversary): ReactNode {
    const { title, visibility, retentionDaysLeft } = anniversary;
    const { icon, label } = AUDIENCES[visibility];
    return (
      <DeletedRecordCard
        restoreAction={{ accessibilityLabel: `Restore ${title}`, onPress: () => handleRestore(anniversary) }}
      >
        <RecordSummary
          icon={CalendarHeart}
          title={title}
          captionIcon={icon}
          caption={`${label} · ${formatCount(retentionDaysLeft, "day")} left`}
        />
      </DeletedRecordCard>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Recently deleted" subtitle="Anniversaries" />}>
      <PagedList
        query={query}
        rows={items.filter(({ id }) => !activeIds.has(id))}
        getRowKey={({ id }) => id}
        renderRow={renderRow}
        estimatedItemSize={80}
        empty={
          <EmptyState
            icon={Trash2}
            title="Nothing to bring back"
            message={`A date you delete waits here for ${RETENTION_DAYS} days, in case you change your mind.`}
            action={{ label: "Go back", onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
