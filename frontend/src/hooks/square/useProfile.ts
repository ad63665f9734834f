import { api, type Profile } from "@moonthread/core/base";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccount } from "@/hooks/useAccount";
import { squareKeys } from "@/services/square/squareKeys";

export function useProfile(userId: string): UseQueryResult<Profile> {
  const { client } = useAccount();
  return useQuery({
    queryKey: squareKeys.profile(userId),
    queryFn: ({ signal }) => client.call(api.getProfile, { params: { id: userId }, signal }),
    // Its counts change without a frame to this viewer.
    staleTime: 0,
  });
}
