import type { PartnerPresence } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { ObservableValue } from "@/utils/ObservableValue";

import { chatQueryKeys } from "./chatQueryKeys";
import { sendText } from "./sendMessage";

export const HEART_ANIMATION_MS = 2600;

export interface HeartAnimation {
  id: number;
  direction: "sent" | "received";
}

export const heartAnimation = new ObservableValue<HeartAnimation | null>(null);

let endTimer: ReturnType<typeof setTimeout> | undefined;

export function playHeartAnimation(direction: HeartAnimation["direction"]): void {
  heartAnimation.setValue({ id: (heartAnimation.getValue()?.id ?? 0) + 1, direction });
  clearTimeout(endTimer);
  endTimer = setTimeout(() => heartAnimation.setValue(null), HEART_ANIMATION_MS);
}

export function sendHeart(account: Account): void {
  playHeartAnimation("sent");
  const isSent = account.socket.sendFrame({ type: "chat.heart" });
  const presence = account.queryClient.getQueryData<PartnerPresence>(chatQueryKeys.presence);
  // The server does not store the frame, so a partner who is away gets the heart as a message.
  if (!isSent || !presence?.isOnline) sendText(account, "❤️");
}
