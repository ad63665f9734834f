import type { PushPayload } from "@moonthread/core/base";

import { getInstallationId } from "@/services/notifications/installationId";
import type { AlertPermission, PushService } from "@/services/notifications/PushService";
import { Emitter } from "@/utils/Emitter";

const receiveListeners = new Emitter<PushPayload>();
const openListeners = new Emitter<PushPayload>();
const shownNotifications = new Map<string, Notification>();

function readPermission(): AlertPermission {
  // Safari on iOS has no Notification API in a tab.
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

function closeNotification(alertId: string): void {
  shownNotifications.get(alertId)?.close();
  shownNotifications.delete(alertId);
}

function showNotification(payload: PushPayload): void {
  // A notification that replaces one with the same tag is silent.
  closeNotification(payload.alertId);
  const notification = new Notification(payload.title, { body: payload.body, tag: payload.alertId, icon: "/icon.png" });
  notification.onclick = () => {
    window.focus();
    closeNotification(payload.alertId);
    openListeners.emit(payload);
  };
  shownNotifications.set(payload.alertId, notification);
  receiveListeners.emit(payload);
}

/** Shows alerts while the tab is open but hidden. A browser can schedule nothing, so its reminders are the server's. */
export const pushService: PushService = {
  getPermission: async () => readPermission(),

  async register() {
    if (readPermission() === "undetermined") await Notification.requestPermission();
    return readPermission() === "granted" ? getInstallationId() : null;
  },

  async showLocal(payload) {
    if (!document.hidden || readPermission() !== "granted") return false;
    try {
      showNotification(payload);
      return true;
    } catch {
      // Chrome on Android grants the permission, but its constructor throws outside a service worker.
      return false;
    }
  },

  scheduleLocal: async () => false,
  listScheduledIds: async () => [],
  cancelLocal: async (alertId) => closeNotification(alertId),
  cancelAll: async () => [...shownNotifications.keys()].forEach(closeNotification),
  onReceive: receiveListeners.subscribe,
  onOpen: openListeners.subscribe,
};
