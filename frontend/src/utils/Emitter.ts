import type { Cleanup } from "./cleanup";

/** The listeners of one type of event. A listener may subscribe or unsubscribe while an event is being emitted. */
export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe = (listener: (event: Event) => void): Cleanup => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
