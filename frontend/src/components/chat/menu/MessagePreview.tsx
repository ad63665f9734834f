import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { BubbleSurface } from "@/components/chat/bubble/BubbleSurface";
import { MediaTile } from "@/components/media/MediaTile";
import { Typography } from "@/components/ui/Typography";
import { summarizeMessage } from "@/services/chat/messageSummary";
import type { ThreadMessage } from "@/services/chat/threadMessages";

/** A short, non-interactive copy of a bubble, which shows what the menu acts on. */
export function MessagePreview({ message }: { message: ThreadMessage }): ReactNode {
  const { isOwn, kind, media } = message;
  return (
    <BubbleSurface isOwn={isOwn}>
      {media && kind !== "voice" ? (
        <MediaTile media={media} style={styles.tile} />
      ) : (
        <Typography color={isOwn ? "onButton" : "textMain"} numberOfLines={3} style={styles.text}>
          {summarizeMessage(message)}
        </Typography>
      )}
    </BubbleSurface>
  );
}

const styles = StyleSheet.create({
  tile: { width: 220, height: 165, borderRadius: 0 },
  text: { marginHorizontal: 14, marginVertical: 9 },
});
