import { SECOND_MS } from "@moonthread/core/base";
import { AccessibilityInfo, Keyboard } from "react-native";
import type { ToastPosition, ToastShowParams } from "react-native-toast-message";

import { getErrorMessage } from "@/api/errors";
import type { Cleanup } from "@/utils/cleanup";
import { PresenterStack, type Presenter } from "@/utils/PresenterStack";

import { isChatOnScreen } from "./chat/chatVisibility";

/** Lets a sheet that is closing unmount its toast host first; the toast would disappear with it. */
const SHOW_DELAY_MS = 80;
const PENDING_DELAY_MS = 400;

export interface ToastOptions {
  tone?: "info" | "success" | "error";
  /** Defaults to the bottom of a screen, and to the top of a sheet or viewer, whose controls are at the bottom. */
  position?: ToastPosition;
  /** A button on the toast, such as Undo. */
  action?: { label: string; onPress(): void };
  /** The paths of the screens that show what the toast announces. See `hideToastForPath`. */
  targetPaths?: string[];
}

/** Updates the toast that a host shows; undefined is none. */
type ToastUpdate = (current: ToastShowParams | undefined) => ToastShowParams | undefined;

const presenters = new PresenterStack<ToastUpdate>();
/** The session opens before the first host mounts, and can already report a refused token. */
let undeliveredToast: ToastShowParams | undefined;
let latestToast: { targetPaths?: string[]; cancel: Cleanup } | undefined;

export function registerToastPresenter(presenter: Presenter<ToastUpdate>): Cleanup {
  const toast = undeliveredToast;
  undeliveredToast = undefined;
  if (toast) presenter(() => toast);
  return presenters.registerPresenter(presenter);
}

/** Shows `message` on the topmost host after `delayMs`. The cleanup hides it, unless another toast has replaced it. */
function scheduleToast(message: string, params: ToastShowParams, delayMs: number): Cleanup {
  const toast = { ...params, type: "message", text1: message };
  let presenter: Presenter<ToastUpdate> | undefined;
  const timer = setTimeout(() => {
    presenter = presenters.getTopPresenter();
    if (presenter) presenter(() => toast);
    else undeliveredToast = toast;
    AccessibilityInfo.announceForAccessibility(message);
  }, delayMs);
  return () => {
    clearTimeout(timer);
    presenter?.((current) => (current === toast ? undefined : current));
  };
}

/** At the bottom, a toast would be under the keyboard, or over the chat's newest messages. */
function choosePosition(preferredPosition?: ToastPosition): ToastPosition | undefined {
  return Keyboard.isVisible() || isChatOnScreen.getValue() ? "top" : preferredPosition;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const isBrief = options.tone === "success" && !options.action;
  const visibilityTime = (isBrief ? 2.5 : 6) * SECOND_MS;
  const position = choosePosition(options.position);
  const cancel = scheduleToast(message, { props: options, position, visibilityTime }, SHOW_DELAY_MS);
  latestToast = { targetPaths: options.targetPaths, cancel };
}

/** Hides the latest toast if its `targetPaths` include `path`. */
export function hideToastForPath(path: string): void {
  if (latestToast?.targetPaths?.includes(path)) latestToast.cancel();
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: "error" });
}

/** Shows `message` while `task` is slow. For an action chosen in a menu, which leaves no button to show a loader. */
export async function showToastWhilePending<Result>(message: string, task: Promise<Result>): Promise<Result> {
  const cancelToast = scheduleToast(message, { position: choosePosition(), autoHide: false }, PENDING_DELAY_MS);
  try {
    return await task;
  } finally {
    cancelToast();
  }
}
