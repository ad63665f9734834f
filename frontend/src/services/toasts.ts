import { SECOND_MS } from "@moonthread/core/base";
import { AccessibilityInfo, Keyboard } from "react-native";
import Toast, { type ToastPosition } from "react-native-toast-message";

import { getErrorMessage } from "@/api/errors";

/** Lets a sheet that is closing unmount its toast host first; the toast would disappear with it. */
const SHOW_DELAY_MS = 80;
const PENDING_DELAY_MS = 400;

export interface ToastOptions {
  tone?: "info" | "success" | "error";
  /** Defaults to the bottom of a screen, and to the top of a sheet or viewer, whose controls are at the bottom. */
  position?: ToastPosition;
  /** A button on the toast, such as Undo. */
  action?: { label: string; onPress(): void };
  /** The path of the screen that the toast announces. See `hideToastForPath`. */
  targetPath?: string;
}

let latestToast: { targetPath?: string; showTimer: ReturnType<typeof setTimeout> } | undefined;

export function showToast(message: string, options: ToastOptions = {}): void {
  const isBrief = options.tone === "success" && !options.action;
  const visibilityTime = (isBrief ? 2.5 : 6) * SECOND_MS;
  const position = Keyboard.isVisible() ? "top" : options.position;
  const showTimer = setTimeout(
    () => Toast.show({ type: "message", text1: message, props: options, position, visibilityTime }),
    SHOW_DELAY_MS,
  );
  latestToast = { targetPath: options.targetPath, showTimer };
  AccessibilityInfo.announceForAccessibility(message);
}

/** Hides the toast only if its `targetPath` is `path`, so that an Undo or an error that replaced it stays. */
export function hideToastForPath(path: string): void {
  if (latestToast?.targetPath !== path) return;
  clearTimeout(latestToast.showTimer);
  latestToast = undefined;
  Toast.hide();
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: "error" });
}

/** Shows `message` while `task` is slow. For an action chosen in a menu, which leaves no button to show a loader. */
export async function showToastWhilePending<Result>(message: string, task: Promise<Result>): Promise<Result> {
  let isShown = false;
  const timer = setTimeout(() => {
    isShown = true;
    latestToast = undefined;
    Toast.show({ type: "message", text1: message, autoHide: false });
    AccessibilityInfo.announceForAccessibility(message);
  }, PENDING_DELAY_MS);
  try {
    return await task;
  } finally {
    clearTimeout(timer);
    if (isShown) Toast.hide();
  }
}
