import { api } from "@moonthread/core/base";

import { ApiClient } from "@/api/ApiClient";
import type { AppDependencies } from "@/hooks/useAppDependencies";
import { fetchAllAnniversaries } from "@/services/anniversaries/anniversaryCache";
import { loadSession } from "@/services/session/storedSession";

import { collectPushes } from "./alertDelivery";
import { clearAlerts } from "./alertLog";
import { alertForUndeliveredMessages } from "./messageAlerts";
import { scheduleReminders } from "./reminderScheduling";

/** Catches up with no screen and no socket: shows what is waiting, and reschedules reminders that changed elsewhere. */
export async function runBackgroundCheck({ network, pushService }: AppDependencies): Promise<void> {
  const session = await loadSession();
  if (!session || (await pushService.getPermission()) !== "granted") return;
  // A revoked device loses its reminders now; the next launch ends the session.
  const client = new ApiClient(network, { token: session.token, onRefused: () => void clearAlerts(pushService) });
  const context = { userId: session.user.id, client, pushService };

  const settings = await client.call(api.getNotificationSettings);
  await collectPushes(context);
  if (settings.messages) await alertForUndeliveredMessages(context);
  const alertIds = await scheduleReminders(context, settings.reminders ? await fetchAllAnniversaries(client) : []);
  if (alertIds) await client.call(api.reportScheduledReminders, { body: { alertIds } });
}
