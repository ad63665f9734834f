import { Redirect, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactNode } from "react";

import { useSessionState } from "@/hooks/useSession";
import { pendingInviteCode } from "@/services/pendingInvite";

export function InviteLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { status } = useSessionState();
  useEffect(() => pendingInviteCode.setValue(code), [code]);
  return <Redirect href={status === "signedIn" ? "/" : "/sign-in"} />;
}
