import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AccentFill } from "@/components/ui/AccentFill";
import { Typography } from "@/components/ui/Typography";
import { radius, spacing } from "@/theme/tokens";

export function QuestionBubble({ text }: { text: string }): ReactNode {
  return (
    <AccentFill style={styles.bubble}>
      <Typography color="onButton" selectable>
        {text}
      </Typography>
    </AccentFill>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "86%",
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomRightRadius: 6,
  },
});
