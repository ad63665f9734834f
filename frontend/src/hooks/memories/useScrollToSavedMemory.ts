import type { LegendListRef } from "@legendapp/list/react-native";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef, type RefObject } from "react";

import { useIsOffline } from "@/hooks/useIsOffline";
import { timelineScrollTarget } from "@/services/memories/timelineRows";

import type { Timeline } from "./useTimeline";

/** Returns the ref for Home's list. After a save, it loads pages as far as the memory's date and scrolls to its row. */
export function useScrollToSavedMemory({ rows, items, query }: Timeline): RefObject<LegendListRef | null> {
  const listRef = useRef<LegendListRef>(null);
  const isOffline = useIsOffline();
  const { hasNextPage, isFetching, isPending, isError, fetchNextPage } = query;

  useFocusEffect(
    useCallback(() => {
      const target = timelineScrollTarget.getValue();
      if (!target) return;
      const isOnLaterPage = hasNextPage && (items.at(-1)?.date ?? "") > target.date;
      if ((isPending || isOnLaterPage) && !isOffline && !isError) {
        if (!isFetching) void fetchNextPage();
        return;
      }
      // The list can be measured only once the screen is displayed again.
      const frameId = requestAnimationFrame(() => {
        timelineScrollTarget.setValue(undefined);
        const index = rows.findIndex((row) => row.key === target.key);
        if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
      });
      return () => cancelAnimationFrame(frameId);
    }, [fetchNextPage, hasNextPage, isError, isFetching, isOffline, isPending, items, rows]),
  );
  return listRef;
}
