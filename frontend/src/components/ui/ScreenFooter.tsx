import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Keeps a screen's main button in view. Render it after the scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.footer, { borderColor: colors.border }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.page, paddingVertical: spacing.md, borderTopWidth: 1 },
});
