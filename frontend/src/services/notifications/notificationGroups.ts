import { formatInstant, type Notification, type UserSummary } from "@moonthread/core/base";

import { formatCount } from "@/utils/format";

/** One row of the list: notifications of one day that say the same thing. */
export interface NotificationGroup {
  latest: Notification;
  actors: UserSummary[];
  unreadIds: string[];
}

function getGroupKey({ id, type, actor, targetId, createdAt }: Notification): string {
  // Its message is a whole sentence, which cannot follow the names of a group.
  if (!actor) return id;
  const day = formatInstant(createdAt, "YYYY-MM-DD");
  if (type === "follow") return `${type} ${day}`;
  return type === "like" || type === "comment" || type === "albumItemBinned" ? `${type} ${day} ${targetId}` : id;
}

/** `notifications` are newest first, and each group takes the position of its newest. */
export function groupNotifications(notifications: Notification[]): NotificationGroup[] {
  const groups = new Map<string, NotificationGroup>();
  for (const notification of notifications) {
    const key = getGroupKey(notification);
    const group = groups.get(key) ?? { latest: notification, actors: [], unreadIds: [] };
    const { actor } = notification;
    if (actor && !group.actors.some(({ id }) => id === actor.id)) group.actors.push(actor);
    if (!notification.read) group.unreadIds.push(notification.id);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** For example "Ana", "Ana and Theo" or "Ana and 3 others". */
export function formatActorNames(actors: UserSummary[]): string {
  const names = actors.map((actor) => actor.nickname);
  return names.length <= 2 ? names.join(" and ") : `${names[0]} and ${formatCount(names.length - 1, "other")}`;
}
