import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { VoicePlayer } from "@/components/voice/VoicePlayer";
import { useThreadContext } from "@/hooks/chat/useThreadContext";
import { useAccount } from "@/hooks/useAccount";
import { changeMessage } from "@/services/chat/changeMessage";
import type { ThreadMessage } from "@/services/chat/threadMessages";
import type { DisplayMedia } from "@/services/media/LocalFile";
import { spacing } from "@/theme/tokens";

import { MessageMeta } from "./MessageMeta";

export function BubbleVoice({ message, media }: { message: ThreadMessage; media: DisplayMedia }): ReactNode {
  const account = useAccount();
  const { isReadOnly } = useThreadContext();
  const { isOwn, stored } = message;
  const isUnplayed = message.isUnplayed && !isReadOnly;

  function markPlayed(): void {
    if (isUnplayed && !isOwn && stored) changeMessage(account, { type: "play", messageId: stored.id });
  }

  return (
    <View style={styles.container}>
      <VoicePlayer media={media} isOwn={isOwn} isUnplayed={isUnplayed} onPlay={markPlayed} />
      <View style={styles.meta}>
        <MessageMeta message={message} color={isOwn ? "onButton" : "textSecond"} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xs, paddingBottom: spacing.sm },
  meta: { marginTop: -spacing.xs, paddingRight: 10, pointerEvents: "none" },
});
