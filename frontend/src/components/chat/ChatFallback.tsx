import { useSyncExternalStore, type ReactNode } from "react";

import { QueryFallback } from "@/components/ui/QueryFallback";
import { useAccount } from "@/hooks/useAccount";
import { getChatReplica } from "@/services/chat/ChatReplica";

import { ThreadSkeleton } from "./thread/ThreadSkeleton";

/** The loading, offline or error state of a chat that this device has never loaded. */
export function ChatFallback(): ReactNode {
  const replica = getChatReplica(useAccount());
  const error = useSyncExternalStore(replica.error.subscribe, replica.error.getValue);
  return <QueryFallback query={{ error, refetch: () => replica.catchUp() }} skeleton={<ThreadSkeleton />} />;
}
