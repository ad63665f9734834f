import type { ReactNode } from "react";

export interface MessageLineProps {
  isOwn: boolean;
  /** Names the control that opens the message's menu. */
  menuLabel: string;
  onOpenMenu(): void;
  onReply?(): void;
  children: ReactNode;
}
