import { api, type MediaRef } from "@moonthread/core/base";
import { router } from "expo-router";

import type { Account } from "@/services/account/Account";
import { getCachedUser } from "@/services/account/currentUser";
import { writeDraft } from "@/services/account/drafts";
import { showErrorToast, showToastWhilePending } from "@/services/toasts";
import { createClientId } from "@/utils/clientId";

import { getDefaultVisibility, getDraftKey, getEditorPath, type MemoryDraft } from "./MemoryDraft";

/** Opens the editor on a new draft that holds the user's own copy of `media`. A failure is shown as a toast. */
export async function makeMemoryFrom(account: Account, media: MediaRef): Promise<void> {
  const clientId = createClientId();
  try {
    const copyRequest = account.client.call(api.copyMedia, {
      params: { objectKey: media.objectKey },
      body: { clientId },
    });
    const copy = await showToastWhilePending("Starting your memory…", copyRequest);
    const visibility = getDefaultVisibility(getCachedUser(account).coupleId);
    const draft: MemoryDraft = { changes: { media: [copy], visibility } };
    writeDraft(account, getDraftKey(clientId), draft);
    router.push(getEditorPath(clientId, draft));
  } catch (error) {
    showErrorToast(error);
  }
}
