import type { OutboxEntry } from "@/store/outboxSlice";
import { selectOutboxEntries, type RootState } from "@/store/store";

import type { OutboxOperation } from "./Account";

/** The unsent entries of `operation`, oldest first. */
export function selectOperationEntries<Payload>(
  state: RootState,
  operation: OutboxOperation<Payload>,
): OutboxEntry<Payload>[] {
  return selectOutboxEntries(state).filter((entry) => entry.operationName === operation.name) as OutboxEntry<Payload>[];
}
