import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import type { Account } from "./Account";

/** Each tab loads its own copy of the outbox, and would otherwise send an entry that the user deleted in another. */
export function startTabSync({ userId, store, outbox }: Account): Cleanup {
  const channel = new BroadcastChannel(`moonthread:${userId}:removedEntries`);
  channel.onmessage = ({ data: clientIds }: MessageEvent<string[]>) => {
    // The tab that removed an entry has released its files or passed them on.
    for (const clientId of clientIds) outbox.removeEntry(clientId, { keepFiles: true });
  };

  let previousEntries = store.getState().outbox;
  function broadcastRemovals(): void {
    const entries = store.getState().outbox;
    if (entries === previousEntries) return;
    const removedIds = Object.keys(previousEntries).filter((clientId) => !(clientId in entries));
    previousEntries = entries;
    if (removedIds.length > 0) channel.postMessage(removedIds);
  }

  return combineCleanups(store.subscribe(broadcastRemovals), () => channel.close());
}
