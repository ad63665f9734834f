import { VISIBILITIES, type Memory } from "@moonthread/core/base";

import { AUDIENCES, describeAudience } from "@/components/audience/audiences";
import type { Account } from "@/services/account/Account";
import { getCachedCouple, getCachedUser } from "@/services/account/currentUser";
import { chooseOption, confirmAction } from "@/services/dialogs";

import { enqueueVisibilityChange } from "./pendingWrites";

export function confirmPublishing(memoryCount = 1): Promise<boolean> {
  const subject = memoryCount === 1 ? "it" : "them";
  return confirmAction({
    title: memoryCount === 1 ? "Share this with everyone?" : `Share ${memoryCount} memories with everyone?`,
    consequences: [
      `Anyone on Moonthread can see ${subject} on the Square and your profile, photos included.`,
      "Your followers are told, and people can like and comment.",
      `You can take ${subject} back at any time.`,
    ],
    confirmLabel: "Yes, make it public",
  });
}

/** Asks for the audience of `memories` and queues the change. Resolves to false when the user cancels. */
export async function chooseAudience(account: Account, memories: Memory[]): Promise<boolean> {
  const { coupleId } = getCachedUser(account);
  const partnerName = getCachedCouple(account)?.partner.nickname;
  const visibility = await chooseOption(
    memories.length === 1 ? "Who can see this" : `Who can see these ${memories.length}`,
    VISIBILITIES.map((value) => ({
      value,
      icon: AUDIENCES[value].icon,
      title: AUDIENCES[value].label + (memories.every((memory) => memory.visibility === value) ? " (now)" : ""),
      detail: describeAudience(value, partnerName),
      disabled: value === "partner" && !partnerName,
    })),
  );
  if (!visibility || (visibility === "public" && !(await confirmPublishing(memories.length)))) return false;
  enqueueVisibilityChange(account, memories, visibility, coupleId);
  return true;
}
