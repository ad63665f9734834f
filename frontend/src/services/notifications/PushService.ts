import type { CalendarDate, PushPayload } from "@moonthread/core/base";

import type { Cleanup } from "@/utils/cleanup";

/** "undetermined" means that `register` would show the system's prompt. */
export type AlertPermission = "granted" | "denied" | "undetermined";

/** The operating system's alerts. An entry point passes an implementation to `startApp`. */
export interface PushService {
  getPermission(): Promise<AlertPermission>;
  /** Asks for permission if it can. Resolves to this installation's push token, or to null without permission. */
  register(): Promise<string | null>;
  /** Shows an alert now. Resolves to false when the system won't, so that the app can show it instead. */
  showLocal(payload: PushPayload): Promise<boolean>;
  /**
   * Schedules an alert for 09:00 local time on `date`, replacing one with the same `alertId`. Resolves to false on a
   * platform that cannot schedule.
   */
  scheduleLocal(date: CalendarDate, payload: PushPayload): Promise<boolean>;
  /** The ids of the scheduled alerts that have not fired. */
  listScheduledIds(): Promise<string[]>;
  /** Removes an alert, whether it is scheduled or already showing. */
  cancelLocal(alertId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Calls `listener` when the system shows an alert while the app is running. */
  onReceive(listener: (payload: PushPayload) => void): Cleanup;
  /** Calls `listener` once for each tap on an alert, including the tap that launched the app. */
  onOpen(listener: (payload: PushPayload) => void): Cleanup;
}
