import type { PushPayload } from "@moonthread/core/base";

import type { Cleanup } from "@/utils/cleanup";

/** The listeners behind `onReceive` or `onOpen`, for a `PushService` whose platform keeps none. */
export class AlertListeners {
  private readonly listeners = new Set<(payload: PushPayload) => void>();

  readonly subscribe = (listener: (payload: PushPayload) => void): Cleanup => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(payload: PushPayload): void {
    for (const listener of this.listeners) listener(payload);
  }
}
