import { formatDate, type Memory } from "@moonthread/core/base";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaViewer } from "@/components/media/MediaViewer";
import { EngagementBar } from "@/components/square/EngagementBar";
import { Typography } from "@/components/ui/Typography";
import { usePendingWrites } from "@/hooks/memories/usePendingWrites";
import { spacing } from "@/theme/tokens";

import { MediaCollage } from "./MediaCollage";
import { MemoryHeader } from "./MemoryHeader";
import { PendingWriteNotices } from "./PendingWriteNotices";

export function MemoryDetail({ memory }: { memory: Memory }): ReactNode {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const pendingWrites = usePendingWrites(memory.id);
  const { text, media } = { ...memory, ...pendingWrites.edit?.payload.changes };
  return (
    <View testID="memory-detail" style={styles.detail}>
      <MemoryHeader memory={memory} />
      <PendingWriteNotices memory={memory} {...pendingWrites} />
      {text !== "" && <Typography selectable>{text}</Typography>}
      <MediaCollage media={media} onOpen={setViewerIndex} />
      <EngagementBar memory={memory} />
      <MediaViewer
        items={media}
        index={viewerIndex}
        onClose={() => setViewerIndex(null)}
        getCaption={() => ({ title: memory.author.nickname, subtitle: formatDate(memory.date) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.md },
});
