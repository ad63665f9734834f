import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { confirmDeleteEntry } from "@/services/chat/messageActions";
import type { ThreadMessage } from "@/services/chat/threadMessages";
import { spacing } from "@/theme/tokens";

export function SendFailure({ message: { clientId, failureReason } }: { message: ThreadMessage }): ReactNode {
  const account = useAccount();
  return (
    <View style={styles.container}>
      <Typography role="alert" variant="captionStrong" color="accent" style={styles.reason}>
        Failed to send. {failureReason}
      </Typography>
      <View style={styles.actions}>
        <IconButton icon={Trash2} label="Delete" onPress={() => void confirmDeleteEntry(account, clientId)} />
        <Button
          label="Retry"
          icon={RotateCw}
          variant="outlined"
          compact
          onPress={() => account.outbox.retryEntry(clientId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "flex-end", gap: spacing.xs, paddingVertical: spacing.xs },
  reason: { maxWidth: "82%", textAlign: "right" },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
