import { api, type PartnerPresence } from "@moonthread/core/base";
import type { UseQueryOptions } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import type { Account } from "@/services/account/Account";

export const chatQueryKeys = {
  state: [...queryKeys.chat, "state"],
  presence: [...queryKeys.chat, "presence"],
  closedChats: [...queryKeys.chat, "closedChats"],
  /** The root of search results and the media grid. */
  messageLists: [...queryKeys.chat, "messageLists"],
} as const;

export function createPresenceQuery({ client }: Account): UseQueryOptions<PartnerPresence> {
  return {
    queryKey: chatQueryKeys.presence,
    queryFn: ({ signal }) => client.call(api.getPartnerPresence, { signal }),
    meta: { persistence: "never" },
  };
}
