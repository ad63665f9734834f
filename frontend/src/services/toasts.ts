import { SECOND_MS } from "@moonthread/core/base";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { getErrorMessage } from "@/api/errors";

/** Lets a sheet that is closing unmount its toast host first; the toast would disappear with it. */
const SHOW_DELAY_MS = 80;

export interface ToastOptions {
  tone?: "info" | "success" | "error";
  /** A button on the toast, such as Undo. */
  action?: { label: string; onPress(): void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const isBrief = options.tone === "success" && !options.action;
  const visibilityTime = (isBrief ? 2.5 : 6) * SECOND_MS;
  setTimeout(() => Toast.show({ type: "message", text1: message, props: options, visibilityTime }), SHOW_DELAY_MS);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: "error" });
}
