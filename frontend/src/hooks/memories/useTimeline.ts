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

function matchesFilter(memory: Memory, { query = "", visibility = memory.visibility }: TimelineFilter): boolean {
  return memory.visibility === visibility && memory.text.toLowerCase().includes(query.toLowerCase());
}

export function useTimeline({ query: searchText, visibility }: TimelineFilter): Timeline {
  const { client } = useAccount();
  const filter = useMemo(() => ({ query: searchText, visibility }), [searchText, visibility]);
  const isFiltered = Boolean(searchText || visibility);
  const home = usePagedQuery({
    queryKey: memoryKeys.home,
    fetchPage: (cursor, signal) => client.call(api.listMemories, { query: { cursor }, signal }),
    meta: { persistence: "essential" },
  });
  const search = usePagedQuery({
    queryKey: memoryKeys.search(filter),
    fetchPage: (cursor, signal) => client.call(api.listMemories, { query: { ...filter, cursor }, signal }),
    enabled: isFiltered,
    meta: { persistence: "never" },
  });
  // Until the server answers a search, and while offline, the matches among the loaded pages stand in.
  const loadedMatches = useMemo(
    () => home.items.filter((memory) => matchesFilter(memory, filter)),
    [filter, home.items],
  );
  const items = search.query.data ? search.items : loadedMatches;
  const { query } = isFiltered ? search : home;

  const entries = useOutboxEntries(saveMemoryOperation);
  const rows = useMemo(() => {
    const newEntries = entries.filter((entry) => !isFiltered && !entry.payload.base && entry.status === "sending");
    return buildTimelineRows(items, newEntries);
  }, [entries, isFiltered, items]);
  return { items, query, rows, isFiltered };
}
