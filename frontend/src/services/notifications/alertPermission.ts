import { api } from "@moonthread/core/base";

import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import type { Account } from "@/services/account/Account";
import { getCachedUser } from "@/services/account/currentUser";
import { ObservableValue } from "@/utils/ObservableValue";

import type { AlertPermission, PushService } from "./PushService";

/** Undefined until the system has answered. */
export const alertPermission = new ObservableValue<AlertPermission | undefined>(undefined);

/** Reads the permission, which can change in the system's settings, and gives the server the matching push token. */
export async function syncAlertPermission(account: Account, pushService: PushService): Promise<void> {
  const permission = await pushService.getPermission();
  alertPermission.setValue(permission);
  const pushToken = permission === "granted" ? await pushService.register() : null;
  if (pushToken === getCachedUser(account).pushToken) return;
  try {
    await account.client.call(api.updateMe, { body: { pushToken } });
    refreshQueries(account.queryClient, queryKeys.me);
  } catch {
    // The next reconnect or return to the foreground repeats the call.
  }
}

/** Shows the system's prompt, unless the user has answered it. Call it after an action that an alert would follow. */
export async function requestAlertPermission(account: Account, pushService: PushService): Promise<void> {
  if (alertPermission.getValue() !== "undetermined") return;
  await pushService.register();
  await syncAlertPermission(account, pushService);
}
