import type { AddedAlbumItem } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { ObservableValue } from "@/utils/ObservableValue";

const resultsByAccount = new WeakMap<Account, ObservableValue<AddedAlbumItem[]>>();

/** The finished uploads of the current batch. The outbox holds the unfinished ones. */
export function getUploadResults(account: Account): ObservableValue<AddedAlbumItem[]> {
  const results = resultsByAccount.get(account) ?? new ObservableValue<AddedAlbumItem[]>([]);
  resultsByAccount.set(account, results);
  return results;
}

export function recordUploadResult(account: Account, item: AddedAlbumItem): void {
  const results = getUploadResults(account);
  results.setValue([...results.getValue(), item]);
}

export function removeUploadResults(account: Account, predicate: (item: AddedAlbumItem) => boolean): void {
  const results = getUploadResults(account);
  results.setValue(results.getValue().filter((item) => !predicate(item)));
}
