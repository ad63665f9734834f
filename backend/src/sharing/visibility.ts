import { ApiError, type Visibility } from "@moonthread/core";

import type { ActiveCouple } from "../access/couples";

/**
 * A write made for a couple that has ended must not reach a later partner, so its `partner` becomes `private`.
 * `couple` is the result of `lockActiveCouple`, and `expectedCoupleId` is the request's `coupleId`.
 */
export function resolveVisibility<Requested extends Visibility>(
  visibility: Requested,
  couple: ActiveCouple | undefined,
  expectedCoupleId: string | undefined,
): Requested | "private" {
  if (visibility !== "partner") return visibility;
  if (expectedCoupleId) return expectedCoupleId === couple?.id ? visibility : "private";
  if (!couple) throw new ApiError("not_paired", "Pair with your partner to share this.");
  return visibility;
}
