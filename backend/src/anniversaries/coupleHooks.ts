import type { CoupleHook } from "../pairing/CoupleHook";

export const unshareAnniversaries: CoupleHook = () => Promise.resolve();
