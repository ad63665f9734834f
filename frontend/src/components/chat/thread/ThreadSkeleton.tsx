import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/ui/Skeleton";
import { spacing } from "@/theme/tokens";

export function ThreadSkeleton(): ReactNode {
  return (
    <View style={styles.container}>
      <Skeleton blockCount={2} blockHeight={40} style={styles.partnerGroup} />
      <Skeleton blockCount={3} blockHeight={40} style={styles.ownGroup} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", gap: spacing.md, padding: spacing.lg },
  partnerGroup: { width: "64%", gap: spacing.xs },
  ownGroup: { width: "52%", gap: spacing.xs, alignSelf: "flex-end" },
});
