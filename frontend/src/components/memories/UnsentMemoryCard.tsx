import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AudienceLabel } from "@/components/audience/AudienceLabel";
import { Card } from "@/components/ui/Card";
import { FailedWriteNotice } from "@/components/ui/FailedWriteNotice";
import { useAccount } from "@/hooks/useAccount";
import { useMe } from "@/hooks/useMe";
import { useToday } from "@/hooks/useToday";
import { confirmAction } from "@/services/dialogs";
import type { MemoryDraft } from "@/services/memories/MemoryDraft";
import { convertEntryToDraft } from "@/services/memories/pendingWrites";
import type { OutboxEntry } from "@/store/outboxSlice";
import { spacing } from "@/theme/tokens";

import { formatMemoryDate } from "./formatMemoryDate";
import { MemoryByline } from "./MemoryByline";
import { MemoryExcerpt } from "./MemoryExcerpt";
import { UploadStatus } from "./UploadStatus";

/** A new memory that is being sent, or a new memory or edit that has failed. */
export function UnsentMemoryCard({ entry }: { entry: OutboxEntry<MemoryDraft> }): ReactNode {
  const account = useAccount();
  const me = useMe();
  const today = useToday();
  const { base, changes } = entry.payload;

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: base ? "Delete these changes?" : "Delete this memory?",
      message: "This was never saved, so it can't be brought back.",
      confirmLabel: "Delete forever",
    });
    if (isConfirmed) account.outbox.removeEntry(entry.clientId);
  }

  return (
    <Card testID="unsent-memory" style={[styles.card, entry.status === "sending" && styles.sendingCard]}>
      <View style={styles.header}>
        <MemoryByline author={me} caption={base ? "Your edit" : formatMemoryDate(changes.date ?? today, today)} />
        {changes.visibility && <AudienceLabel visibility={changes.visibility} />}
      </View>
      <MemoryExcerpt {...changes} />
      {entry.status === "sending" ? (
        <UploadStatus entry={entry} />
      ) : (
        <FailedWriteNotice
          entry={entry}
          title={base ? "Your edit is kept as a draft" : "Not sent"}
          removeLabel="Delete"
          onRemove={() => void deleteEntry()}
          onEdit={() => router.push(convertEntryToDraft(account, entry))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
  sendingCard: { paddingBottom: spacing.xs },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: spacing.sm },
});
