import type { Memory } from "@moonthread/core/base";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useLike } from "@/hooks/square/useLike";
import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatCount, formatNumber } from "@/utils/format";
import { playTapHaptic } from "@/utils/haptics";

import { CommentInputContext } from "./CommentInputContext";
import { LikeHeart } from "./LikeHeart";

export function EngagementBar({ memory }: { memory: Memory }): ReactNode {
  const { colors } = useTheme();
  const { isLiked, likeCount, toggleLike } = useLike(memory);
  const commentInputRef = useContext(CommentInputContext);
  if (!memory.canLike) return null;

  function handleLikePress(): void {
    playTapHaptic();
    toggleLike();
  }

  function handleCommentPress(): void {
    if (commentInputRef) commentInputRef.current?.focus();
    else router.push(`/memories/${memory.id}`);
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${isLiked ? "Unlike" : "Like"}, ${formatCount(likeCount, "like")}`}
        onPress={handleLikePress}
        style={styles.action}
      >
        <LikeHeart isLiked={isLiked} />
        <Typography variant="smallStrong" color={isLiked ? "accent" : "textSecond"}>
          {likeCount > 0 ? formatNumber(likeCount) : "Like"}
        </Typography>
      </Touchable>
      {memory.canComment && (
        <Touchable
          aria-label={memory.commentCount > 0 ? formatCount(memory.commentCount, "comment") : "Comment"}
          onPress={handleCommentPress}
          style={styles.action}
        >
          <MessageCircle size={21} color={colors.textSecond} />
          <Typography variant="smallStrong" color="textSecond">
            {memory.commentCount > 0 ? formatNumber(memory.commentCount) : "Comment"}
          </Typography>
        </Touchable>
      )}
      {likeCount > 0 && (
        <Touchable
          onPress={() => router.push(`/memories/${memory.id}/likes`)}
          style={[styles.action, styles.trailingAction]}
        >
          <Typography variant="small" color="textSecond">
            Who liked
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icons with the card's content while the targets stay 44 px.
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minWidth: layout.minTargetSize,
    minHeight: layout.minTargetSize,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  trailingAction: { marginLeft: "auto" },
});
