import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MessageBubble } from "@/components/chat/bubble/MessageBubble";
import { ReactionBadge } from "@/components/chat/bubble/ReactionBadge";
import { SendFailure } from "@/components/chat/bubble/SendFailure";
import { Typography } from "@/components/ui/Typography";
import { useThreadContext } from "@/hooks/chat/useThreadContext";
import { useAccount } from "@/hooks/useAccount";
import { STATUS_LABELS } from "@/services/chat/chatFormat";
import { startReply } from "@/services/chat/messageActions";
import { summarizeMessage } from "@/services/chat/messageSummary";
import type { MessageRowData } from "@/services/chat/threadRows";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { MessageGestures } from "./MessageGestures";
import { MessageLine } from "./MessageLine";

export function MessageRow({ message, isHighlighted }: { message: MessageRowData; isHighlighted: boolean }): ReactNode {
  const { colors } = useTheme();
  const account = useAccount();
  const { partner, isReadOnly, openMenu } = useThreadContext();
  const { key, isOwn, stored, status, unsendState } = message;
  const reply = stored && !isReadOnly ? () => startReply(account, stored) : undefined;
  const rowRef = useRef<View>(null);
  const openRowMenu = (): void => openMenu(key, rowRef.current);

  if (unsendState) {
    return (
      <Typography variant="caption" color="textSecond" centered style={styles.unsentLine}>
        {unsendState === "pending" ? "Unsending…" : `${isOwn ? "You" : partner.nickname} unsent a message`}
      </Typography>
    );
  }

  return (
    <View ref={rowRef} testID="message" style={[styles.row, !message.joinsNext && styles.groupEnd]}>
      {isHighlighted && <View style={[styles.highlight, { backgroundColor: colors.moon }]} />}
      <MessageGestures onLongPress={openRowMenu} onSwipe={reply}>
        <MessageLine
          isOwn={isOwn}
          menuLabel={`Options for ${isOwn ? "your" : `${partner.nickname}'s`} message: ${summarizeMessage(message)}`}
          onOpenMenu={openRowMenu}
          onReply={reply}
        >
          <View style={styles.bubbleColumn}>
            <MessageBubble message={message} />
            <ReactionBadge message={message} />
          </View>
        </MessageLine>
      </MessageGestures>
      {status === "failed" && <SendFailure message={message} />}
      {status !== "failed" && message.showsStatusLabel && (
        <Typography
          aria-hidden
          variant="caption"
          color="textSecond"
          maxFontSizeMultiplier={1.5}
          style={styles.statusLabel}
        >
          {STATUS_LABELS[status]}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: 3 },
  groupEnd: { paddingBottom: 10 },
  highlight: { position: "absolute", top: -3, right: 0, bottom: 0, left: 0, opacity: 0.18 },
  bubbleColumn: { maxWidth: "82%" },
  statusLabel: { alignSelf: "flex-end", marginTop: 3, marginRight: spacing.xs },
  unsentLine: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: 14 },
});
