import type { PartnerPresence } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { ObservableValue } from "@/utils/ObservableValue";

import { chatQueryKeys } from "./chatQueries";
import { sendText } from "./sendMessage";

export interface HeartAnimation {
  id: number;
  direction: "sent" | "received";
}

export const heartAnimation = new ObservableValue<HeartAnimation | null>(null);

export function playHeartAnimation(direction: HeartAnimation["direction"]): void {
  heartAnimation.setValue({ id: (heartAnimation.getValue()?.id ?? 0) + 1, direction });
}

export function sendHeart(account: Account): void {
  playHeartAnimation("sent");
  const isSent = account.socket.sendFrame({ type: "chat.heart" });
  const presence = account.queryClient.getQueryData<PartnerPresence>(chatQueryKeys.presence);
  // The server does not store the frame, so a partner who is away gets the heart as a message.
  if (!isSent || !presence?.isOnline) sendText(account, "❤️");
}
