import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { ToastCard } from "./ToastCard";

/** Toasts appear below the header, so they never cover Back. */
const HEADER_CLEARANCE = 68;

const toastConfig: ToastConfig = { message: (params) => <ToastCard {...params} /> };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} type="message" topOffset={insets.top + HEADER_CLEARANCE} />;
}
