import { createNotFoundError } from "@moonthread/core/base";

import { useSocketStatus } from "@/hooks/useSocketStatus";
import type { LocalAnniversary } from "@/services/anniversaries/localAnniversaries";

import { useAnniversaries } from "./useAnniversaries";

interface AnniversaryLookup {
  anniversary: LocalAnniversary | undefined;
  /** For `QueryFallback`, while there is no anniversary. */
  query: { error: Error | null; refetch(): unknown };
}

/** `id` may be the `clientId` of an anniversary that was opened before it was sent. */
export function useAnniversary(id: string | undefined): AnniversaryLookup {
  const { anniversaries, query } = useAnniversaries();
  // A saved list is refetched only when the connection attempt ends.
  const isConnecting = useSocketStatus() === "connecting";
  const isListCurrent = !isConnecting && query.isSuccess && query.fetchStatus === "idle";
  return {
    anniversary: anniversaries.find((item) => item.id === id || item.clientId === id),
    query: { error: isListCurrent ? createNotFoundError() : query.error, refetch: query.refetch },
  };
}
