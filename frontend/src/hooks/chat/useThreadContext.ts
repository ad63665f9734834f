import type { UserSummary } from "@moonthread/core/base";
import { createContext } from "react";
import type { View } from "react-native";

import { useRequiredContext } from "@/hooks/useRequiredContext";

/** What every row of a thread shares. The `messageKey` parameters are `ThreadMessage.key`. */
export interface ThreadContextValue {
  partner: UserSummary;
  isReadOnly: boolean;
  /** The menu opens over `rowView`. */
  openMenu(messageKey: string, rowView: View | null): void;
  openViewer(messageKey: string): void;
  showMessage(messageId: string): void;
}

export const ThreadContext = createContext<ThreadContextValue | null>(null);

export function useThreadContext(): ThreadContextValue {
  return useRequiredContext(ThreadContext, "ThreadContext");
}
