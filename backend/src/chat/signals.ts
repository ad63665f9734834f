import { MINUTE_MS, type ServerFrameOf } from "@moonthread/core";

import { findActiveCouple } from "../access/couples";
import type { ServerContext } from "../context";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";

export type SignalFrame = ServerFrameOf<"chat.typing" | "chat.heart">;

const SIGNAL_LIMITS: Record<SignalFrame["type"], RateLimit> = {
  "chat.typing": { name: "typing updates", maxCount: 600, windowMs: MINUTE_MS },
  "chat.heart": { name: "hearts", maxCount: 120, windowMs: MINUTE_MS },
};

/** Forwards a frame that is never stored to the partner's open sockets. */
export async function forwardSignal(context: ServerContext, senderId: string, frame: SignalFrame): Promise<void> {
  await enforceRateLimit(context, SIGNAL_LIMITS[frame.type], senderId);
  const couple = await findActiveCouple(context.database, senderId);
  if (couple) context.sockets.sendToUsers([couple.partnerId], frame);
}
