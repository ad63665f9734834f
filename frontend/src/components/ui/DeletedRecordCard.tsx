import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";
import { useScaledLength } from "@/theme/useScaledLength";

import { Button } from "./Button";
import { Card } from "./Card";

const MIN_SUMMARY_WIDTH = 220;

interface Action {
  onPress(): void;
  loading?: boolean;
  accessibilityLabel?: string;
}

interface Props {
  /** The record's summary. */
  children: ReactNode;
  restoreAction: Action;
  deleteAction?: Action;
}

/** A row of a "Recently deleted" list. Its actions wrap to their own line when the summary needs the room. */
export function DeletedRecordCard({ children, restoreAction, deleteAction }: Props): ReactNode {
  const summaryWidth = useScaledLength(MIN_SUMMARY_WIDTH);
  return (
    <Card style={styles.card}>
      <View style={[styles.summary, { flexBasis: summaryWidth }]}>{children}</View>
      <View style={styles.actions}>
        {deleteAction && <Button label="Delete forever" variant="plain" compact {...deleteAction} />}
        <Button label="Restore" variant="outlined" compact {...restoreAction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    padding: spacing.md,
    gap: spacing.sm,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  actions: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.sm },
});
