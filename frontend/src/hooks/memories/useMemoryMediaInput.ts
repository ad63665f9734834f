import { MAX_IMAGES_PER_MEMORY } from "@moonthread/core/base";

import { useDroppedMedia } from "@/hooks/media/useDroppedMedia";
import { useRecoveredMedia } from "@/hooks/media/useRecoveredMedia";
import { useAccount } from "@/hooks/useAccount";
import { useSubmission } from "@/hooks/useSubmission";
import { chooseMediaSource } from "@/services/media/chooseMediaSource";
import type { DisplayMedia, LocalFile } from "@/services/media/LocalFile";
import type { PickRequest } from "@/services/media/picking/PickedAsset";
import { pickMedia } from "@/services/media/pickMedia";

export interface MemoryMediaInput {
  /** Undefined when the memory can take no more files. */
  addMedia: (() => void) | undefined;
  /** Picked files are being prepared. */
  isImporting: boolean;
  isDragging: boolean;
}

/** Adds files from the picker, the camera, a paste or a drop: up to nine images, or one video by itself. */
export function useMemoryMediaInput(
  media: DisplayMedia[],
  appendFiles: (files: LocalFile[]) => void,
): MemoryMediaInput {
  const account = useAccount();
  const maxCount = media[0]?.kind === "video" ? 0 : MAX_IMAGES_PER_MEMORY - media.length;
  const kinds: ("image" | "video")[] = media.length === 0 ? ["image", "video"] : ["image"];
  const request = { purpose: "memory", kinds, maxCount } as const;
  const isDragging = useDroppedMedia({ ...request, enabled: maxCount > 0 }, appendFiles);
  useRecoveredMedia(request, appendFiles);

  const picking = useSubmission(async (pickRequest: PickRequest) => {
    const files = await pickMedia(account, pickRequest);
    if (files.length > 0) appendFiles(files);
  });

  async function addMedia(): Promise<void> {
    const pickRequest = await chooseMediaSource("Add to this memory", request);
    if (pickRequest) picking.submit(pickRequest);
  }

  return { addMedia: maxCount > 0 ? addMedia : undefined, isImporting: picking.isPending, isDragging };
}
