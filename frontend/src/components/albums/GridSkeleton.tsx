import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Skeleton } from "@/components/ui/Skeleton";
import { useLayout } from "@/hooks/useLayout";
import { spacing } from "@/theme/tokens";

const ROW_COUNT = 3;

interface Props {
  columnCount: number;
  gap: number;
  borderRadius: number;
}

export function GridSkeleton({ columnCount, gap, borderRadius }: Props): ReactNode {
  const contentWidth = useLayout().columnWidth - 2 * spacing.page;
  const width = Math.floor((contentWidth - (columnCount - 1) * gap) / columnCount);
  return (
    <Skeleton
      blockCount={columnCount * ROW_COUNT}
      blockHeight={width}
      style={[styles.grid, { gap }]}
      blockStyle={{ width, borderRadius }}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
