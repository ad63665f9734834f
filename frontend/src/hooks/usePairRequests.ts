import { api, type PairRequest } from "@moonthread/core/base";
import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";

import { useAccount } from "./useAccount";

/** Pending requests, incoming and outgoing, newest first. */
export function usePairRequests(): PairRequest[] {
  const { client } = useAccount();
  const { data } = useQuery({
    queryKey: queryKeys.pairRequests,
    queryFn: ({ signal }) => client.call(api.listPairRequests, { signal }),
  });
  return data?.items ?? [];
}
