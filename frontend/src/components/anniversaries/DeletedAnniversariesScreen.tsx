import { api, RETENTION_DAYS, type DeletedAnniversary } from "@moonthread/core/base";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";

import { AUDIENCES } from "@/components/audience/audiences";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAnniversaries } from "@/hooks/anniversaries/useAnniversaries";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { restoreAnniversary } from "@/services/anniversaries/anniversaryActions";
import { anniversaryKeys } from "@/services/anniversaries/anniversaryCache";
import { showToast } from "@/services/toasts";
import { formatCount } from "@/utils/format";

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
    showToast("It's back with your anniversaries.", { tone: "success" });
  }

  function renderRow(anniversary: DeletedAnniversary): ReactNode {
    const { title, visibility, retentionDaysLeft } = anniversary;
    const { icon, label } = AUDIENCES[visibility];
    return (
      <ListGroup>
        <ListRow
          icon={icon}
          title={title}
          detail={`${label} · gone in ${formatCount(retentionDaysLeft, "day")}`}
          trailing={
            <Button
              label="Restore"
              accessibilityLabel={`Restore ${title}`}
              variant="outlined"
              compact
              onPress={() => handleRestore(anniversary)}
            />
          }
        />
      </ListGroup>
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
            icon={ArchiveRestore}
            title="Nothing to bring back"
            message={`A date you delete waits here for ${RETENTION_DAYS} days, in case you change your mind.`}
          />
        }
      />
    </Screen>
  );
}
