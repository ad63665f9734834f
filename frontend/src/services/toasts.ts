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

export type ToastRequest = ToastShowParams | "hide";

const presenters = new PresenterStack<ToastRequest>();
/** The session opens before the first host mounts, and can already report a refused token. */
let undeliveredRequest: ToastRequest | undefined;
let latestToast: { targetPaths?: string[]; showTimer: ReturnType<typeof setTimeout> } | undefined;

export function registerToastPresenter(presenter: Presenter<ToastRequest>): Cleanup {
  if (undeliveredRequest) presenter(undeliveredRequest);
  undeliveredRequest = undefined;
  return presenters.registerPresenter(presenter);
}

function sendToTopHost(request: ToastRequest): void {
  const presenter = presenters.getTopPresenter();
  if (presenter) presenter(request);
  else undeliveredRequest = request;
}

/** At the bottom, a toast would be under the keyboard, or over the chat's newest messages. */
function choosePosition(preferredPosition?: ToastPosition): ToastPosition | undefined {
  return Keyboard.isVisible() || isChatOnScreen.getValue() ? "top" : preferredPosition;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const isBrief = options.tone === "success" && !options.action;
  const visibilityTime = (isBrief ? 2.5 : 6) * SECOND_MS;
  const position = choosePosition(options.position);
  const showTimer = setTimeout(
    () => sendToTopHost({ type: "message", text1: message, props: options, position, visibilityTime }),
    SHOW_DELAY_MS,
  );
  latestToast = { targetPaths: options.targetPaths, showTimer };
  AccessibilityInfo.announceForAccessibility(message);
}

/** Hides the toast only if its `targetPaths` include `path`, so that an Undo or an error that replaced it stays. */
export function hideToastForPath(path: string): void {
  if (!latestToast?.targetPaths?.includes(path)) return;
  clearTimeout(latestToast.showTimer);
  latestToast = undefined;
  sendToTopHost("hide");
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
    sendToTopHost({ type: "message", text1: message, position: choosePosition(), autoHide: false });
    AccessibilityInfo.announceForAccessibility(message);
  }, PENDING_DELAY_MS);
  try {
    return await task;
  } finally {
    clearTimeout(timer);
    if (isShown) sendToTopHost("hide");
  }
}
