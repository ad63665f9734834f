import { endPartnerMemberships } from "../albums/coupleHooks";
import { unshareAnniversaries } from "../anniversaries/coupleHooks";
import { closeChat, openChat } from "../chat/coupleHooks";
import { unshareMemories } from "../memories/coupleHooks";
import { deleteUnpairingNotifications, notifyUnpairing } from "../notifications/coupleHooks";
import type { CoupleHook } from "./CoupleHook";

export const coupleStartHooks: CoupleHook[] = [openChat, deleteUnpairingNotifications];

export const coupleEndHooks: CoupleHook[] = [
  closeChat,
  unshareMemories,
  unshareAnniversaries,
  endPartnerMemberships,
  notifyUnpairing,
];
