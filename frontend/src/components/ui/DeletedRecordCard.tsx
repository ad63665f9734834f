import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Button } from "./Button";
import { Card } from "./Card";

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

/** A row of a "Recently deleted" list. */
export function DeletedRecordCard({ children, restoreAction, deleteAction }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      {children}
      <View style={styles.actions}>
        {deleteAction && <Button label="Delete forever" variant="plain" compact {...deleteAction} />}
        <Button label="Restore" icon={RotateCcw} variant="outlined" compact {...restoreAction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.sm },
});
