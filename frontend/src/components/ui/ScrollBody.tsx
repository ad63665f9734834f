import type { ReactNode } from "react";
import { StyleSheet, type ScrollViewProps } from "react-native";

import { spacing } from "@/theme/tokens";

import { KeyboardAwareScrollView } from "./keyboard";

/** A screen's scrolling content, with page margins. It keeps the focused input and the control below it visible. */
export function ScrollBody({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={96}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.page, padding: spacing.page, paddingTop: spacing.sm },
});
