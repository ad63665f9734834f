import { useEffect, useState, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastPosition, type ToastShowParams } from "react-native-toast-message";

import { registerToastPresenter } from "@/services/toasts";
import { layout, spacing } from "@/theme/tokens";

import { ToastCard, type ToastPlacement } from "./ToastCard";

/** Keeps a toast above the tab bar, the floating button and any composer or footer. */
const BOTTOM_CLEARANCE = layout.tabBarHeight + layout.floatingButtonClearance - spacing.md;

interface Props extends ToastPlacement {
  defaultPosition: ToastPosition;
}

export function ToastHost({ defaultPosition, ...placement }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastShowParams>();
  useEffect(() => registerToastPresenter(setToast), []);
  useEffect(() => {
    if (toast) Toast.show(toast);
  }, [toast]);

  // Even when hidden, `Toast` starts an animation as it mounts, which delays the first frame of the app or sheet.
  if (!toast) return null;
  return (
    <Toast
      config={{ message: (params) => <ToastCard {...params} {...placement} /> }}
      type="message"
      position={defaultPosition}
      topOffset={insets.top + spacing.xs}
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}
