import type { Memory } from "@moonthread/core/base";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Eye from "lucide-react-native/icons/eye";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";

import type { Account } from "@/services/account/Account";
import { chooseOption } from "@/services/dialogs";
import { confirmBlock } from "@/services/square/blocking";
import { reportContent } from "@/services/square/reporting";
import { showToast } from "@/services/toasts";

import { chooseAudience } from "./audienceActions";
import { changeDeletionOperation, MEMORY_QUEUE_KEY } from "./operations";
import { convertEntryToDraft, findPendingEdit } from "./pendingWrites";

/** An edit that is still unsent is reopened, so a memory has at most one. */
function openEditor(account: Account, memoryId: string): void {
  const entry = findPendingEdit(account, memoryId);
  router.push(entry ? convertEntryToDraft(account, entry) : `/memories/${memoryId}/edit`);
}

function deleteWithUndo({ outbox, socket }: Account, memoryId: string): void {
  const enqueueChange = (isDeleted: boolean): string =>
    outbox.enqueueEntry(changeDeletionOperation, { memoryId, isDeleted }, { queueKey: MEMORY_QUEUE_KEY });
  const clientId = enqueueChange(true);

  function undoDeletion(): void {
    outbox.removeEntry(clientId);
    // The deletion may have reached the server already.
    enqueueChange(false);
  }
  const message = socket.isReady ? "Moved to Recently deleted" : "It will be deleted when you're back online.";
  showToast(message, { action: { label: "Undo", onPress: undoDeletion } });
}

export function hasMemoryMenu(memory: Memory): boolean {
  return memory.canEdit || memory.visibility === "public";
}

export async function openMemoryMenu(account: Account, memory: Memory, onDeleted?: () => void): Promise<void> {
  const { id, author, canEdit } = memory;
  const choice = await chooseOption(canEdit ? "Your memory" : `${author.nickname}'s memory`, [
    canEdit && { value: "edit", title: "Edit", icon: Pencil },
    canEdit && { value: "audience", title: "Change who can see it", icon: Eye },
    canEdit && { value: "delete", title: "Delete", icon: Trash, destructive: true },
    !canEdit && { value: "report", title: "Report", icon: Flag },
    !canEdit && { value: "block", title: `Block ${author.nickname}`, icon: Ban, destructive: true },
  ]);
  if (choice === "edit") openEditor(account, id);
  if (choice === "audience") await chooseAudience(account, [memory]);
  if (choice === "report") await reportContent(account, { targetType: "memory", targetId: id });
  if (choice === "block") await confirmBlock(account, author);
  if (choice === "delete") {
    onDeleted?.();
    deleteWithUndo(account, id);
  }
}
