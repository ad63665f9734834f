import { RETENTION_DAYS } from "@moonthread/core/base";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";

import { AUDIENCES } from "@/components/audience/audiences";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useDeletedAlbums } from "@/hooks/albums/useAlbumQueries";
import { useAccount } from "@/hooks/useAccount";
import { deleteAlbumForever, restoreDeletedAlbum } from "@/services/albums/albumActions";
import { describeDaysLeft } from "@/services/albums/albumLabels";
import { showErrorToast } from "@/services/toasts";
import { formatCount } from "@/utils/format";
import { navigateToTab } from "@/utils/navigation";

import { RecoveryActions } from "./RecoveryActions";

export function DeletedAlbumsScreen(): ReactNode {
  const account = useAccount();
  const { items: albums, query } = useDeletedAlbums();
  return (
    <Screen header={<ScreenHeader title="Deleted albums" />}>
      <PagedList
        query={query}
        rows={albums}
        estimatedItemSize={128}
        getRowKey={(album) => album.id}
        renderRow={(album) => (
          <ListGroup>
            <ListRow
              icon={AUDIENCES[album.visibility].icon}
              title={album.name}
              detail={`${formatCount(album.itemCount, "item")} · ${describeDaysLeft(album.daysLeft)}`}
            />
            <RecoveryActions
              subject={album.name}
              onRestore={() => void restoreDeletedAlbum(account, album).catch(showErrorToast)}
              onDeleteForever={() => void deleteAlbumForever(account, album).catch(showErrorToast)}
            />
          </ListGroup>
        )}
        empty={
          <EmptyState
            icon={Trash2}
            title="No deleted albums"
            message={`An album you delete waits here for ${RETENTION_DAYS} days, in case you change your mind.`}
            action={{ label: "Back to Albums", onPress: () => navigateToTab("/albums") }}
          />
        }
      />
    </Screen>
  );
}
