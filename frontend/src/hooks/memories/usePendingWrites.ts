import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import type { MemoryDraft } from "@/services/memories/MemoryDraft";
import {
  changeDeletionOperation,
  changeVisibilityOperation,
  saveMemoryOperation,
} from "@/services/memories/operations";
import type { DeletionChange, VisibilityChange } from "@/services/memories/operations";
import type { OutboxEntry } from "@/store/outboxSlice";

export interface PendingWrites {
  edit: OutboxEntry<MemoryDraft> | undefined;
  visibilityChange: OutboxEntry<VisibilityChange> | undefined;
  deletion: OutboxEntry<DeletionChange> | undefined;
}

/** The latest write of each kind to this memory that the server has not confirmed. A failed edit has its own card. */
export function usePendingWrites(memoryId: string): PendingWrites {
  return {
    edit: useOutboxEntries(saveMemoryOperation).findLast(
      ({ payload, status }) => payload.base?.id === memoryId && status === "sending",
    ),
    visibilityChange: useOutboxEntries(changeVisibilityOperation).findLast(({ payload }) =>
      payload.memories.some(({ id }) => id === memoryId),
    ),
    deletion: useOutboxEntries(changeDeletionOperation).findLast(
      ({ payload }) => payload.memoryId === memoryId && payload.isDeleted,
    ),
  };
}
