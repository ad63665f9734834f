import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";

import { useSessionState } from "@/hooks/useSession";
import { pendingInviteCode } from "@/services/pendingInvite";
import { navigateBack } from "@/utils/navigation";

/** Stores the link's code and leaves. A redirect would mount a second copy of an app that is already open. */
export function InviteLinkScreen(): null {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { status } = useSessionState();
  useFocusEffect(
    useCallback(() => {
      pendingInviteCode.setValue(code);
      navigateBack(status === "signedIn" ? "/" : "/sign-in");
    }, [code, status]),
  );
  return null;
}
