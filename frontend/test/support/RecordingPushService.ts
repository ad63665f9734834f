import type { PushPayload } from "@moonthread/core/base";

import type { AlertPermission, PushService } from "@/services/notifications/PushService";
import { Emitter } from "@/utils/Emitter";

/** Records what the app asks the system to show and schedule. It grants permission when asked. */
export class RecordingPushService implements PushService {
  readonly shownAlerts: PushPayload[] = [];
  readonly scheduledAlerts = new Map<string, PushPayload & { date: string }>();
  private readonly receiveListeners = new Emitter<PushPayload>();
  readonly onReceive = this.receiveListeners.subscribe;
  readonly onOpen = new Emitter<PushPayload>().subscribe;

  constructor(public permission: AlertPermission = "undetermined") {}

  async getPermission() {
    return this.permission;
  }

  async register() {
    if (this.permission === "undetermined") this.permission = "granted";
    return this.permission === "granted" ? "test-push-token" : null;
  }

  async showLocal(payload: PushPayload) {
    if (this.permission !== "granted") return false;
    this.shownAlerts.push(payload);
    this.receiveListeners.emit(payload);
    return true;
  }

  async scheduleLocal(date: string, payload: PushPayload) {
    this.scheduledAlerts.set(payload.alertId, { ...payload, date });
    return true;
  }

  async listScheduledIds() {
    return [...this.scheduledAlerts.keys()];
  }

  async cancelLocal(alertId: string) {
    this.scheduledAlerts.delete(alertId);
  }

  async cancelAll() {
    this.scheduledAlerts.clear();
    this.shownAlerts.length = 0;
  }

  /** Does what the system does at 09:00. */
  async fireScheduledAlert(alertId: string) {
    const payload = this.scheduledAlerts.get(alertId);
    this.scheduledAlerts.delete(alertId);
    await this.showLocal(payload);
  }
}
