import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";

interface Props {
  /** Names the deleted record for screen readers. */
  subject: string;
  onRestore(): void;
  onDeleteForever: (() => void) | undefined;
}

export function RecoveryActions({ subject, onRestore, onDeleteForever }: Props): ReactNode {
  return (
    <View style={styles.actions}>
      <Button compact variant="plain" label="Restore" accessibilityLabel={`Restore: ${subject}`} onPress={onRestore} />
      {onDeleteForever && <IconButton icon={Trash2} label={`Delete forever: ${subject}`} onPress={onDeleteForever} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingLeft: 2,
    paddingVertical: 2,
  },
});
