import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { layout, radius, spacing } from "@/theme/tokens";

interface Props {
  label: string;
  accessibilityLabel: string;
  onPress(): void;
}

/** A text button in a comment's footer. */
export function CommentAction({ label, accessibilityLabel, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <Typography variant="captionStrong" color="textSecond">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: layout.minTargetSize,
    minHeight: layout.minTargetSize,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
