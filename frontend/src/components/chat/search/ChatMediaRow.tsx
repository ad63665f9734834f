import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TileRow } from "@/components/albums/TileRow";
import { MediaTile } from "@/components/media/MediaTile";
import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { describeMedia, formatMessageDateTime } from "@/services/chat/chatFormat";
import type { MediaRow } from "@/services/chat/mediaRows";
import { radius, spacing } from "@/theme/tokens";

interface Props {
  row: MediaRow;
  columnCount: number;
  onOpen(messageKey: string): void;
}

export function ChatMediaRow({ row, columnCount, onOpen }: Props): ReactNode {
  return (
    <>
      {row.startsMonth && (
        <Typography role="heading" aria-level={2} variant="eyebrow" color="textSecond" style={styles.month}>
          {row.month}
        </Typography>
      )}
      <TileRow columnCount={columnCount} gap={spacing.xs}>
        {row.messages.map(
          ({ key, media, createdAt }) =>
            media && (
              <Touchable
                key={key}
                aria-label={`Open ${describeMedia(media)}, sent ${formatMessageDateTime(createdAt)}`}
                onPress={() => onOpen(key)}
              >
                <MediaTile media={media} compact style={styles.tile} />
              </Touchable>
            ),
        )}
      </TileRow>
    </>
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: spacing.md },
  tile: { width: "100%", aspectRatio: 1, borderRadius: radius.small },
});
