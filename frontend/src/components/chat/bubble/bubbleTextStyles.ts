import { StyleSheet } from "react-native";

import { spacing } from "@/theme/tokens";

export const bubbleTextStyles = StyleSheet.create({
  // The time shares the line with a short text, and wraps below a long one.
  block: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  text: { flexShrink: 1, maxWidth: "100%" },
});
