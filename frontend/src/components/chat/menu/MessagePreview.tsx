import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BubbleSurface } from "@/components/chat/bubble/BubbleSurface";
import { bubbleTextStyles } from "../bubble/bubbleTextStyles";
import { MessageMeta } from "@/components/chat/bubble/MessageMeta";
import { MediaTile } from "@/components/media/MediaTile";
import { Typography } from "@/components/ui/Typography";
import { summarizeMessage } from "@/services/chat/messageSummary";
import type { ThreadMessage } from "@/services/chat/threadMessages";

/** A short, non-interactive copy of a bubble, which shows what the menu acts on. */
export function MessagePreview({ message }: { message: ThreadMessage }): ReactNode {
  const { isOwn, kind, media } = message;
  return (
    <BubbleSurface isOwn={isOwn} style={styles.bubble}>
      {media && kind !== "voice" ? (
        <MediaTile media={media} style={styles.tile} />
      ) : (
        <View style={bubbleTextStyles.block}>
          <Typography color={isOwn ? "onButton" : "textMain"} numberOfLines={3} style={bubbleTextStyles.text}>
            {summarizeMessage(message)}
          </Typography>
          <MessageMeta message={message} color={isOwn ? "onButton" : "textSecond"} />
        </View>
      )}
    </BubbleSurface>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "82%" },
  tile: { width: 220, height: 165, borderRadius: 0 },
});
