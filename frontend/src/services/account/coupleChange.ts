import type { Account } from "./Account";
import { getCachedUser } from "./currentUser";

/**
 * Sends a request that pairs or unpairs. Its error is dropped when the couple has changed all the same: the response
 * was lost, or the partner made the same change first.
 */
export async function sendCoupleChange(account: Account, sendRequest: () => Promise<unknown>): Promise<void> {
  const previousCoupleId = getCachedUser(account).coupleId;
  try {
    await sendRequest();
  } catch (error) {
    // The pong arrives after any `couple.started` or `couple.ended` frame that is already on its way.
    await account.socket.checkConnection();
    if (getCachedUser(account).coupleId === previousCoupleId) throw error;
  }
}
