import { shallowEqual, useSelector } from "react-redux";

import type { OutboxOperation } from "@/services/account/Account";
import type { OutboxEntry } from "@/store/outboxSlice";
import { selectOutboxEntries, type RootState } from "@/store/store";

/** The unsent entries of one operation, oldest first. */
export function useOutboxEntries<Payload>(operation: OutboxOperation<Payload>): OutboxEntry<Payload>[] {
  const selectEntries = (state: RootState): OutboxEntry[] =>
    selectOutboxEntries(state).filter((entry) => entry.operationName === operation.name);
  return useSelector(selectEntries, shallowEqual) as OutboxEntry<Payload>[];
}
