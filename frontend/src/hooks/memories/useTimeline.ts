import { api, type Memory } from "@moonthread/core/base";
import { useMemo } from "react";

import { useAccount } from "@/hooks/useAccount";
import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { memoryKeys, type TimelineFilter } from "@/services/memories/memoryKeys";
import { saveMemoryOperation } from "@/services/memories/operations";
import { buildTimelineRows, type TimelineRow } from "@/services/memories/timelineRows";

export interface Timeline extends PagedQuery<Memory> {
  rows: TimelineRow[];
  isFiltered: boolean;
}

export function useTimeline(filter: TimelineFilter): Timeline {
  const { client } = useAccount();
  const isFiltered = Boolean(filter.query || filter.visibility);
  const { items, query } = usePagedQuery({
    queryKey: isFiltered ? memoryKeys.search(filter) : memoryKeys.home,
    fetchPage: (cursor, signal) => client.call(api.listMemories, { query: { ...filter, cursor }, signal }),
    meta: { persistence: isFiltered ? "never" : "essential" },
  });
  const entries = useOutboxEntries(saveMemoryOperation);
  const rows = useMemo(() => {
    const newEntries = entries.filter((entry) => !isFiltered && !entry.payload.base && entry.status === "sending");
    return buildTimelineRows(items, newEntries);
  }, [entries, isFiltered, items]);
  return { items, query, rows, isFiltered };
}
