import type { ReminderSettings } from "@moonthread/core/base";

import type { Account } from "@/services/account/Account";
import { writeDraft } from "@/services/account/drafts";
import { showToast } from "@/services/toasts";

import { getDraftKey } from "./anniversaryDrafts";
import type { AnniversarySnapshot } from "./AnniversaryWrite";
import type { LocalAnniversary } from "./localAnniversaries";
import { enqueueAnniversaryWrite } from "./operations";

export function changeReminder(
  account: Account,
  { id, title }: AnniversarySnapshot,
  changes: Partial<ReminderSettings>,
): void {
  enqueueAnniversaryWrite(account, { action: "setReminder", id, title, changes });
}

export function restoreAnniversary(account: Account, anniversary: AnniversarySnapshot): void {
  enqueueAnniversaryWrite(account, { action: "restore", id: anniversary.id, title: anniversary.title, anniversary });
}

export function deleteAnniversary(
  account: Account,
  { unsentEntries: _unsentEntries, ...anniversary }: LocalAnniversary,
): void {
  const { id, title, visibility } = anniversary;
  enqueueAnniversaryWrite(account, { action: "delete", id, title });
  writeDraft(account, getDraftKey(anniversary.clientId), undefined);
  const isStillShared = visibility === "partner" && !account.socket.isReady;
  showToast(
    isStillShared ? "Deleted here. Your partner sees it until you're back online." : "Moved to Recently deleted",
    {
      action: { label: "Undo", onPress: () => restoreAnniversary(account, anniversary) },
    },
  );
}
