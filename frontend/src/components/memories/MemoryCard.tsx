import type { Memory } from "@moonthread/core/base";
import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { EngagementBar } from "@/components/square/EngagementBar";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/motion/Touchable";
import { usePendingWrites } from "@/hooks/memories/usePendingWrites";
import { useAccount } from "@/hooks/useAccount";
import { hasMemoryMenu, openMemoryMenu } from "@/services/memories/memoryActions";
import { summarizeContent, type MemoryContent } from "@/services/memories/MemoryDraft";
import { spacing } from "@/theme/tokens";
import { formatDuration } from "@/utils/format";

import { MemoryExcerpt } from "./MemoryExcerpt";
import { MemoryHeader } from "./MemoryHeader";
import { PendingWriteNotices } from "./PendingWriteNotices";

/** An accessible name must contain the control's visible text, which includes a video's duration. */
function describeContent(content: MemoryContent): string {
  const durationSec = content.media[0]?.durationSec;
  return summarizeContent(content) + (durationSec ? `, ${formatDuration(durationSec)}` : "");
}

interface Props {
  memory: Memory;
  /** For lists of public memories: shows when it was published, and no audience label on other people's. */
  showsPublishedTime?: boolean;
  headerAction?: ReactNode;
}

export function MemoryCard({ memory, showsPublishedTime, headerAction }: Props): ReactNode {
  const account = useAccount();
  const pendingWrites = usePendingWrites(memory.id);
  const content = { ...memory, ...pendingWrites.edit?.payload.changes };
  return (
    <Card testID="memory-card" style={[styles.card, memory.canLike && styles.cardWithEngagement]}>
      <MemoryHeader memory={memory} showsPublishedTime={showsPublishedTime}>
        {headerAction}
        {hasMemoryMenu(memory) && (
          <IconButton
            icon={Ellipsis}
            label="Memory options"
            onPress={() => void openMemoryMenu(account, memory)}
            style={styles.menu}
          />
        )}
      </MemoryHeader>
      <PendingWriteNotices memory={memory} {...pendingWrites} />
      <Touchable
        role="link"
        aria-label={describeContent(content)}
        feedback="fade"
        hitSlop={spacing.md}
        onPress={() => router.push(`/memories/${memory.id}`)}
      >
        <MemoryExcerpt {...content} />
      </Touchable>
      <EngagementBar memory={memory} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
  cardWithEngagement: { paddingBottom: spacing.xs },
  menu: { marginRight: -spacing.md },
});
