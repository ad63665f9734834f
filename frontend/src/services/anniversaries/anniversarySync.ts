import type { Account } from "@/services/account/Account";
import type { Cleanup } from "@/utils/cleanup";

export function startAnniversarySync(_account: Account): Cleanup {
  return () => undefined;
}
