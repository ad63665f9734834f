import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { UploadOverlay } from "@/components/media/UploadOverlay";
import { Touchable } from "@/components/ui/motion/Touchable";
import { useThreadContext } from "@/hooks/chat/useThreadContext";
import { useAccount } from "@/hooks/useAccount";
import { describeMedia } from "@/services/chat/chatFormat";
import { fillChatDraft } from "@/services/chat/draft";
import type { ThreadMessage } from "@/services/chat/threadMessages";
import type { DisplayMedia } from "@/services/media/LocalFile";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { MessageMeta } from "./MessageMeta";

interface Props {
  message: ThreadMessage;
  media: DisplayMedia;
  size: { width: number; height: number };
}

/** A bubble's photo or video, with its upload progress. */
export function BubbleMedia({ message, media, size }: Props): ReactNode {
  const { colors } = useTheme();
  const account = useAccount();
  const { openViewer } = useThreadContext();

  function cancelUpload(): void {
    account.outbox.removeEntry(message.clientId);
    if (message.text) fillChatDraft(account, message.text);
  }

  return (
    <View style={message.replyTo && styles.belowQuote}>
      <Touchable feedback="fade" aria-label={`Open ${describeMedia(media)}`} onPress={() => openViewer(message.key)}>
        <MediaTile media={media} style={[styles.tile, size]} />
      </Touchable>
      {"name" in media && message.status === "sending" && <UploadOverlay files={[media]} onCancel={cancelUpload} />}
      {!message.text && (
        <View style={[styles.metaPill, { backgroundColor: colors.scrim }]}>
          <MessageMeta message={message} color="onButton" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  belowQuote: { marginTop: 6 },
  tile: { borderRadius: 0 },
  metaPill: {
    position: "absolute",
    right: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    pointerEvents: "none",
  },
});
