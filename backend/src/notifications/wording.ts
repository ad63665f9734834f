import type { NotificationType } from "@moonthread/core";

import type { Row } from "../database/schema";

interface Wording {
  /** Follows the actor's name. */
  message: string;
  /** Replaces `message` once the actor has been removed. */
  anonymousMessage?: string;
  /** The screen that the notification opens. `:id` stands for the target's id. */
  path: string;
}

const WORDING: Record<NotificationType, Wording> = {
  follow: { message: "started following you", path: "/users/:id" },
  newPost: { message: "posted a new memory", path: "/memories/:id" },
  like: { message: "liked your memory", path: "/memories/:id" },
  comment: { message: "commented on your memory", path: "/memories/:id" },
  reply: { message: "replied to your comment", path: "/memories/:id" },
  sharedMemory: { message: "shared a memory with you", path: "/memories/:id" },
  sharedAnniversary: { message: "shared a date with you", path: "/anniversaries/:id" },
  albumInvite: { message: "added you to an album", path: "/albums/:id" },
  albumItemBinned: {
    message: "moved something you uploaded to the recycle bin",
    anonymousMessage: "Something you uploaded was moved to the recycle bin",
    path: "/albums/:id",
  },
  albumPublished: {
    message: "made an album public. Your uploads stay with members until you agree",
    path: "/albums/:id",
  },
  pairRequest: { message: "sent you a pairing request", path: "/pair" },
  anniversary: { message: "You have a reminder", path: "/anniversaries/:id" },
  unpaired: { message: "Your pairing has ended. You can read and export your chat for 30 days", path: "/me/couple" },
  chatExpiring: { message: "A closed chat is about to be deleted. Export it to keep a copy", path: "/chat/closed/:id" },
  moderation: { message: "After a report, a moderator limited what you share publicly", path: "/notifications" },
};

export function describeNotification(row: Row<"notifications">): { message: string; path: string } {
  const { message, anonymousMessage = message, path } = WORDING[row.type];
  const queryString = row.comment_id ? `?commentId=${row.comment_id}` : "";
  return { message: row.actor_id ? message : anonymousMessage, path: path.replace(":id", row.target_id) + queryString };
}
