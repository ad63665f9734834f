import { shallowEqual, useSelector } from "react-redux";

import type { OutboxOperation } from "@/services/account/Account";
import { selectOperationEntries } from "@/services/account/outboxEntries";
import type { OutboxEntry } from "@/store/outboxSlice";
import type { RootState } from "@/store/store";

/** The unsent entries of one operation, oldest first. */
export function useOutboxEntries<Payload>(operation: OutboxOperation<Payload>): OutboxEntry<Payload>[] {
  return useSelector((state: RootState) => selectOperationEntries(state, operation), shallowEqual);
}
