import type { MessageKind } from "@moonthread/core/base";
import Copy from "lucide-react-native/icons/copy";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { summarizeMessage } from "@/services/chat/messageSummary";
import { copyText } from "@/services/clipboard";

interface Props {
  kind: MessageKind;
  text: string | null;
  onDelete(): void;
}

export function UndeliverableMessageRow({ kind, text, onDelete }: Props): ReactNode {
  return (
    <ListRow
      title={summarizeMessage({ kind, text })}
      trailing={
        <View style={styles.actions}>
          {text !== null && <IconButton icon={Copy} label="Copy" onPress={() => void copyText(text)} />}
          <IconButton icon={Trash2} label="Delete" onPress={onDelete} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
});
