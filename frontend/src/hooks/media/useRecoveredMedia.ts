import { useEffect, useEffectEvent } from "react";

import { useAccount } from "@/hooks/useAccount";
import type { LocalFile } from "@/services/media/LocalFile";
import { importAssets } from "@/services/media/picking/importAssets";
import type { ImportRequest } from "@/services/media/picking/PickedAsset";
import { takePendingAssets } from "@/services/media/picking/systemPicker";
import { showErrorToast } from "@/services/toasts";

/** Delivers the files that were picked for this screen while Android had destroyed the app. */
export function useRecoveredMedia(request: ImportRequest, onFiles: (files: LocalFile[]) => void): void {
  const account = useAccount();
  const recoverFiles = useEffectEvent(async () =>
    importAssets(account, await takePendingAssets(account.userId, request), request),
  );
  const deliverFiles = useEffectEvent((files: LocalFile[]) => {
    if (files.length > 0) onFiles(files);
  });
  useEffect(() => {
    recoverFiles().then((files) => deliverFiles(files), showErrorToast);
  }, []);
}
