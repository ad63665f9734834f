import type { CoupleHook } from "../pairing/CoupleHook";

export const openChat: CoupleHook = () => Promise.resolve();

export const closeChat: CoupleHook = () => Promise.resolve();
