import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Typography } from "./Typography";

interface Props {
  label?: string;
  /** Shown at the trailing edge of the label's line. */
  labelAccessory?: ReactNode;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above and its error below. */
export function Field({ label, labelAccessory, error, children }: Props): ReactNode {
  // Only browsers speak an element with the role "alert" by themselves.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      {label ? (
        <View style={styles.labelRow}>
          <Typography variant="eyebrow" color="textSecond" style={styles.label}>
            {label}
          </Typography>
          {labelAccessory}
        </View>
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
  labelRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
});
