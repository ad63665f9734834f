import type { CoupleHook } from "../pairing/CoupleHook";

export const unshareMemories: CoupleHook = () => Promise.resolve();
