import type { Anniversary } from "@moonthread/core/base";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { useAccount } from "@/hooks/useAccount";
import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { useToday } from "@/hooks/useToday";
import { createAnniversariesQuery } from "@/services/anniversaries/anniversaryCache";
import { buildLocalAnniversaries, type LocalAnniversary } from "@/services/anniversaries/localAnniversaries";
import { writeAnniversaryOperation } from "@/services/anniversaries/operations";

/** Own and shared anniversaries, sorted by days left. The count follows the device's date, also offline. */
export function useAnniversaries(): { anniversaries: LocalAnniversary[]; query: UseQueryResult<Anniversary[]> } {
  const query = useQuery(createAnniversariesQuery(useAccount()));
  const entries = useOutboxEntries(writeAnniversaryOperation);
  const today = useToday();
  const { data } = query;
  const anniversaries = useMemo(() => buildLocalAnniversaries(data ?? [], entries, today), [data, entries, today]);
  return { anniversaries, query };
}
