import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/hooks/useLayout";
import { layout } from "@/theme/tokens";

/** The distance from the composer to the bottom of the screen, which the keyboard covers before it pushes anything. */
export function useKeyboardOffset(): number {
  const { isWide } = useLayout();
  return useSafeAreaInsets().bottom + (isWide ? 0 : layout.tabBarHeight);
}
