import { api, type PartnerPresence } from "@moonthread/core/base";
import { useQuery } from "@tanstack/react-query";

import { useAccount } from "@/hooks/useAccount";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useMe } from "@/hooks/useMe";
import { chatQueryKeys } from "@/services/chat/chatQueryKeys";

const UNKNOWN_PRESENCE: PartnerPresence = { isOnline: false, lastSeenAt: null, timeZone: null };

export function usePartnerPresence(): PartnerPresence {
  const { client, socket } = useAccount();
  const isPaired = useMe().coupleId !== null;
  const isOffline = useIsOffline();
  const { data: presence } = useQuery({
    queryKey: chatQueryKeys.presence,
    queryFn: ({ signal }) => client.call(api.getPartnerPresence, { signal }),
    // `startAccountSync` fetches this when the connection attempt ends.
    enabled: () => isPaired && socket.status.getValue() !== "connecting",
    meta: { persistence: "never" },
  });
  if (!isPaired || !presence) return UNKNOWN_PRESENCE;
  return isOffline ? { ...UNKNOWN_PRESENCE, timeZone: presence.timeZone } : presence;
}
