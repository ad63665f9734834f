import { api, hasErrorCode, type Couple } from "@moonthread/core/base";
import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";

import { useAccount } from "./useAccount";
import { useMe } from "./useMe";

/** The active couple: null when unpaired, undefined while a paired user's couple is loading. */
export function useCouple(): Couple | null | undefined {
  const { client } = useAccount();
  const { coupleId } = useMe();
  const { data: couple } = useQuery({
    queryKey: queryKeys.couple,
    queryFn: ({ signal }) =>
      client.call(api.getCouple, { signal }).catch((error: unknown) => {
        if (hasErrorCode(error, "not_found")) return null;
        throw error;
      }),
    enabled: coupleId !== null,
    meta: { persistence: "essential" },
  });
  if (coupleId === null) return null;
  return couple?.id === coupleId ? couple : undefined;
}
