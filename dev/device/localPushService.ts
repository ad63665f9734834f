import { getReminderTime, SECOND_MS, type CalendarDate, type PushPayload } from "@moonthread/core/base";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { inAppAlerts } from "@/services/notifications/inAppAlerts";
import { getInstallationId } from "@/services/notifications/installationId";
import type { PushService } from "@/services/notifications/PushService";
import { Emitter } from "@/utils/Emitter";

const STORAGE_KEY = "moonthread.dev.localPush";
const POLL_INTERVAL_MS = 5 * SECOND_MS;

interface LocalState {
  pushToken: string | null;
  reminders: Record<string, { date: CalendarDate; payload: PushPayload }>;
}

const receiveListeners = new Emitter<PushPayload>();
const loadedState: Promise<LocalState> = AsyncStorage.getItem(STORAGE_KEY).then((json) =>
  json ? JSON.parse(json) : { pushToken: null, reminders: {} },
);

async function updateState(update: (state: LocalState) => void): Promise<void> {
  const state = await loadedState;
  update(state);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

/** Needs no system permission: it stores the token and the reminders, and its alerts are the app's own toasts. */
export const localPushService: PushService = {
  getPermission: async () => ((await loadedState).pushToken ? "granted" : "undetermined"),

  async register() {
    const pushToken = await getInstallationId();
    await updateState((state) => (state.pushToken = pushToken));
    return pushToken;
  },

  async scheduleLocal(date, payload) {
    await updateState((state) => (state.reminders[payload.alertId] = { date, payload }));
    return true;
  },

  showLocal: async () => false,
  listScheduledIds: async () => Object.keys((await loadedState).reminders),
  cancelLocal: (alertId) => updateState((state) => delete state.reminders[alertId]),
  cancelAll: () => updateState((state) => (state.reminders = {})),
  onReceive: receiveListeners.subscribe,
  onOpen: () => () => undefined,
};

async function fireDueReminders(): Promise<void> {
  const reminders = Object.values((await loadedState).reminders);
  const payloads = reminders.filter(({ date }) => getReminderTime(date) <= new Date()).map(({ payload }) => payload);
  if (payloads.length > 0) inAppAlerts.setValue(payloads);
  for (const payload of payloads) {
    await localPushService.cancelLocal(payload.alertId);
    receiveListeners.emit(payload);
  }
}

setInterval(fireDueReminders, POLL_INTERVAL_MS);
