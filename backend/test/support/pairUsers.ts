import { api } from "@moonthread/core";

import type { TestClient } from "./TestClient";

/** Sends and accepts a pair request, and returns the couple as the recipient sees it. */
export async function pairUsers(sender: TestClient, recipient: TestClient, startDate?: string) {
  const { inviteCode } = await recipient.call(api.getMe);
  const { id } = await sender.call(api.createPairRequest, { body: { inviteCode, startDate } });
  return recipient.call(api.acceptPairRequest, { params: { id }, body: {} });
}
