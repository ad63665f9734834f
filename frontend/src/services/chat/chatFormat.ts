import { countDaysBetween, formatDate, formatInstant, isTimeZone, splitDate } from "@moonthread/core/base";
import type { CalendarDate, Instant, PartnerPresence, UserSummary } from "@moonthread/core/base";

import type { DisplayMedia } from "@/services/media/LocalFile";
import { formatCount, formatDuration, formatTimeAgo } from "@/utils/format";

import type { ThreadMessage } from "./threadMessages";

export const STATUS_LABELS: Record<ThreadMessage["status"], string> = {
  sending: "Sending",
  sent: "Sent",
  delivered: "Delivered",
  read: "Read",
  failed: "Failed",
};

export function getSenderName(senderId: string, partner: UserSummary): string {
  return senderId === partner.id ? partner.nickname : "You";
}

/** For example "photo" or "video, 0:07". */
export function describeMedia({ kind, durationSec }: DisplayMedia): string {
  if (kind === "image") return "photo";
  return durationSec ? `video, ${formatDuration(durationSec)}` : "video";
}

export function formatMessageTime(instant: Instant): string {
  return formatInstant(instant, "h:mm a");
}

export function formatMessageDateTime(instant: Instant): string {
  return formatInstant(instant, "D MMM YYYY, h:mm a");
}

export function formatDayLabel(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return formatDate(date, splitDate(date).year === splitDate(today).year ? "dddd D MMM" : "ddd D MMM YYYY");
}

export function formatDaysLeft(daysLeft: number | null): string {
  return `${formatCount(daysLeft ?? 0, "day")} left`;
}

/** For example "Here now · 10:41 pm for Jun". Empty when the partner hides their presence. */
export function formatPresence(
  { isOnline, lastSeenAt, timeZone }: PartnerPresence,
  nickname: string,
  now: Date,
): string {
  const lastSeen = lastSeenAt && `Seen ${formatTimeAgo(lastSeenAt, now).replace("Just", "just")}`;
  // A phone's zone database can be older than the partner's zone name, and `Intl` throws for an unknown one.
  const localTime =
    timeZone &&
    isTimeZone(timeZone) &&
    new Intl.DateTimeFormat("en-US", { timeZone, hour: "numeric", minute: "2-digit" }).format(now);
  return [isOnline ? "Here now" : lastSeen, localTime && `${localTime.toLowerCase()} for ${nickname}`]
    .filter(Boolean)
    .join(" · ");
}
