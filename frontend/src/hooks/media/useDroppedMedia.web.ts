import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { useAccount } from "@/hooks/useAccount";
import type { LocalFile } from "@/services/media/LocalFile";
import { convertBrowserFile } from "@/services/media/picking/browserFiles";
import { importAssets } from "@/services/media/picking/importAssets";
import type { ImportRequest } from "@/services/media/picking/PickedAsset";

export function useDroppedMedia(
  { enabled = true, ...request }: ImportRequest & { enabled?: boolean },
  onFiles: (files: LocalFile[]) => void,
): boolean {
  const account = useAccount();
  const isListening = useIsFocused() && enabled;
  const [isDragging, setIsDragging] = useState(false);
  const deliverFiles = useEffectEvent(onFiles);
  const importFiles = useEffectEvent(async (browserFiles: File[]) =>
    importAssets(account, await Promise.all(browserFiles.map(convertBrowserFile)), request),
  );

  useEffect(() => {
    if (!isListening) return;

    async function handleTransfer(event: Event, transfer: DataTransfer | null): Promise<void> {
      setIsDragging(false);
      if (!transfer?.files.length) return;
      event.preventDefault();
      const files = await importFiles(Array.from(transfer.files));
      if (files.length > 0) deliverFiles(files);
    }

    function handleDragOver(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes("Files")) return;
      event.preventDefault();
      setIsDragging(true);
    }

    function handleDragLeave(event: DragEvent): void {
      const hasLeftWindow = event.relatedTarget === null;
      if (hasLeftWindow) setIsDragging(false);
    }

    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener("dragover", handleDragOver, options);
    window.addEventListener("dragleave", handleDragLeave, options);
    window.addEventListener("drop", (event) => void handleTransfer(event, event.dataTransfer), options);
    window.addEventListener("paste", (event) => void handleTransfer(event, event.clipboardData), options);
    return () => controller.abort();
  }, [isListening]);

  return isListening && isDragging;
}
