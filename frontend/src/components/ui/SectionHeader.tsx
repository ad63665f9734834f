import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout, spacing } from "@/theme/tokens";

import { Typography } from "./Typography";

/** An eyebrow heading, with optional actions as `children` at the trailing edge. */
export function SectionHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <Typography role="heading" aria-level={2} variant="eyebrow" color="textSecond" style={styles.title}>
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    minHeight: layout.minTargetSize,
    marginRight: -spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
