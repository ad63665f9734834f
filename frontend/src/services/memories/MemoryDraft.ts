import type { CalendarDate, Visibility } from "@moonthread/core/base";

import type { DisplayMedia } from "@/services/media/LocalFile";
import type { RootState } from "@/store/store";

export interface MemoryContent {
  text: string;
  media: DisplayMedia[];
  date: CalendarDate;
  visibility: Visibility;
}

export interface MemoryVersion {
  id: string;
  version: number;
}

/** The editor's input, as drafts and the outbox store it. */
export interface MemoryDraft {
  /** The memory and version that an edit started from; absent for a new memory. */
  base?: MemoryVersion;
  changes: Partial<MemoryContent>;
}

const MEMORY_DRAFT_PREFIX = "memory:";

/** The `draftId` that "New memory" opens. An edit uses the memory's id. */
export const DEFAULT_DRAFT_ID = "new";

export function getDraftKey(draftId: string): string {
  return MEMORY_DRAFT_PREFIX + draftId;
}

/** Keyed by `draftId`. */
export function selectMemoryDrafts(state: RootState): Record<string, MemoryDraft> {
  const entries = Object.entries(state.drafts).filter(([key]) => key.startsWith(MEMORY_DRAFT_PREFIX));
  return Object.fromEntries(
    entries.map(([key, draft]) => [key.slice(MEMORY_DRAFT_PREFIX.length), draft.value as MemoryDraft]),
  );
}

export function getEditorPath(draftId: string, draft: MemoryDraft): string {
  return draft.base ? `/memories/${draft.base.id}/edit` : `/memories/new?draftId=${draftId}`;
}

/** One line that stands for a memory in compact rows and accessibility labels. */
export function summarizeContent({ text, media = [] }: Partial<MemoryContent>): string {
  if (text?.trim()) return text.trim();
  if (media.length === 0) return "A memory";
  if (media.length > 1) return `${media.length} photos`;
  return media[0]?.kind === "video" ? "A video" : "A photo";
}

export function getDefaultVisibility(coupleId: string | null): Visibility {
  return coupleId ? "partner" : "private";
}
