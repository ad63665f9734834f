import { api, type Chat } from "@moonthread/core/base";
import { useQuery } from "@tanstack/react-query";

import { useAccount } from "@/hooks/useAccount";
import { chatQueryKeys } from "@/services/chat/chatQueryKeys";

/** The closed chats that are not yet purged, most recently closed first. */
export function useClosedChats(): Chat[] {
  const { client } = useAccount();
  const { data } = useQuery({
    queryKey: chatQueryKeys.closedChats,
    queryFn: ({ signal }) => client.call(api.listClosedChats, { signal }),
  });
  return data?.items ?? [];
}
