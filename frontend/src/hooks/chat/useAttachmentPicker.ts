import { Platform } from "react-native";

import { useDroppedMedia } from "@/hooks/media/useDroppedMedia";
import { useRecoveredMedia } from "@/hooks/media/useRecoveredMedia";
import { useAccount } from "@/hooks/useAccount";
import { readChatDraft, updateChatDraft } from "@/services/chat/draft";
import { chooseMediaSource } from "@/services/media/chooseMediaSource";
import type { LocalFile } from "@/services/media/LocalFile";
import type { ImportRequest } from "@/services/media/picking/PickedAsset";
import { pickMedia } from "@/services/media/pickMedia";

const IMPORT_REQUEST: ImportRequest = { purpose: "chat", kinds: ["image", "video"], maxCount: 20 };
/** expo-image-picker resolves as the iOS picker starts to close, and reports nothing when it has closed. */
const IOS_PICKER_DISMISSAL_MS = 400;

export interface AttachmentPicker {
  isDragging: boolean;
  pickAttachments(): Promise<void>;
}

/** Adds picked, pasted and dropped files to the chat's draft. */
export function useAttachmentPicker(): AttachmentPicker {
  const account = useAccount();

  function addFiles(files: LocalFile[]): void {
    if (files.length > 0) updateChatDraft(account, { files: [...(readChatDraft(account).files ?? []), ...files] });
  }

  async function pickAttachments(): Promise<void> {
    const request = await chooseMediaSource("Send a photo or video", IMPORT_REQUEST);
    if (!request) return;
    const files = await pickMedia(account, request);
    // The files open a sheet, which iOS can refuse to present while the picker is on screen.
    if (Platform.OS === "ios") await new Promise((resolve) => setTimeout(resolve, IOS_PICKER_DISMISSAL_MS));
    addFiles(files);
  }

  useRecoveredMedia(IMPORT_REQUEST, addFiles);
  return { isDragging: useDroppedMedia(IMPORT_REQUEST, addFiles), pickAttachments };
}
