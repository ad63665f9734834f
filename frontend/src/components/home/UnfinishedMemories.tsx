import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";

import { MemoryLinkCard } from "@/components/memories/MemoryLinkCard";
import { UnsentMemoryCard } from "@/components/memories/UnsentMemoryCard";
import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { getEditorPath, selectMemoryDrafts } from "@/services/memories/MemoryDraft";
import { saveMemoryOperation } from "@/services/memories/operations";
import { spacing } from "@/theme/tokens";

/** Failed saves and drafts. They stay above the timeline, whatever their dates, until the user deals with them. */
export function UnfinishedMemories(): ReactNode {
  const failedEntries = useOutboxEntries(saveMemoryOperation).filter((entry) => entry.status === "failed");
  const drafts = Object.entries(useSelector(selectMemoryDrafts, shallowEqual));
  if (failedEntries.length + drafts.length === 0) return null;
  return (
    <View style={styles.list}>
      {failedEntries.map((entry) => (
        <UnsentMemoryCard key={entry.clientId} entry={entry} />
      ))}
      {drafts.map(([draftId, draft]) => (
        <MemoryLinkCard
          key={draftId}
          href={getEditorPath(draftId, draft)}
          content={draft.changes}
          captionIcon={PenLine}
          caption={draft.base ? "Unsaved edit" : "Draft"}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, marginBottom: spacing.md },
});
