import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastPosition } from "react-native-toast-message";

import { layout, spacing } from "@/theme/tokens";

import { ToastCard } from "./ToastCard";

/** Keeps a toast above the tab bar, the floating button and any composer or footer. */
const BOTTOM_CLEARANCE = layout.tabBarHeight + layout.floatingButtonClearance - spacing.md;

interface Props {
  defaultPosition: ToastPosition;
  avoidsRail?: boolean;
}

export function ToastHost({ defaultPosition, avoidsRail = false }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={{ message: (params) => <ToastCard {...params} avoidsRail={avoidsRail} /> }}
      type="message"
      position={defaultPosition}
      topOffset={insets.top + spacing.xs}
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}
