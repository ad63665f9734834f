import type { CoupleHook } from "../pairing/CoupleHook";

export const notifyUnpairing: CoupleHook = () => Promise.resolve();
