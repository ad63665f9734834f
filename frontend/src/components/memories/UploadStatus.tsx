import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Typography } from "@/components/ui/Typography";
import { useUploadProgress } from "@/hooks/media/useUploadProgress";
import { useAccount } from "@/hooks/useAccount";
import { useIsOffline } from "@/hooks/useIsOffline";
import type { MemoryDraft } from "@/services/memories/MemoryDraft";
import { convertEntryToDraft } from "@/services/memories/pendingWrites";
import { showToast } from "@/services/toasts";
import type { OutboxEntry } from "@/store/outboxSlice";
import { spacing } from "@/theme/tokens";

export function UploadStatus({ entry }: { entry: OutboxEntry<MemoryDraft> }): ReactNode {
  const account = useAccount();
  const isOffline = useIsOffline();
  const fraction = useUploadProgress(entry.files);
  const isUploading = entry.files.length > 0 && !isOffline;

  function cancelSending(): void {
    convertEntryToDraft(account, entry);
    showToast("Kept as a draft on Home");
  }

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Typography variant="small" color="textSecond">
          {isOffline
            ? "Sending when you're back online"
            : `Sending… ${isUploading ? `${Math.round(fraction * 100)}%` : ""}`}
        </Typography>
        {isUploading && <ProgressBar fraction={fraction} label="Upload progress" />}
      </View>
      <Button label="Cancel" accessibilityLabel="Cancel sending" variant="plain" compact onPress={cancelSending} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginRight: -spacing.sm },
  status: { flex: 1, gap: spacing.xs },
});
