import { api, type AssistantStatus } from "@moonthread/core/base";
import { useQuery } from "@tanstack/react-query";

import { useAccount } from "@/hooks/useAccount";
import { useToday } from "@/hooks/useToday";
import { assistantKeys } from "@/services/assistant/assistantKeys";

export function useAssistantStatus(): AssistantStatus | undefined {
  const { client } = useAccount();
  // The count restarts at midnight.
  const today = useToday();
  return useQuery({
    queryKey: [...assistantKeys.status, today],
    queryFn: ({ signal }) => client.call(api.getAssistantStatus, { signal }),
    staleTime: 0,
  }).data;
}
