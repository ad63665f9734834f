import { trimText, type Memory } from "@moonthread/core/base";
import { getValidationMessage, calendarDateSchema, memoryTextSchema } from "@moonthread/core/contract";
import { useEffect, useEffectEvent } from "react";

import { useAccount } from "@/hooks/useAccount";
import { useDraft } from "@/hooks/useDraft";
import { useMe } from "@/hooks/useMe";
import { useToday } from "@/hooks/useToday";
import { getCachedUser } from "@/services/account/currentUser";
import { readDraft } from "@/services/account/drafts";
import { getMediaKey, type LocalFile } from "@/services/media/LocalFile";
import { confirmPublishing } from "@/services/memories/audienceActions";
import { getDefaultVisibility, getDraftKey } from "@/services/memories/MemoryDraft";
import type { MemoryContent, MemoryDraft } from "@/services/memories/MemoryDraft";
import { skipOwnWrites } from "@/services/memories/ownVersions";
import { enqueueEdit, enqueueNewMemory } from "@/services/memories/pendingWrites";
import { getRowKey, type RowLocation } from "@/services/memories/timelineRows";
import type { Draft } from "@/store/draftsSlice";

type Changes = MemoryDraft["changes"];

export interface MemoryEditorState {
  content: MemoryContent;
  hasDraft: boolean;
  /** The memory has changed elsewhere since the draft was started. */
  isStale: boolean;
  /** The draft was for the partner of a couple that has ended, and is now private. */
  wasMadePrivate: boolean;
  textError: string | undefined;
  dateError: string | undefined;
  canSave: boolean;
  changeContent(changes: Changes): void;
  appendFiles(files: LocalFile[]): void;
  discardDraft(): void;
  /** Queues the memory and resolves to its row on Home, or to undefined when the user declines to publish. */
  saveMemory(): Promise<RowLocation | undefined>;
}

function readChanges(draft: Draft<MemoryDraft> | undefined, activeCoupleId: string | null): Changes {
  if (!draft) return {};
  const { changes } = draft.value;
  const isForEndedCouple = changes.visibility === "partner" && draft.coupleId !== activeCoupleId;
  return isForEndedCouple ? { ...changes, visibility: "private" } : changes;
}

function omitUnchangedFields({ text, media, date, visibility }: MemoryContent, original: MemoryContent): Changes {
  return {
    ...(text !== original.text && { text }),
    ...(media.map(getMediaKey).join() !== original.media.map(getMediaKey).join() && { media }),
    ...(date !== original.date && { date }),
    ...(visibility !== original.visibility && { visibility }),
  };
}

/** The editor's state, which lives in the draft `draftId`. `memory` is undefined for a new memory. */
export function useMemoryEditor(draftId: string, memory: Memory | undefined): MemoryEditorState {
  const account = useAccount();
  const { coupleId } = useMe();
  const today = useToday();
  const draftKey = getDraftKey(draftId);
  const [draft, setDraft] = useDraft<MemoryDraft>(draftKey);

  const base = draft?.value.base;
  // A draft with a `base` and no `memory` edits a deleted memory, whose audience is no longer known.
  const initialVisibility = base ? "private" : getDefaultVisibility(coupleId);
  const { text, media, date, visibility } = memory ?? {
    text: "",
    media: [],
    date: today,
    visibility: initialVisibility,
  };
  const original: MemoryContent = { text, media, date, visibility };
  const changes = readChanges(draft, coupleId);
  const content: MemoryContent = { ...original, ...changes };
  const textError = getValidationMessage(memoryTextSchema, content.text);
  const dateError =
    changes.date && changes.date > today
      ? "A memory's date can't be in the future."
      : getValidationMessage(calendarDateSchema, content.date);
  const hasContent = trimText(content.text) !== "" || content.media.length > 0;

  const hasDraft = draft !== undefined && (hasContent || memory !== undefined);
  // A draft that holds only an audience would preselect it, even public, for the next memory.
  const discardEmptyDraft = useEffectEvent(() => {
    if (draft && !hasDraft) setDraft(undefined);
  });
  useEffect(() => () => discardEmptyDraft(), []);

  /** Reads the store, because a picker resolves many renders after it was opened. */
  function readLatestContent(): MemoryContent {
    return { ...original, ...readChanges(readDraft(account, draftKey), getCachedUser(account).coupleId) };
  }

  function changeContent(newChanges: Changes): void {
    const nextContent = { ...readLatestContent(), ...newChanges };
    const nextChanges = omitUnchangedFields(nextContent, original);
    if (Object.keys(nextChanges).length === 0) return setDraft(undefined);
    // A new draft stores even the default audience: pairing later must not widen it.
    if (!memory) return setDraft({ changes: { ...nextChanges, visibility: nextContent.visibility } });
    setDraft({ base: base ?? { id: memory.id, version: memory.version }, changes: nextChanges });
  }

  async function saveMemory(): Promise<RowLocation | undefined> {
    if (changes.visibility === "public" && !(await confirmPublishing())) return undefined;
    // The editor has shown any newer version, so the edit is based on that one.
    if (memory) enqueueEdit(account, memory, changes);
    const key = memory ? getRowKey(memory) : enqueueNewMemory(account, content);
    setDraft(undefined);
    return { key, date: content.date };
  }

  return {
    content,
    hasDraft,
    isStale: memory !== undefined && base !== undefined && skipOwnWrites(account, base).version < memory.version,
    wasMadePrivate: changes.visibility !== draft?.value.changes.visibility,
    textError,
    dateError,
    canSave: draft !== undefined && hasContent && !textError && !dateError,
    changeContent,
    appendFiles: (files) => changeContent({ media: [...readLatestContent().media, ...files] }),
    discardDraft: () => setDraft(undefined),
    saveMemory,
  };
}
