import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { describeMedia, formatMessageDateTime } from "@/services/chat/chatFormat";
import { MEDIA_COLUMN_COUNT, type MediaRow } from "@/services/chat/mediaRows";
import { radius, spacing } from "@/theme/tokens";

export function ChatMediaRow({ row, onOpen }: { row: MediaRow; onOpen(messageKey: string): void }): ReactNode {
  const cells = Array.from({ length: MEDIA_COLUMN_COUNT }, (_, index) => row.messages[index]);
  return (
    <>
      {row.startsMonth && (
        <Typography role="heading" aria-level={2} variant="eyebrow" color="textSecond" style={styles.month}>
          {row.month}
        </Typography>
      )}
      <View style={styles.row}>
        {cells.map((message, index) => (
          <View key={message?.key ?? index} style={styles.cell}>
            {message?.media && (
              <Touchable
                aria-label={`Open ${describeMedia(message.media)}, sent ${formatMessageDateTime(message.createdAt)}`}
                onPress={() => onOpen(message.key)}
              >
                <MediaTile media={message.media} compact style={styles.tile} />
              </Touchable>
            )}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: spacing.md },
  row: { flexDirection: "row", gap: spacing.xs },
  cell: { flex: 1 },
  tile: { width: "100%", aspectRatio: 1, borderRadius: radius.small },
});
