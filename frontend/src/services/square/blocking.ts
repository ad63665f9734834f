import type { UserSummary } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { getCachedCouple, getCachedUser } from "@/services/account/currentUser";
import { confirmAction } from "@/services/dialogs";

import { blockOperation } from "./operations";

/** Follows and blocks of one user are sent in the order in which they were made. */
export function getRelationQueueKey(userId: string): string {
  return `relation:${userId}`;
}

function setBlocked(account: Account, user: UserSummary, isBlocked: boolean): void {
  account.outbox.enqueueEntry(blockOperation, { user, isBlocked }, { queueKey: getRelationQueueKey(user.id) });
  if (isBlocked && !account.socket.isReady) {
    account.showNotice(`The block isn't in effect yet. ${user.nickname} will be blocked when you're back online.`);
  }
}

/** Asks first, and resolves to whether the block was queued. */
export async function confirmBlock(account: Account, user: UserSummary): Promise<boolean> {
  const couple = getCachedCouple(account);
  if (!couple && getCachedUser(account).coupleId) {
    // Without the couple, the confirmation could not say whether this block unpairs.
    account.showNotice("Moonthread is still loading. Try again in a moment.");
    return false;
  }
  const isPartner = couple?.partner.id === user.id;
  const unpairing = [
    "You'll be unpaired. What you share with each other turns private.",
    "Your chat closes, and is deleted after 30 days.",
  ];
  const isConfirmed = await confirmAction({
    title: `Block ${user.nickname}?`,
    message: isPartner
      ? `${user.nickname} is your partner. They'll be told that you unpaired, but not about the block.`
      : "They won't be told. You can unblock them under Me.",
    consequences: [
      ...(isPartner ? unpairing : []),
      "You won't see each other's profile, memories, comments or likes.",
      "You'll stop following each other, and leave each other's albums.",
    ],
    confirmLabel: isPartner ? "Unpair and block" : "Block",
  });
  if (isConfirmed) setBlocked(account, user, true);
  return isConfirmed;
}

export async function confirmUnblock(account: Account, user: UserSummary): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Unblock ${user.nickname}?`,
    message: "You'll be able to see each other's public memories again. Neither of you will be following the other.",
    confirmLabel: "Unblock",
  });
  if (isConfirmed) setBlocked(account, user, false);
}
