import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/ui/Skeleton";
import { layout, spacing } from "@/theme/tokens";

const BUBBLES = [
  { width: 150, height: 40, alignSelf: "flex-end" },
  { width: 220, height: 40, alignSelf: "flex-start" },
  { width: 200, height: 150, alignSelf: "flex-start" },
  { width: 230, height: 62, alignSelf: "flex-end" },
  { width: 120, height: 40, alignSelf: "flex-start" },
] as const;

export function ThreadSkeleton(): ReactNode {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bubbles}>
        {BUBBLES.map((bubbleStyle, index) => (
          <Skeleton key={index} blockCount={1} blockStyle={bubbleStyle} />
        ))}
      </View>
      <Skeleton blockCount={1} blockHeight={layout.minTargetSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.page, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  bubbles: { flex: 1, justifyContent: "flex-end", gap: spacing.sm, overflow: "hidden" },
});
