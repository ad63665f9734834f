import { router, usePathname } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import { pendingInviteCode } from "@/services/pendingInvite";

/** Opens Pairing with an invite link's code once Home is showing. */
export function PendingInviteRedirect(): null {
  const code = useSyncExternalStore(pendingInviteCode.subscribe, pendingInviteCode.getValue);
  const isOnHome = usePathname() === "/";
  useEffect(() => {
    if (!code || !isOnHome) return;
    pendingInviteCode.setValue(undefined);
    router.push({ pathname: "/pair", params: { code } });
  }, [code, isOnHome]);
  return null;
}
