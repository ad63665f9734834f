import { draftsSlice, type Draft } from "@/store/draftsSlice";

import type { Account } from "./Account";
import { getCachedUser } from "./currentUser";

export function readDraft<Value>(account: Account, key: string): Draft<Value> | undefined {
  return account.store.getState().drafts[key] as Draft<Value> | undefined;
}

/** Stores `value` as JSON; undefined or "" removes the draft. */
export function writeDraft(account: Account, key: string, value: unknown): void {
  const { saveDraft, removeDraft } = draftsSlice.actions;
  const draft = { coupleId: getCachedUser(account).coupleId, value };
  account.store.dispatch(value === undefined || value === "" ? removeDraft(key) : saveDraft({ key, draft }));
}
