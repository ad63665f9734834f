import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { confirmDeleteEntry } from "@/services/chat/messageActions";
import type { ThreadMessage } from "@/services/chat/threadMessages";
import { spacing } from "@/theme/tokens";

export function SendFailure({ message: { clientId, failureReason } }: { message: ThreadMessage }): ReactNode {
  const account = useAccount();
  return (
    <View style={styles.container}>
      <Typography role="alert" variant="caption" color="textSecond" style={styles.reason}>
        Failed to send. {failureReason}
      </Typography>
      <View style={styles.actions}>
        <Button label="Delete" variant="plain" compact onPress={() => void confirmDeleteEntry(account, clientId)} />
        <Button label="Retry" variant="outlined" compact onPress={() => account.outbox.retryEntry(clientId)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "flex-end", gap: spacing.xs, paddingVertical: spacing.xs },
  reason: { maxWidth: "82%", textAlign: "right" },
  actions: { flexDirection: "row", gap: spacing.sm },
});
