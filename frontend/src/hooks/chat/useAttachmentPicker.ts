import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Video from "lucide-react-native/icons/video";

import { useDroppedMedia } from "@/hooks/media/useDroppedMedia";
import { useRecoveredMedia } from "@/hooks/media/useRecoveredMedia";
import { useAccount } from "@/hooks/useAccount";
import { readChatDraft, updateChatDraft } from "@/services/chat/draft";
import { chooseOption } from "@/services/dialogs";
import type { LocalFile } from "@/services/media/LocalFile";
import { pickMedia } from "@/services/media/pickMedia";

type PickOptions = Parameters<typeof pickMedia>[1];

const PICK_OPTIONS: PickOptions = { source: "library", purpose: "chat", kinds: ["image", "video"], maxCount: 20 };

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
    const choice = await chooseOption<Partial<PickOptions>>("Send a photo or video", [
      { value: { source: "library" }, title: "Choose from library", icon: Images },
      { value: { source: "camera", kinds: ["image"] }, title: "Take a photo", icon: Camera },
      { value: { source: "camera", kinds: ["video"] }, title: "Record a video", icon: Video },
    ]);
    if (choice) addFiles(await pickMedia(account, { ...PICK_OPTIONS, ...choice }));
  }

  useRecoveredMedia(PICK_OPTIONS, addFiles);
  return { isDragging: useDroppedMedia(PICK_OPTIONS, addFiles), pickAttachments };
}
