import type { Album, AlbumItem } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { describeDaysLeft, describeItem } from "@/services/albums/albumLabels";
import { deleteItemForever, restoreItem } from "@/services/albums/binActions";
import { showErrorToast } from "@/services/toasts";
import { MAX_LABEL_SCALE, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { RecoveryActions } from "./RecoveryActions";

const URGENT_DAYS_LEFT = 3;

interface Props {
  album: Album;
  item: AlbumItem;
  onOpen(): void;
}

export function BinnedItemCard({ album, item, onOpen }: Props): ReactNode {
  const { colors } = useTheme();
  const account = useAccount();
  const daysLeft = item.daysLeft ?? 0;
  const badgeColor = daysLeft <= URGENT_DAYS_LEFT ? colors.button[0] : colors.viewerGround;
  return (
    <Card style={styles.card}>
      <Touchable aria-label={`${describeItem(item)}, ${describeDaysLeft(daysLeft)}`} feedback="fade" onPress={onOpen}>
        <MediaTile compact media={item.media} style={styles.media} />
        <View style={[styles.badge, { backgroundColor: badgeColor }]}>
          <Typography variant="captionStrong" color="onButton" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {describeDaysLeft(daysLeft)}
          </Typography>
        </View>
      </Touchable>
      <RecoveryActions
        subject={describeItem(item)}
        onRestore={() => restoreItem(account, album, item)}
        onDeleteForever={
          item.canDeleteForever ? () => void deleteItemForever(account, item).catch(showErrorToast) : undefined
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  media: { aspectRatio: 1.1 },
  badge: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: "88%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.medium,
  },
});
