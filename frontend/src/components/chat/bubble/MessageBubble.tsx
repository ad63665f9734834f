import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Typography } from "@/components/ui/Typography";
import { useLayout } from "@/hooks/useLayout";
import { isLargeEmojiText } from "@/services/chat/messageText";
import type { MessageRowData } from "@/services/chat/threadRows";
import { getAspectRatio, type DisplayMedia } from "@/services/media/LocalFile";
import { useTheme } from "@/theme/useTheme";

import { BubbleMedia } from "./BubbleMedia";
import { BubbleQuote } from "./BubbleQuote";
import { BubbleSurface } from "./BubbleSurface";
import { bubbleTextStyles } from "./bubbleTextStyles";
import { BubbleVoice } from "./BubbleVoice";
import { LinkedText } from "./LinkedText";
import { MessageMeta } from "./MessageMeta";

const MAX_MEDIA_EDGE = 340;
const MEDIA_COLUMN_FRACTION = 0.68;
const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 2;

/** Derived from the stored dimensions, so the row has its final height before the picture loads. */
function getMediaSize(media: DisplayMedia, columnWidth: number): { width: number; height: number } {
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, getAspectRatio(media)));
  const width = Math.round(Math.min(columnWidth * MEDIA_COLUMN_FRACTION, MAX_MEDIA_EDGE, MAX_MEDIA_EDGE * aspectRatio));
  return { width, height: Math.round(width / aspectRatio) };
}

export function MessageBubble({ message }: { message: MessageRowData }): ReactNode {
  const { colors } = useTheme();
  const { columnWidth } = useLayout();
  const { kind, text, media, replyTo, isOwn } = message;

  if (kind === "text" && text && !replyTo && isLargeEmojiText(text)) {
    return (
      <View style={isOwn && styles.ownEmoji}>
        <Text allowFontScaling={false} style={[styles.largeEmoji, { color: colors.textMain }]}>
          {text}
        </Text>
        <MessageMeta message={message} color="textSecond" />
      </View>
    );
  }

  const mediaSize = media && kind !== "voice" ? getMediaSize(media, columnWidth) : undefined;
  return (
    <BubbleSurface isOwn={isOwn} joinsPrevious={message.joinsPrevious} style={{ width: mediaSize?.width }}>
      {replyTo && <BubbleQuote quote={replyTo} isOwn={isOwn} />}
      {media && mediaSize && <BubbleMedia message={message} media={media} size={mediaSize} />}
      {media && kind === "voice" && <BubbleVoice message={message} media={media} />}
      {text ? (
        <View style={bubbleTextStyles.block}>
          <Typography color={isOwn ? "onButton" : "textMain"} style={bubbleTextStyles.text}>
            <LinkedText text={text} />
          </Typography>
          <MessageMeta message={message} color={isOwn ? "onButton" : "textSecond"} />
        </View>
      ) : null}
    </BubbleSurface>
  );
}

const styles = StyleSheet.create({
  ownEmoji: { alignItems: "flex-end" },
  largeEmoji: { fontSize: 48, lineHeight: 62 },
});
