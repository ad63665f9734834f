import { DAY_MS } from "@moonthread/core/base";
import AsyncStorage from "@react-native-async-storage/async-storage";
import createLimiter from "p-limit";

import type { ApiClient } from "@/api/ApiClient";
import { loadSession } from "@/services/session/storedSession";

import { inAppAlerts } from "./inAppAlerts";
import type { PushService } from "./PushService";

const STORAGE_KEY = "moonthread.alertLog";
/** Longer than the server keeps a push. */
export const ALERT_LOG_RETENTION_MS = 8 * DAY_MS;

/** What the open app and the background check both have. */
export interface AlertContext {
  userId: string;
  client: ApiClient;
  pushService: PushService;
}

/** The alerts that this device has shown or scheduled: alert id to time, in epoch milliseconds. */
export type AlertLog = Map<string, number>;

const runExclusively = createLimiter(1);

/** Runs `task` alone, and stores its changes to the log. Once the user has signed out, it skips `task`. */
export function updateAlertLog<Result>(
  userId: string,
  task: (log: AlertLog) => Promise<Result>,
): Promise<Result | undefined> {
  return runExclusively(async () => {
    if ((await loadSession())?.user.id !== userId) return undefined;
    const entries = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "[]") as [string, number][];
    const log = new Map(entries.filter(([, time]) => time > Date.now() - ALERT_LOG_RETENTION_MS));
    try {
      return await task(log);
    } finally {
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...log]));
    }
  });
}

/** Removes every scheduled and delivered alert. Call it after deleting the stored session, so that none is added later. */
export function clearAlerts(pushService: PushService): Promise<void> {
  return runExclusively(async () => {
    inAppAlerts.setValue([]);
    await pushService.cancelAll();
    await AsyncStorage.removeItem(STORAGE_KEY);
  });
}
