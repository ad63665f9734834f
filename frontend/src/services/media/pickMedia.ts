import type { Account } from "@/services/account/Account";
import { showToast, showToastWhilePending } from "@/services/toasts";

import type { LocalFile } from "./LocalFile";
import { importAssets } from "./picking/importAssets";
import type { PickRequest } from "./picking/PickedAsset";
import { openSystemPicker } from "./picking/systemPicker";

/** Resolves to the accepted files, ready for the outbox. It explains every refusal itself and never rejects. */
export async function pickMedia(account: Account, request: PickRequest): Promise<LocalFile[]> {
  const assets = await openSystemPicker(account.userId, request).catch(() => {
    const subject = request.source === "camera" ? "The camera" : "Your photos";
    showToast(`${subject} couldn't be opened. Please try again.`, { tone: "error" });
    return [];
  });
  const pendingFiles = importAssets(account, assets, request);
  // A caller that passes `onFileReady` shows the progress itself.
  const files = await (request.onFileReady ? pendingFiles : showToastWhilePending("Getting it ready…", pendingFiles));
  return request.source === "camera" ? files.map((file) => ({ ...file, isFromCamera: true })) : files;
}
