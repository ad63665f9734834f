import type { PushPayload } from "@moonthread/core/base";

import { ObservableValue } from "@/utils/ObservableValue";

/** Alerts that the system did not show, until `AlertRouter` shows them in the app. */
export const inAppAlerts = new ObservableValue<PushPayload[]>([]);
