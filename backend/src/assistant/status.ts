import type { AssistantStatus } from "@moonthread/core";

import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { countRemainingMessages, lockDailyUsage } from "./dailyLimit";

export async function getAssistantStatus(context: ServerContext, userId: string): Promise<AssistantStatus> {
  const now = context.clock.now();
  const remainingCount = await runTransaction(context.database, async (transaction) =>
    countRemainingMessages(transaction, await lockDailyUsage(transaction, userId, now), now),
  );
  return {
    isConfigured: context.assistantProvider !== undefined,
    remainingCount,
    helpNotice: context.settings.assistant.helpNotice,
  };
}
