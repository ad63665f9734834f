import { endPartnerMemberships } from "../albums/coupleHooks";
import { unshareAnniversaries } from "../anniversaries/coupleHooks";
import { closeChat, openChat } from "../chat/coupleHooks";
import { unshareMemories } from "../memories/coupleHooks";
import { notifyUnpairing } from "../notifications/coupleHooks";
import type { CoupleHook } from "./CoupleHook";

export const coupleStartHooks: CoupleHook[] = [openChat];

export const coupleEndHooks: CoupleHook[] = [
  closeChat,
  unshareMemories,
  unshareAnniversaries,
  endPartnerMemberships,
  notifyUnpairing,
];
