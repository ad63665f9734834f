import { DAY_MS } from "@moonthread/core/base";
import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Account } from "@/services/account/Account";
import { readCompleteState } from "@/store/store";
import type { Cleanup } from "@/utils/cleanup";

import { getCreationTimeMs } from "./localFileNames";
import { deleteLocalFile, listLocalFileNames } from "./localFileStore";
import { clearMediaLinks } from "./mediaLinks";

/** A younger file may be open in a preview in another browser tab. */
const MIN_ORPHAN_AGE_MS = DAY_MS;

/** Deletes the files that no outbox entry or draft names. */
async function deleteOrphanedFiles({ userId, store }: Account): Promise<void> {
  const names = await listLocalFileNames(userId);
  // Each feature chooses the shape of its drafts, so the search is over the serialized state.
  const serializedState = JSON.stringify(await readCompleteState(AsyncStorage, userId, store));
  for (const name of names) {
    const ageMs = Date.now() - getCreationTimeMs(name);
    if (ageMs > MIN_ORPHAN_AGE_MS && !serializedState.includes(name)) await deleteLocalFile(userId, name);
  }
}

export function startMediaSync(account: Account): Cleanup {
  // A failure needs no handling: the next launch repeats the clean-up.
  deleteOrphanedFiles(account).catch(() => undefined);
  return clearMediaLinks;
}
