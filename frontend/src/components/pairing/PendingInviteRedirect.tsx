import { router, useSegments } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import { pendingInviteCode } from "@/services/pendingInvite";

/** Opens Pairing with an invite link's code once the signed-in app is showing. */
export function PendingInviteRedirect(): null {
  const code = useSyncExternalStore(pendingInviteCode.subscribe, pendingInviteCode.getValue);
  const [group, screenName]: string[] = useSegments();
  const isAppShowing = group === "(account)" && screenName !== "welcome";
  useEffect(() => {
    if (!code || !isAppShowing) return;
    pendingInviteCode.setValue(undefined);
    router.push({ pathname: "/pair", params: { code } });
  }, [code, isAppShowing]);
  return null;
}
