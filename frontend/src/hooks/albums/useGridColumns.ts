import { useLayout } from "@/hooks/useLayout";

const WIDE_GRID_MIN_WIDTH = 560;

/** `phoneColumnCount`, plus one on a tablet or in a wide window. */
export function useGridColumns(phoneColumnCount: number): number {
  return useLayout().columnWidth >= WIDE_GRID_MIN_WIDTH ? phoneColumnCount + 1 : phoneColumnCount;
}
