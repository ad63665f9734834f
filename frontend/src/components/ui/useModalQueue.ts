import { createContext, useContext, useId, useLayoutEffect, useSyncExternalStore } from "react";

import { ObservableValue } from "@/utils/ObservableValue";

/** The ids of the open modals that share a parent (the app or another modal), oldest first. */
export const ModalQueueContext = createContext(new ObservableValue<string[]>([]));

/**
 * Returns true once this modal is the oldest open one of its parent. An iOS view controller presents one modal at a
 * time: it refuses a second, and React Native never tries that one again.
 */
export function useModalQueue(isOpen: boolean): boolean {
  const modalId = useId();
  const queue = useContext(ModalQueueContext);
  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    queue.setValue([...queue.getValue(), modalId]);
    return () => queue.setValue(queue.getValue().filter((queuedId) => queuedId !== modalId));
  }, [isOpen, modalId, queue]);
  return useSyncExternalStore(queue.subscribe, () => queue.getValue()[0] === modalId) && isOpen;
}
