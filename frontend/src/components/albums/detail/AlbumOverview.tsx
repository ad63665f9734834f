import type { Album } from "@moonthread/core/base";
import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import Trash2 from "lucide-react-native/icons/trash-2";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { useAccount } from "@/hooks/useAccount";
import { publishOwnUploads } from "@/services/albums/memberActions";
import { showErrorToast } from "@/services/toasts";
import { spacing } from "@/theme/tokens";
import { formatCount, formatNumber } from "@/utils/format";

import { StatusCard } from "../uploads/StatusCard";
import { UploadStatus } from "../uploads/UploadStatus";
import { CoverBanner } from "./CoverBanner";

/** Everything above the grid. */
export function AlbumOverview({ album }: { album: Album }): ReactNode {
  const account = useAccount();
  const { id, cover, memberCount, binnedItemCount, myUnpublishedCount } = album;
  const membersLabel = memberCount > 0 ? `Members · ${memberCount + 1}` : "Members";
  const binLabel = binnedItemCount > 0 ? `Recycle bin · ${formatNumber(binnedItemCount)}` : "Recycle bin";
  return (
    <View style={styles.overview}>
      {cover && <CoverBanner cover={cover} itemCount={album.itemCount} />}
      {album.canSeeMembers && (
        <View style={styles.links}>
          <Chip icon={UsersRound} label={membersLabel} onPress={() => router.push(`/albums/${id}/members`)} />
          {album.canUseBin && <Chip icon={Trash2} label={binLabel} onPress={() => router.push(`/albums/${id}/bin`)} />}
        </View>
      )}
      {myUnpublishedCount > 0 && (
        <StatusCard
          icon={EyeOff}
          title={`${album.owner.nickname} made this album public`}
          detail={`Only members can see the ${formatCount(myUnpublishedCount, "item")} you added while it was private.`}
        >
          <Button
            compact
            variant="outlined"
            label="Show mine to everyone"
            onPress={() => void publishOwnUploads(account, album).catch(showErrorToast)}
          />
        </StatusCard>
      )}
      <UploadStatus albumId={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm, marginBottom: spacing.sm },
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
