import type { CoupleHook } from "../pairing/CoupleHook";
import { endMutualMemberships } from "./membership";

export const endPartnerMemberships: CoupleHook = (context, transaction, { actorId, partnerId }) =>
  endMutualMemberships(context, transaction, actorId, partnerId);
