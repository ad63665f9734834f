import { hasErrorCode } from "@moonthread/core/base";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import Wind from "lucide-react-native/icons/wind";
import type { ReactNode } from "react";

import { getErrorMessage } from "@/api/errors";
import { useAccount } from "@/hooks/useAccount";
import { useIsOffline } from "@/hooks/useIsOffline";
import { navigateBack } from "@/utils/navigation";

import { EmptyState } from "./EmptyState";
import { Skeleton } from "./Skeleton";

interface Props {
  query: { error: Error | null; refetch(): unknown };
  skeleton?: ReactNode;
}

/** What to show while a query has no data: its gone, offline, error or loading state. */
export function QueryFallback({ query, skeleton = <Skeleton /> }: Props): ReactNode {
  const { socket } = useAccount();
  const isOffline = useIsOffline();
  const retryAction = {
    label: "Try again",
    onPress(): void {
      socket.connect();
      query.refetch();
    },
  };

  if (hasErrorCode(query.error, "not_found", "forbidden")) {
    const message = "It may have been deleted, or it's no longer shared with you.";
    return (
      <EmptyState
        icon={Wind}
        title="This isn't here any more"
        message={message}
        action={{ label: "Go back", onPress: navigateBack }}
      />
    );
  }
  if (isOffline) {
    const message = "This isn't saved on your device yet. It will load when you're connected.";
    return <EmptyState icon={CloudOff} title="No connection" message={message} action={retryAction} />;
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CloudRain}
        title="That didn't load"
        message={getErrorMessage(query.error)}
        action={retryAction}
      />
    );
  }
  return skeleton;
}
