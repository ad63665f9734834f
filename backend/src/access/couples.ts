import type { SelectQueryBuilder } from "kysely";

import type { Database, Tables, Transaction } from "../database/schema";

export interface ActiveCouple {
  id: string;
  partnerId: string;
}

function selectActiveCouple(
  database: Database,
  userId: string,
  expectedCoupleId?: string,
): SelectQueryBuilder<Tables, "couple_members", ActiveCouple> {
  const query = database
    .selectFrom("couple_members")
    .select(["couple_id as id", "partner_id as partnerId"])
    .where("user_id", "=", userId);
  return expectedCoupleId ? query.where("couple_id", "=", expectedCoupleId) : query;
}

/** Undefined when the user is unpaired, or when `expectedCoupleId` is given and is not the active couple. */
export function findActiveCouple(
  database: Database,
  userId: string,
  expectedCoupleId?: string,
): Promise<ActiveCouple | undefined> {
  return selectActiveCouple(database, userId, expectedCoupleId).executeTakeFirst();
}

/** Like `findActiveCouple`, and an unpairing waits until `transaction` ends. Call it before sharing with the partner. */
export function lockActiveCouple(
  transaction: Transaction,
  userId: string,
  expectedCoupleId?: string,
): Promise<ActiveCouple | undefined> {
  return selectActiveCouple(transaction, userId, expectedCoupleId).forKeyShare().executeTakeFirst();
}
