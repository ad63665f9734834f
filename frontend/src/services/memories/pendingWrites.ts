import { isNarrowerVisibility, MAX_MEMORIES_PER_REQUEST } from "@moonthread/core/base";
import type { Memory, Visibility } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { selectOperationEntries } from "@/services/account/outboxEntries";
import { isLocalFile } from "@/services/media/LocalFile";
import { draftsSlice } from "@/store/draftsSlice";
import { outboxSlice, type OutboxEntry } from "@/store/outboxSlice";

import { getDraftKey, getEditorPath, type MemoryContent, type MemoryDraft, type MemoryVersion } from "./MemoryDraft";
import { changeVisibilityOperation, MEMORY_QUEUE_KEY, saveMemoryOperation } from "./operations";

export function findPendingEdit(account: Account, memoryId: string): OutboxEntry<MemoryDraft> | undefined {
  const entries = selectOperationEntries(account.store.getState(), saveMemoryOperation);
  return entries.find((entry) => entry.payload.base?.id === memoryId);
}

/** Makes an unsent edit of the memory carry `visibility`. Returns true when that edit is being sent. */
function setPendingEditVisibility(account: Account, memoryId: string, visibility: Visibility): boolean {
  const entry = findPendingEdit(account, memoryId);
  if (!entry) return false;
  const payload: MemoryDraft = { ...entry.payload, changes: { ...entry.payload.changes, visibility } };
  account.store.dispatch(outboxSlice.actions.updateEntry({ clientId: entry.clientId, changes: { payload } }));
  return entry.status === "sending";
}

/** `coupleId` is the couple that the user was shown when choosing; it defaults to the active one. */
export function enqueueVisibilityChange(
  account: Account,
  memories: Memory[],
  visibility: Visibility,
  coupleId?: string | null,
): void {
  const remainingMemories: MemoryVersion[] = [];
  for (const { id, version, visibility: currentVisibility } of memories) {
    const isEditPending = setPendingEditVisibility(account, id, visibility);
    // The card already shows the edit, which may remove something private, so a widening travels only with it.
    if (!isEditPending || !isNarrowerVisibility(currentVisibility, visibility)) remainingMemories.push({ id, version });
  }
  while (remainingMemories.length > 0) {
    const payload = { visibility, memories: remainingMemories.splice(0, MAX_MEMORIES_PER_REQUEST) };
    account.outbox.enqueueEntry(changeVisibilityOperation, payload, { queueKey: MEMORY_QUEUE_KEY, coupleId });
  }
}

/** Returns the new memory's `clientId`. */
export function enqueueNewMemory(account: Account, content: MemoryContent): string {
  return account.outbox.enqueueEntry(
    saveMemoryOperation,
    { changes: content },
    { files: content.media.filter(isLocalFile) },
  );
}

/**
 * A narrowing is also sent ahead by itself, so that no upload delays it. The edit still carries its visibility: new
 * content must never be stored under the old audience, even if that first request fails.
 */
export function enqueueEdit(account: Account, memory: Memory, changes: Partial<MemoryContent>): void {
  const { visibility, ...contentChanges } = changes;
  if (visibility && isNarrowerVisibility(visibility, memory.visibility)) {
    enqueueVisibilityChange(account, [memory], visibility);
    if (Object.keys(contentChanges).length === 0) return;
  }
  const files = changes.media?.filter(isLocalFile) ?? [];
  const queueKey = files.length === 0 ? MEMORY_QUEUE_KEY : undefined;
  const base = { id: memory.id, version: memory.version };
  account.outbox.enqueueEntry(saveMemoryOperation, { base, changes }, { files, queueKey });
}

/** Moves an unsent entry back into the drafts with its files, and returns the path of its editor. */
export function convertEntryToDraft(account: Account, entry: OutboxEntry<MemoryDraft>): string {
  const { payload: draft, clientId, coupleId } = entry;
  const draftId = draft.base?.id ?? clientId;
  // `writeDraft` would name the active couple; the draft must keep the couple that the entry was written for.
  account.store.dispatch(
    draftsSlice.actions.saveDraft({ key: getDraftKey(draftId), draft: { coupleId, value: draft } }),
  );
  account.outbox.removeEntry(clientId, { keepFiles: true });
  return getEditorPath(draftId, draft);
}
