import type { UserSummary } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { openProfile } from "@/services/square/openProfile";
import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { PersonAvatar } from "./PersonAvatar";

interface Props {
  author: UserSummary;
  text: string;
  isReply: boolean;
  isByMemoryAuthor?: boolean;
  /** The status and actions under the bubble. */
  children: ReactNode;
}

export function CommentBubble({ author, text, isReply, isByMemoryAuthor, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, isReply && styles.replyRow]}>
      <Touchable
        role="link"
        aria-label={`${author.nickname}'s profile`}
        onPress={() => openProfile(author.id)}
        style={[styles.avatar, isReply && styles.replyAvatar]}
      >
        <PersonAvatar user={author} size={isReply ? 28 : 36} />
      </Touchable>
      <View style={styles.content}>
        <View style={[styles.bubble, { backgroundColor: colors.card, borderColor: colors.border }]}>
          <View style={styles.byline}>
            <Typography variant="smallStrong" style={styles.nickname}>
              {author.nickname}
            </Typography>
            {isByMemoryAuthor && (
              <Typography variant="captionStrong" color="accent">
                Author
              </Typography>
            )}
          </View>
          <Typography selectable>{text}</Typography>
        </View>
        <View style={styles.footer}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start" },
  replyRow: { paddingLeft: 36 },
  avatar: { width: layout.minTargetSize, height: layout.minTargetSize },
  replyAvatar: { paddingLeft: spacing.sm },
  content: { flex: 1, alignItems: "flex-start" },
  bubble: {
    maxWidth: "100%",
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.medium,
    borderTopLeftRadius: spacing.xs,
  },
  byline: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  nickname: { flexShrink: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.xs,
    maxWidth: "100%",
    minHeight: layout.minTargetSize,
    marginTop: -spacing.xs,
    paddingLeft: 15,
  },
});
