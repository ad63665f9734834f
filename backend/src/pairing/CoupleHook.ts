import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";

export interface CoupleEvent {
  coupleId: string;
  /** The user who accepted the request, or who unpaired. */
  actorId: string;
  partnerId: string;
}

/** Runs inside the transaction that starts or ends a couple. */
export type CoupleHook = (context: ServerContext, transaction: Transaction, event: CoupleEvent) => Promise<void>;
