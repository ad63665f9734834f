import Copy from "lucide-react-native/icons/copy";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useAccount } from "@/hooks/useAccount";
import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { confirmDeleteEntry } from "@/services/chat/messageActions";
import { summarizeMessage } from "@/services/chat/messageSummary";
import { sendMessageOperation } from "@/services/chat/sendMessage";
import { copyText } from "@/services/clipboard";

/** The messages that were still in the outbox when the couple ended. */
export function UndeliverableMessageList(): ReactNode {
  const account = useAccount();
  const entries = useOutboxEntries(sendMessageOperation);
  if (entries.length === 0) return null;
  return (
    <ListGroup title="Failed to send" footnote="The chat closed before these could be sent.">
      {entries.map(({ clientId, payload: { kind, text } }) => (
        <ListRow
          key={clientId}
          title={summarizeMessage({ kind, text })}
          trailing={
            <View style={styles.actions}>
              {text !== null && <IconButton icon={Copy} label="Copy" onPress={() => void copyText(text)} />}
              <IconButton icon={Trash2} label="Delete" onPress={() => void confirmDeleteEntry(account, clientId)} />
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
});
