import { useEffect, useSyncExternalStore, type ReactNode } from "react";

import { useAccount } from "@/hooks/useAccount";
import { useCouple } from "@/hooks/useCouple";
import { heartAnimation, playHeartAnimation } from "@/services/chat/hearts";

import { HeartBurst } from "./HeartBurst";

/** Plays sent and received hearts above whichever screen is open. */
export function FloatingHearts(): ReactNode {
  const { socket } = useAccount();
  const nickname = useCouple()?.partner.nickname;
  const animation = useSyncExternalStore(heartAnimation.subscribe, heartAnimation.getValue);
  useEffect(() => socket.onFrame("chat.heart", () => playHeartAnimation("received")), [socket]);

  if (!animation || !nickname) return null;
  const caption = animation.direction === "sent" ? `A heart for ${nickname}` : `${nickname} is thinking of you`;
  return <HeartBurst key={animation.id} caption={caption} />;
}
