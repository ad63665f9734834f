import { api, type Anniversary } from "@moonthread/core/base";

import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import type { Account, OutboxOperation } from "@/services/account/Account";
import { readDraft, writeDraft } from "@/services/account/drafts";
import { selectOperationEntries } from "@/services/account/outboxEntries";
import { outboxSlice, type OutboxEntry } from "@/store/outboxSlice";

import { cacheAnniversary, removeCachedAnniversaries } from "./anniversaryCache";
import type { AnniversaryDraft } from "./anniversaryDrafts";
import type { AnniversaryWrite } from "./AnniversaryWrite";

export type AnniversaryEntry = OutboxEntry<AnniversaryWrite>;

const ACTION_LABELS: Record<AnniversaryWrite["action"], string> = {
  create: "New anniversary",
  update: "Edited anniversary",
  setReminder: "Reminder",
  delete: "Deleted anniversary",
  restore: "Restored anniversary",
};

export function listAnniversaryEntries({ store }: Account): AnniversaryEntry[] {
  return selectOperationEntries(store.getState(), writeAnniversaryOperation);
}

async function callRoute({ client }: Account, entry: AnniversaryEntry): Promise<Anniversary | undefined> {
  const write = entry.payload;
  const params = { id: write.id };
  const coupleId = entry.coupleId ?? undefined;
  switch (write.action) {
    case "create":
      return client.call(api.createAnniversary, { body: { ...write.values, clientId: write.id, coupleId } });
    case "update":
      return client.call(api.updateAnniversary, {
        params,
        body: { ...write.changes, version: write.version, coupleId },
      });
    case "setReminder":
      return client.call(api.updateReminder, { params, body: write.changes });
    case "delete":
      await client.call(api.deleteAnniversary, { params });
      return undefined;
    case "restore":
      return client.call(api.restoreAnniversary, { params });
  }
}

/** Writes queued behind `sentEntry` were made on top of it, so they take the id and the version that it produced. */
function rebaseQueuedWrites(account: Account, sentEntry: AnniversaryEntry, saved: Anniversary): void {
  const sentWrite = sentEntry.payload;
  // A larger step includes another device's edit, against which the queued ones are stale.
  const isOwnVersion = sentWrite.action === "update" && saved.version === sentWrite.version + 1;
  for (const { clientId, payload: write } of listAnniversaryEntries(account)) {
    if (clientId === sentEntry.clientId || write.id !== sentWrite.id) continue;
    const payload = {
      ...write,
      id: saved.id,
      ...(isOwnVersion && write.action === "update" && { version: saved.version }),
    };
    account.store.dispatch(outboxSlice.actions.updateEntry({ clientId, changes: { payload } }));
  }
}

function requestsSharing(write: AnniversaryWrite): boolean {
  if (write.action === "create") return write.values.visibility === "partner";
  return write.action === "update" && write.changes.visibility === "partner";
}

/** Every anniversary write is this one operation, so that the entries form one ordered log. */
export const writeAnniversaryOperation: OutboxOperation<AnniversaryWrite> = {
  name: "anniversary.write",
  describeEntry: ({ payload }) => `${ACTION_LABELS[payload.action]}: ${payload.title}`,

  async sendEntry(account, entry) {
    const write = entry.payload;
    const saved = await callRoute(account, entry);
    if (saved) {
      cacheAnniversary(account, saved);
      rebaseQueuedWrites(account, entry, saved);
    } else {
      removeCachedAnniversaries(account, ({ id }) => id === write.id);
    }
    refreshQueries(account.queryClient, queryKeys.anniversaries);
    if (saved && saved.visibility === "private" && requestsSharing(write)) {
      account.showNotice(`Your pairing has ended, so “${saved.title}” was saved for you only.`);
    }
  },

  handleFailure(account, { clientId, payload: write }, error) {
    // An entry with typed content stays in the list, with Retry and Delete, unless it becomes a draft.
    if (write.action === "update" && (error.code === "stale_version" || error.code === "not_found")) {
      const changes = { ...readDraft<AnniversaryDraft>(account, write.draftKey)?.value.changes, ...write.changes };
      writeDraft(account, write.draftKey, { changes, isStale: true } satisfies AnniversaryDraft);
      account.outbox.removeEntry(clientId);
      account.showNotice(
        error.code === "not_found"
          ? `“${write.title}” was deleted on another device. Restore it to get your edit back.`
          : `“${write.title}” changed on another device. Your edit is kept as a draft.`,
      );
    } else {
      if (write.action !== "create" && write.action !== "update") account.outbox.removeEntry(clientId);
      account.showNotice(`Your change to “${write.title}” wasn't saved. ${error.message}`);
    }
  },
};

export function enqueueAnniversaryWrite(account: Account, write: AnniversaryWrite): void {
  account.outbox.enqueueEntry(writeAnniversaryOperation, write, { queueKey: "anniversaries" });
}

export const anniversaryOperations: OutboxOperation[] = [writeAnniversaryOperation];
