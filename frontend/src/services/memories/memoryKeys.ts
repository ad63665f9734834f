import type { CalendarDate, PreviewViewer, Visibility } from "@moonthread/core/base";
import type { QueryKey } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";

export interface TimelineFilter {
  query?: string;
  visibility?: Visibility;
}

export const memoryKeys = {
  home: [...queryKeys.memories, "home"],
  deleted: [...queryKeys.memories, "deleted"],
  search: (filter: TimelineFilter): QueryKey => [...queryKeys.memories, "search", filter],
  onThisDay: (today: CalendarDate): QueryKey => [...queryKeys.memories, "onThisDay", today],
  preview: (viewer: PreviewViewer): QueryKey => [...queryKeys.memories, "preview", viewer],
  detail: (memoryId: string): QueryKey => [...queryKeys.memories, "detail", memoryId],
};
