import { router } from "expo-router";
import BookHeart from "lucide-react-native/icons/book-heart";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useMemo, useState, type ReactNode } from "react";

import { MemoryCard } from "@/components/memories/MemoryCard";
import { MemorySkeleton } from "@/components/memories/MemorySkeleton";
import { UnsentMemoryCard } from "@/components/memories/UnsentMemoryCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { useScrollToSavedMemory } from "@/hooks/memories/useScrollToSavedMemory";
import { useTimeline } from "@/hooks/memories/useTimeline";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { chooseOption } from "@/services/dialogs";
import type { TimelineFilter } from "@/services/memories/memoryKeys";
import { timelineScrollTarget, type TimelineRow } from "@/services/memories/timelineRows";

import { HomeOverview } from "./HomeOverview";
import { HomeTopBar } from "./HomeTopBar";
import { MemorySelection } from "./MemorySelection";
import { MonthHeading } from "./MonthHeading";
import { TimelineFilterBar } from "./TimelineFilterBar";

function renderRow(row: TimelineRow, index: number): ReactNode {
  return (
    <>
      {row.startsMonth && <MonthHeading date={row.date} isFirst={index === 0} />}
      {row.type === "memory" ? <MemoryCard memory={row.memory} /> : <UnsentMemoryCard entry={row.entry} />}
    </>
  );
}

async function openAddMenu(): Promise<void> {
  const path = await chooseOption("Add to your story", [
    { value: "/memories/new", title: "New memory", detail: "Words, photos or a video.", icon: NotebookPen },
    { value: "/anniversaries/editor", title: "New anniversary", detail: "A date to remember.", icon: CalendarHeart },
  ]);
  if (path) router.push(path);
}

export function HomeScreen(): ReactNode {
  // Undefined while the search is closed.
  const [filter, setFilter] = useState<TimelineFilter>();
  const [isSelecting, setIsSelecting] = useState(false);
  const searchText = useDebouncedValue(filter?.query?.trim());
  const timeline = useTimeline(filter ? { ...filter, query: searchText } : {});
  const listRef = useScrollToSavedMemory(timeline);
  // A search could hide the memory that was just saved.
  useEffect(() => timelineScrollTarget.subscribe(() => setFilter(undefined)), []);
  useHardwareBack(isSelecting || filter !== undefined, () =>
    isSelecting ? setIsSelecting(false) : setFilter(undefined),
  );
  // The same element each time, so that a change in the timeline does not render the overview again.
  const overview = useMemo(
    () => <HomeOverview onStartSearch={() => setFilter({})} onStartSelection={() => setIsSelecting(true)} />,
    [],
  );

  if (isSelecting) return <MemorySelection timeline={timeline} onClose={() => setIsSelecting(false)} />;

  const emptyState = timeline.isFiltered ? (
    <EmptyState
      icon={SearchX}
      title="No memory matches"
      message="Try another word, or a different audience."
      action={{ label: "Show all", onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon={BookHeart}
      title="Record your first memory"
      message="A line or a photo is enough. You choose who sees it."
      action={{ label: "Write a memory", variant: "outlined", onPress: () => router.push("/memories/new") }}
    />
  );
  return (
    <Screen
      isTab
      header={
        filter ? (
          <TimelineFilterBar filter={filter} onChange={setFilter} onStartSelection={() => setIsSelecting(true)} />
        ) : (
          <HomeTopBar />
        )
      }
    >
      <PagedList
        key={filter ? "search" : "home"}
        ref={listRef}
        query={timeline.query}
        rows={timeline.rows}
        getRowKey={(row) => row.key}
        renderRow={renderRow}
        showsFirstRowBeforeLayout
        estimatedItemSize={280}
        header={filter ? undefined : overview}
        skeleton={<MemorySkeleton />}
        empty={emptyState}
      />
      {!filter && <FloatingButton label="Add a memory or anniversary" onPress={openAddMenu} />}
    </Screen>
  );
}
