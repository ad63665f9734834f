import ListChecks from "lucide-react-native/icons/list-checks";
import { useMemo, useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import type { Timeline } from "@/hooks/memories/useTimeline";
import { useAccount } from "@/hooks/useAccount";
import { chooseAudience } from "@/services/memories/audienceActions";
import { buildTimelineRows } from "@/services/memories/timelineRows";

import { MonthHeading } from "./MonthHeading";
import { SelectableMemoryRow } from "./SelectableMemoryRow";

/** Home while the user picks their own memories to change their audience together. */
export function MemorySelection({ timeline, onClose }: { timeline: Timeline; onClose(): void }): ReactNode {
  const account = useAccount();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const ownMemories = useMemo(() => timeline.items.filter((memory) => memory.canEdit), [timeline.items]);
  const rows = useMemo(() => buildTimelineRows(ownMemories, []), [ownMemories]);
  const selectedMemories = ownMemories.filter((memory) => selectedIds.includes(memory.id));
  const hasSelection = selectedMemories.length > 0;

  function toggleMemory(memoryId: string): void {
    setSelectedIds((ids) => (ids.includes(memoryId) ? ids.filter((id) => id !== memoryId) : [...ids, memoryId]));
  }

  async function changeAudience(): Promise<void> {
    if (await chooseAudience(account, selectedMemories)) onClose();
  }

  // "All" would be untrue while older pages are not loaded.
  const selectLabel = timeline.query.hasNextPage ? `Select ${ownMemories.length}` : "Select all";
  const header = (
    <ScreenHeader
      title={hasSelection ? `${selectedMemories.length} selected` : "Select memories"}
      leading="close"
      onLeadingPress={onClose}
    >
      <Button
        label={hasSelection ? "Clear" : selectLabel}
        variant="plain"
        compact
        disabled={ownMemories.length === 0}
        onPress={() => setSelectedIds(hasSelection ? [] : ownMemories.map((memory) => memory.id))}
      />
    </ScreenHeader>
  );
  return (
    <Screen isTab header={header}>
      <PagedList
        query={timeline.query}
        rows={rows}
        extraData={selectedIds}
        getRowKey={(row) => row.key}
        estimatedItemSize={80}
        renderRow={(row, index) =>
          row.type === "memory" && (
            <>
              {row.startsMonth && <MonthHeading date={row.date} isFirst={index === 0} />}
              <SelectableMemoryRow
                memory={row.memory}
                isSelected={selectedIds.includes(row.memory.id)}
                onToggle={() => toggleMemory(row.memory.id)}
              />
            </>
          )
        }
        empty={
          <EmptyState
            icon={ListChecks}
            title="None of yours here"
            message="You can change who sees the memories that you wrote."
            action={
              timeline.query.hasNextPage
                ? { label: "Look further back", onPress: timeline.query.fetchNextPage }
                : undefined
            }
          />
        }
      />
      <ScreenFooter>
        <Button label="Change who can see" disabled={!hasSelection} onPress={changeAudience} />
      </ScreenFooter>
    </Screen>
  );
}
