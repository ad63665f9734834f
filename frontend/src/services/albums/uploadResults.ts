import type { AddedAlbumItem } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { scopeToAccount } from "@/services/account/accountScope";
import { ObservableValue } from "@/utils/ObservableValue";

/** The finished uploads of the current batch. The outbox holds the unfinished ones. */
export const getUploadResults = scopeToAccount(() => new ObservableValue<AddedAlbumItem[]>([]));

export function recordUploadResult(account: Account, item: AddedAlbumItem): void {
  const results = getUploadResults(account);
  results.setValue([...results.getValue(), item]);
}

export function removeUploadResults(account: Account, predicate: (item: AddedAlbumItem) => boolean): void {
  const results = getUploadResults(account);
  results.setValue(results.getValue().filter((item) => !predicate(item)));
}
