import { api, truncateText, type PreviewViewer } from "@moonthread/core/base";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { NoticeBox } from "@/components/ui/NoticeBox";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useAccount } from "@/hooks/useAccount";
import { useCouple } from "@/hooks/useCouple";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { memoryKeys } from "@/services/memories/memoryKeys";
import { spacing } from "@/theme/tokens";

import { MemoryCard } from "./MemoryCard";

export function AudiencePreviewScreen(): ReactNode {
  const { client } = useAccount();
  const partnerName = useCouple()?.partner.nickname;
  const [chosenViewer, setChosenViewer] = useState<PreviewViewer>("partner");
  const viewer = partnerName ? chosenViewer : "anyone";
  const { items, query } = usePagedQuery({
    queryKey: memoryKeys.preview(viewer),
    fetchPage: (cursor, signal) => client.call(api.previewMemories, { query: { viewer, cursor }, signal }),
    meta: { persistence: "never" },
  });
  const viewerName = viewer === "partner" ? partnerName : "a stranger";

  const header = (
    <View style={styles.header}>
      {partnerName && (
        <SegmentedControl<PreviewViewer>
          label="See it as"
          options={[
            { value: "partner", label: truncateText(partnerName, 10) },
            { value: "anyone", label: "Anyone" },
          ]}
          value={viewer}
          onChange={setChosenViewer}
        />
      )}
      {items.length > 0 && (
        <NoticeBox
          icon={Eye}
          title={`All that ${viewerName} can see`}
          message="Your other memories leave no trace. Tap a label to change who sees one."
        />
      )}
    </View>
  );
  return (
    <Screen header={<ScreenHeader title="See it as" />}>
      <PagedList
        query={query}
        rows={items}
        getRowKey={(memory) => memory.id}
        renderRow={(memory) => <MemoryCard memory={memory} />}
        estimatedItemSize={320}
        header={header}
        empty={
          <EmptyState
            icon={EyeOff}
            title="Nothing to see"
            message={`None of your memories is visible to ${viewerName}.`}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
