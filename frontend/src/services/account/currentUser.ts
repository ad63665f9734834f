import type { User } from "@moonthread/core/base";

import { queryKeys } from "@/api/queryKeys";

import type { Account } from "./Account";

/** The latest known user record, for code outside React. */
export function getCachedUser(account: Account): User {
  return account.queryClient.getQueryData<User>(queryKeys.me) ?? account.storedUser;
}
