import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { Modal, Platform } from "react-native";

import { ObservableValue } from "@/utils/ObservableValue";

import { ModalQueueContext, useModalQueue } from "./useModalQueue";

export interface ModalLayerProps {
  visible: boolean;
  /** Names the dialog for screen readers. */
  label: string;
  /** Android's Back and the Escape key. */
  onClose(): void;
  /** Runs once the layer is gone. iOS cannot present a picker or another layer before then. */
  onDismissed?(): void;
  children: ReactNode;
}

/** A full-screen layer above the app. Features use `Overlay` or `Sheet`, which add dialogs and toasts to it. */
export function ModalLayer({ visible, label, onClose, onDismissed, children }: ModalLayerProps): ReactNode {
  // iOS refuses the next modal until this one has finished fading out, so it stays in the queue until then.
  const [awaitsDismissal, setAwaitsDismissal] = useState(false);
  const isPresented = useModalQueue(visible || awaitsDismissal) && visible;
  const [childQueue] = useState(() => new ObservableValue<string[]>([]));
  // Most layers are never opened. One that was stays mounted, so that it can fade out and report its dismissal.
  const [wasOpened, setWasOpened] = useState(visible);
  if (visible && !wasOpened) setWasOpened(true);
  const wasVisible = useRef(false);
  const reportDismissal = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    // Android has no `onDismiss`.
    if (Platform.OS === "android" && wasVisible.current && !visible) reportDismissal();
    wasVisible.current = visible;
  }, [visible]);

  function handleDismiss(): void {
    setAwaitsDismissal(false);
    onDismissed?.();
  }

  if (!wasOpened) return null;
  return (
    <Modal
      aria-label={label}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // A browser opens a file chooser or pop-up only shortly after the click, so the web layer closes at once.
      animationType={Platform.OS === "web" ? "none" : "fade"}
      onRequestClose={onClose}
      onShow={() => setAwaitsDismissal(Platform.OS === "ios")}
      onDismiss={handleDismiss}
    >
      <ModalQueueContext value={childQueue}>{children}</ModalQueueContext>
    </Modal>
  );
}
