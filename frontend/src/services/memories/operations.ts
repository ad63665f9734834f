import { api, hasErrorCode, truncateText, type Memory, type Visibility } from "@moonthread/core/base";

import type { PagedData } from "@/api/pagedData";
import type { Account, OutboxOperation } from "@/services/account/Account";
import { isLocalFile } from "@/services/media/LocalFile";
import type { OutboxEntry } from "@/store/outboxSlice";
import { formatCount } from "@/utils/format";

import { removeCachedMemories, updateCachedMemory } from "./memoryCache";
import { summarizeContent, type MemoryDraft, type MemoryVersion } from "./MemoryDraft";
import { memoryKeys } from "./memoryKeys";
import { recordOwnWrite, skipOwnWrites } from "./ownVersions";

/** Orders the writes to existing memories. Uploads stay out of it, so that none delays a narrowing. */
export const MEMORY_QUEUE_KEY = "memories";

const SAVED_AS_PRIVATE_NOTICE = "That pairing has ended, so this was saved for you only.";

function addToCachedHome({ queryClient }: Account, memory: Memory): void {
  queryClient.setQueryData<PagedData<Memory>>(memoryKeys.home, (data) => {
    const [firstPage, ...otherPages] = data?.pages ?? [];
    return (
      data && firstPage && { ...data, pages: [{ ...firstPage, items: [memory, ...firstPage.items] }, ...otherPages] }
    );
  });
}

export const saveMemoryOperation: OutboxOperation<MemoryDraft> = {
  name: "memory.save",
  describeEntry: ({ payload }) => `Memory: ${truncateText(summarizeContent(payload.changes), 60)}`,
  async sendEntry(account, entry, objectKeys) {
    // An audience change during the upload has replaced `visibility` in the stored entry.
    const { payload } = (account.store.getState().outbox[entry.clientId] ?? entry) as OutboxEntry<MemoryDraft>;
    const { text, date, visibility, media } = payload.changes;
    const uploadedKeys = [...objectKeys];
    const fields = {
      text,
      date,
      coupleId: entry.coupleId ?? undefined,
      media: media?.map((file) => ({ objectKey: (isLocalFile(file) ? uploadedKeys.shift() : file.objectKey) ?? "" })),
    };

    let memory: Memory;
    if (payload.base) {
      const base = skipOwnWrites(account, payload.base);
      const body = { ...fields, visibility, version: base.version };
      memory = await account.client.call(api.updateMemory, { params: { id: base.id }, body });
      recordOwnWrite(account, base, memory);
      updateCachedMemory(account.queryClient, memory.id, () => memory);
    } else {
      const body = { ...fields, visibility: visibility ?? "private", clientId: entry.clientId };
      memory = await account.client.call(api.createMemory, { body });
      addToCachedHome(account, memory);
    }
    if (visibility === "partner" && memory.visibility === "private") account.showNotice(SAVED_AS_PRIVATE_NOTICE);
  },
  handleFailure: (account) => account.showNotice("A memory couldn't be saved. It's waiting for you on Home."),
};

export interface VisibilityChange {
  visibility: Visibility;
  memories: MemoryVersion[];
}

export const changeVisibilityOperation: OutboxOperation<VisibilityChange> = {
  name: "memory.visibility",
  describeEntry: ({ payload }) => `A new audience for ${formatCount(payload.memories.length, "memory", "memories")}`,
  async sendEntry(account, { payload, coupleId }) {
    const { visibility } = payload;
    const memories = payload.memories.map((base) => skipOwnWrites(account, base));
    const body = { visibility, memories, coupleId: coupleId ?? undefined };
    const { items, skippedIds } = await account.client.call(api.changeMemoryVisibility, { body });
    for (const base of memories) {
      const memory = items.find((item) => item.id === base.id);
      if (!memory) continue;
      recordOwnWrite(account, base, memory);
      updateCachedMemory(account.queryClient, memory.id, () => memory);
    }
    if (items.some((memory) => memory.visibility !== visibility)) {
      account.showNotice(SAVED_AS_PRIVATE_NOTICE);
    } else if (skippedIds.length > 0) {
      const subject = formatCount(skippedIds.length, "memory", "memories");
      account.showNotice(`${subject} had changed elsewhere, so the audience stayed as it was.`);
    }
  },
  handleFailure: (account, _entry, error) => account.showNotice(`The audience didn't change. ${error.message}`),
};

export interface DeletionChange {
  memoryId: string;
  isDeleted: boolean;
}

export const changeDeletionOperation: OutboxOperation<DeletionChange> = {
  name: "memory.deletion",
  describeEntry: ({ payload }) => (payload.isDeleted ? "Deleting a memory" : "Restoring a memory"),
  async sendEntry({ client, queryClient }, { payload }) {
    const params = { id: payload.memoryId };
    try {
      if (payload.isDeleted) await client.call(api.deleteMemory, { params });
      else await client.call(api.restoreMemory, { params });
    } catch (error) {
      // The memory has been purged, so there is nothing left to delete or restore.
      if (!hasErrorCode(error, "not_found")) throw error;
    }
    if (payload.isDeleted)
      removeCachedMemories(queryClient, (memory) => memory.id === params.id && !("daysLeft" in memory));
  },
  handleFailure(account, { payload }, error) {
    account.showNotice(`The memory wasn't ${payload.isDeleted ? "deleted" : "restored"}. ${error.message}`);
  },
};

export const memoryOperations: OutboxOperation[] = [
  saveMemoryOperation,
  changeVisibilityOperation,
  changeDeletionOperation,
];
