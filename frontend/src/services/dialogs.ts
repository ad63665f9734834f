import type { LucideIcon } from "lucide-react-native";

import { PresenterStack } from "@/utils/PresenterStack";

export interface Confirmation {
  title: string;
  message?: string;
  /** What follows from confirming, one line each. */
  consequences?: string[];
  confirmLabel: string;
  cancelLabel?: string;
}

export interface MenuOption<Value> {
  value: Value;
  title: string;
  detail?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  disabled?: boolean;
}

export interface DialogRequest {
  content: Confirmation | { title: string; options: MenuOption<unknown>[] };
  /** Receives undefined when the dialog is dismissed without an answer. */
  resolve(answer: unknown): void;
}

const presenters = new PresenterStack<DialogRequest>();

export const registerDialogPresenter: typeof presenters.registerPresenter = presenters.registerPresenter;

function presentDialog(content: DialogRequest["content"]): Promise<unknown> {
  const presenter = presenters.getTopPresenter();
  if (!presenter) throw new Error("no DialogHost is mounted");
  return new Promise((resolve) => presenter({ content, resolve }));
}

/** Resolves after the sheet has closed. */
export async function confirmAction(confirmation: Confirmation): Promise<boolean> {
  return (await presentDialog(confirmation)) === true;
}

/** Shows a menu without its `false` entries, and resolves after it has closed, so a picker can open next. */
export function chooseOption<const Value>(
  title: string,
  options: (MenuOption<Value> | false)[],
): Promise<Value | undefined> {
  return presentDialog({ title, options: options.filter((option) => option !== false) }) as Promise<Value | undefined>;
}
