import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Typography } from "./Typography";

interface Props {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above and its error below. */
export function Field({ label, error, children }: Props): ReactNode {
  // Only browsers speak an element with the role "alert" by themselves.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      {label ? (
        <Typography variant="eyebrow" color="textSecond">
          {label}
        </Typography>
      ) : null}
      {children}
      {error ? (
        <Typography role="alert" variant="small" color="accent">
          {error}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
