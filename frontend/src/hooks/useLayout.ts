import { useWindowDimensions } from "react-native";

import { layout } from "@/theme/tokens";

export interface Layout {
  /** The tabs are a side rail. */
  isWide: boolean;
  /** The width of the centred column, page margins included. */
  columnWidth: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { isWide: width >= layout.wideBreakpoint, columnWidth: Math.min(width, layout.maxColumnWidth) };
}
