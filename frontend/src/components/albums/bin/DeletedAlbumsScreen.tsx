import { RETENTION_DAYS } from "@moonthread/core/base";
import Images from "lucide-react-native/icons/images";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";

import { AUDIENCES } from "@/components/audience/audiences";
import { DeletedRecordCard } from "@/components/ui/DeletedRecordCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { RecordSummary } from "@/components/ui/RecordSummary";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useDeletedAlbums } from "@/hooks/albums/useAlbumQueries";
import { useAccount } from "@/hooks/useAccount";
import { deleteAlbumForever, restoreDeletedAlbum } from "@/services/albums/albumActions";
import { describeDaysLeft } from "@/services/albums/albumLabels";
import { showErrorToast } from "@/services/toasts";
import { formatCount } from "@/utils/format";
import { navigateToTab } from "@/utils/navigation";

export function DeletedAlbumsScreen(): ReactNode {
  const account = useAccount();
  const { items: albums, query } = useDeletedAlbums();
  return (
    <Screen header={<ScreenHeader title="Recently deleted" subtitle="Albums" />}>
      <PagedList
        query={query}
        rows={albums}
        estimatedItemSize={128}
        getRowKey={(album) => album.id}
        renderRow={(album) => (
          <DeletedRecordCard
            restoreAction={{
              accessibilityLabel: `Restore: ${album.name}`,
              onPress: () => void restoreDeletedAlbum(account, album).catch(showErrorToast),
            }}
            deleteAction={{
              accessibilityLabel: `Delete forever: ${album.name}`,
              onPress: () => void deleteAlbumForever(account, album).catch(showErrorToast),
            }}
          >
            <RecordSummary
              icon={Images}
              title={album.name}
              captionIcon={AUDIENCES[album.visibility].icon}
              caption={`${formatCount(album.itemCount, "item")} · ${describeDaysLeft(album.daysLeft)}`}
            />
          </DeletedRecordCard>
        )}
        empty={
          <EmptyState
            icon={Trash2}
            title="Nothing to bring back"
            message={`An album you delete waits here for ${RETENTION_DAYS} days, in case you change your mind.`}
            action={{ label: "Back to Albums", onPress: () => navigateToTab("/albums") }}
          />
        }
      />
    </Screen>
  );
}
