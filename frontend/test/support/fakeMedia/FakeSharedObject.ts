import { useEffect, useMemo } from "react";

/** The event and release methods that Expo's native objects share. */
export class FakeSharedObject {
  isReleased = false;
  private readonly subscriptions = new Set<{ eventName: string; listener(event: unknown): void }>();

  addListener(eventName: string, listener: (event: unknown) => void) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => void this.subscriptions.delete(subscription) };
  }

  emit(eventName: string, event: unknown) {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(event);
    }
  }

  release() {
    this.isReleased = true;
  }
}

/** Creates one instance for each `source`, and releases it like the libraries' hooks do. */
export function useSharedObject<Instance extends FakeSharedObject>(Class: new (source) => Instance, source?: unknown) {
  const instance = useMemo(() => new Class(source), [Class, source]);
  useEffect(() => () => instance.release(), [instance]);
  return instance;
}
