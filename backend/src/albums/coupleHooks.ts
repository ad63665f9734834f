import type { CoupleHook } from "../pairing/CoupleHook";

export const endPartnerMemberships: CoupleHook = () => Promise.resolve();
