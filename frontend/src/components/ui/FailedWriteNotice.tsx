import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAccount } from "@/hooks/useAccount";
import type { OutboxEntry } from "@/store/outboxSlice";
import { spacing } from "@/theme/tokens";

import { Button } from "./Button";
import { NoticeBox } from "./NoticeBox";

interface Props {
  entry: OutboxEntry;
  title: string;
  removeLabel: string;
  onRemove(): void;
  onEdit?(): void;
}

export function FailedWriteNotice({ entry, title, removeLabel, onRemove, onEdit }: Props): ReactNode {
  const { outbox } = useAccount();
  // Sending the same version again would be refused again.
  const isStale = entry.error?.code === "stale_version";
  const buttonProps = { compact: true, style: styles.action };
  return (
    <NoticeBox icon={CircleAlert} title={title} message={entry.error?.message}>
      <View style={styles.actions}>
        <Button {...buttonProps} label={removeLabel} variant="outlined" onPress={onRemove} />
        {onEdit && (
          <Button
            {...buttonProps}
            label={isStale ? "Review" : "Edit"}
            variant={isStale ? "filled" : "outlined"}
            onPress={onEdit}
          />
        )}
        {!isStale && <Button {...buttonProps} label="Retry" onPress={() => outbox.retryEntry(entry.clientId)} />}
      </View>
    </NoticeBox>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
