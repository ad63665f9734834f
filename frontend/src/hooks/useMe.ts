import { api, type RouteBody, type User } from "@moonthread/core/base";
import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";

import { useAccount } from "./useAccount";

export function useMe(): User {
  const { client, storedUser } = useAccount();
  const query = useQuery({
    queryKey: queryKeys.me,
    queryFn: ({ signal }) => client.call(api.getMe, { signal }),
    initialData: storedUser,
    initialDataUpdatedAt: 0,
    // The record is stored with the session.
    meta: { persistence: "never" },
  });
  return query.data;
}

export function useUpdateMe(): UseMutationResult<User, Error, RouteBody<typeof api.updateMe>> {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: (body) => client.call(api.updateMe, { body }),
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      queryClient.setQueryData(queryKeys.me, user);
    },
  });
}
