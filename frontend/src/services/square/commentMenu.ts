import type { Comment } from "@moonthread/core/base";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";

import type { Account } from "@/services/account/Account";
import { chooseOption, confirmAction } from "@/services/dialogs";

import { confirmBlock } from "./blocking";
import { commentDeletionOperation } from "./operations";
import { reportContent } from "./reporting";

async function confirmCommentDeletion({ outbox }: Account, comment: Comment): Promise<void> {
  const isConfirmed = await confirmAction({
    title: "Delete this comment?",
    message: comment.parentId ? "This can't be undone." : "Any replies to it are deleted too. This can't be undone.",
    confirmLabel: "Delete",
  });
  if (isConfirmed) outbox.enqueueEntry(commentDeletionOperation, { memoryId: comment.memoryId, commentId: comment.id });
}

export async function openCommentMenu(account: Account, comment: Comment): Promise<void> {
  const isOwn = comment.authorId === account.userId;
  const choice = await chooseOption(isOwn ? "Your comment" : `Comment by ${comment.author.nickname}`, [
    !isOwn && { value: "report", title: "Report comment", icon: Flag },
    !isOwn && { value: "block", title: `Block ${comment.author.nickname}`, icon: Ban, destructive: true },
    comment.canDelete && { value: "delete", title: "Delete comment", icon: Trash, destructive: true },
  ]);
  if (choice === "report") await reportContent(account, { targetType: "comment", targetId: comment.id });
  if (choice === "block") await confirmBlock(account, comment.author);
  if (choice === "delete") await confirmCommentDeletion(account, comment);
}
