import type { LucideIcon } from "lucide-react-native";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { Typography } from "@/components/ui/Typography";
import { summarizeContent, type MemoryContent } from "@/services/memories/MemoryDraft";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  content: Partial<MemoryContent>;
  caption: string;
  captionIcon?: LucideIcon;
  /** At the trailing edge. */
  children?: ReactNode;
}

/** A memory as one compact row: its first picture, a caption and two lines of text. */
export function MemorySummary({ content, caption, captionIcon: CaptionIcon, children }: Props): ReactNode {
  const { colors } = useTheme();
  const cover = content.media?.[0];
  return (
    <View style={styles.row}>
      {cover ? (
        <MediaTile media={cover} compact showsVideoBadge={false} style={styles.cover} />
      ) : (
        <View style={[styles.cover, { backgroundColor: colors.accentWash }]}>
          <NotebookPen size={22} strokeWidth={1.6} color={colors.accent} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.caption}>
          {CaptionIcon && <CaptionIcon size={12} color={colors.textSecond} />}
          <Typography variant="captionStrong" color="textSecond" style={styles.texts}>
            {caption}
          </Typography>
        </View>
        <Typography variant="small" numberOfLines={2}>
          {summarizeContent(content)}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  cover: { width: 60, height: 60, borderRadius: radius.small, alignItems: "center", justifyContent: "center" },
  texts: { flex: 1, gap: 2 },
  caption: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
