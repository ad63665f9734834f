import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Typography } from "@/components/ui/Typography";
import type { MemoryContent } from "@/services/memories/MemoryDraft";
import { spacing } from "@/theme/tokens";

import { MediaCollage } from "./MediaCollage";

/** A card's body: the start of the text, and the files. */
export function MemoryExcerpt({ text = "", media = [] }: Partial<MemoryContent>): ReactNode {
  return (
    <View style={styles.excerpt}>
      {text.trim() !== "" && <Typography numberOfLines={6}>{text.trim()}</Typography>}
      <MediaCollage media={media} />
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: { gap: spacing.md },
});
