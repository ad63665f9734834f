import type { Couple, User } from "@moonthread/core/base";

import { queryKeys } from "@/api/queryKeys";

import type { Account } from "./Account";

/** The latest known user record, for code outside React. */
export function getCachedUser(account: Account): User {
  return account.queryClient.getQueryData<User>(queryKeys.me) ?? account.storedUser;
}

/** The active couple. Undefined when the user is unpaired, and while the cache holds none or an earlier one. */
export function getCachedCouple(account: Account): Couple | undefined {
  const couple = account.queryClient.getQueryData<Couple | null>(queryKeys.couple);
  return couple?.id === getCachedUser(account).coupleId ? couple : undefined;
}
