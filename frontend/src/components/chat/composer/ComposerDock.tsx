import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { useKeyboardOffset } from "@/hooks/chat/useKeyboardOffset";
import { useTheme } from "@/theme/useTheme";

/** Rides on top of the keyboard. It is opaque because the list then scrolls underneath it. */
export function ComposerDock({ children }: Pick<ViewProps, "children">): ReactNode {
  const { colors } = useTheme();
  return (
    <KeyboardStickyView offset={{ opened: useKeyboardOffset() }} style={{ backgroundColor: colors.ground[2] }}>
      {children}
    </KeyboardStickyView>
  );
}
