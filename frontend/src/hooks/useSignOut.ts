import { truncateText } from "@moonthread/core/base";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { confirmAction, type Confirmation } from "@/services/dialogs";
import { outboxOperations } from "@/services/outboxOperations";
import type { OutboxEntry } from "@/store/outboxSlice";
import { readCompleteState, selectOutboxEntries } from "@/store/store";
import { formatCount } from "@/utils/format";

import { useAccount } from "./useAccount";
import { useSessionManager } from "./useSession";

const MAX_LISTED_ENTRIES = 5;
const MAX_DESCRIPTION_CHARACTERS = 60;

function describeEntry(entry: OutboxEntry): string {
  const operation = outboxOperations.find((candidate) => candidate.name === entry.operationName);
  return truncateText(operation?.describeEntry(entry) ?? "", MAX_DESCRIPTION_CHARACTERS);
}

function buildConfirmation(entries: OutboxEntry[]): Confirmation {
  if (entries.length === 0) {
    const message = "Everything you've sent stays safe. Drafts and reminders are removed from this device.";
    return { title: "Sign out?", message, confirmLabel: "Sign out" };
  }
  const unlistedCount = entries.length - MAX_LISTED_ENTRIES;
  return {
    title: `You have ${formatCount(entries.length, "unsent item")}`,
    message: "Signing out now deletes what hasn't been sent, along with your drafts.",
    consequences: [
      ...entries.slice(0, MAX_LISTED_ENTRIES).map(describeEntry),
      ...(unlistedCount > 0 ? [`And ${unlistedCount} more`] : []),
    ],
    confirmLabel: "Delete and sign out",
    cancelLabel: "Stay signed in",
  };
}

/** Returns a function that asks first, naming any unsent items, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { userId, store } = useAccount();
  const sessionManager = useSessionManager();
  return async () => {
    const state = await readCompleteState(AsyncStorage, userId, store).catch(() => store.getState());
    if (await confirmAction(buildConfirmation(selectOutboxEntries(state)))) await sessionManager.signOut();
  };
}
