import { array, boolean } from "yup";

import type { CalendarDate, Instant } from "../dates";
import { createObjectSchema, createStringSchema, idSchema, pageQuerySchema } from "../schemas";
import { declareResponse, defineRoute, type Page } from "./route";
import type { UserSummary } from "./users";

const settingsShape = {
  messages: boolean(),
  reminders: boolean(),
  sharing: boolean(),
  albums: boolean(),
  follows: boolean(),
  newPosts: boolean(),
  likes: boolean(),
  comments: boolean(),
  /** The fallback e-mails about waiting messages and reminders. */
  email: boolean(),
};

/** A switch in the notification settings. */
export type NotificationKind = keyof typeof settingsShape;
export const NOTIFICATION_KINDS = Object.keys(settingsShape) as NotificationKind[];
export type NotificationSettings = Record<NotificationKind, boolean>;

/** The switch that silences each type's push; null for a type that has no switch. */
export const NOTIFICATION_KIND_BY_TYPE = {
  follow: "follows",
  newPost: "newPosts",
  like: "likes",
  comment: "comments",
  reply: "comments",
  anniversary: "reminders",
  sharedMemory: "sharing",
  sharedAnniversary: "sharing",
  albumInvite: "albums",
  albumItemBinned: "albums",
  albumPublished: "albums",
  pairRequest: null,
  unpaired: null,
  chatExpiring: null,
  moderation: null,
} as const satisfies Record<string, NotificationKind | null>;

export type NotificationType = keyof typeof NOTIFICATION_KIND_BY_TYPE;

export const MAX_UNREAD_NOTIFICATION_COUNT = 100;
export const MAX_NOTIFICATION_IDS = 1000;

export interface Notification {
  id: string;
  userId: string;
  type: NotificationType;
  /** For a like, comment or reply it is the memory. */
  targetId: string;
  commentId: string | null;
  actor: UserSummary | null;
  /** Follows the actor's name, as in "liked your memory". Without an actor it stands alone. */
  message: string;
  /** The start of the comment or memory, or the name of the album or anniversary. */
  preview: string | null;
  /** The screen that a tap opens. */
  path: string;
  /** For a reminder, the date that it announces. */
  occurrenceDate: CalendarDate | null;
  read: boolean;
  createdAt: Instant;
}

/** What the operating system shows. It can't be recalled, so it holds no message, memory, comment or private title. */
export interface PushPayload {
  /** A device shows each id once. */
  alertId: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface Push extends PushPayload {
  notificationId: string;
  type: NotificationType;
}

const notificationIdsSchema = array(idSchema).max(MAX_NOTIFICATION_IDS);
const unsubscribeParamSchemas = { userId: idSchema, signature: createStringSchema(64) };

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: "GET",
    path: "/notifications",
    summary: "List the notifications whose actor and target the caller can still see, newest first.",
    query: pageQuerySchema,
    response: declareResponse<Page<Notification>>(),
  }),
  countUnreadNotifications: defineRoute({
    method: "GET",
    path: "/notifications/unread-count",
    summary: "Count unread notifications, up to 100.",
    response: declareResponse<{ count: number }>(),
  }),
  markNotificationsRead: defineRoute({
    method: "POST",
    path: "/notifications/read",
    summary: "Mark as read the notifications in `ids`, or those that the screen of `targetId` shows; by default, all.",
    body: createObjectSchema({ ids: notificationIdsSchema, targetId: idSchema.optional() }),
    response: declareResponse(),
  }),
  listPendingPushes: defineRoute({
    method: "GET",
    path: "/pushes",
    summary: "List the 20 oldest pushes that this device has not acknowledged.",
    response: declareResponse<Page<Push>>(),
  }),
  acknowledgePushes: defineRoute({
    method: "POST",
    path: "/pushes/acknowledge",
    summary: "Remove pushes that this device has shown from its queue.",
    body: createObjectSchema({ notificationIds: notificationIdsSchema.defined() }),
    response: declareResponse(),
  }),
  getNotificationSettings: defineRoute({
    method: "GET",
    path: "/me/notification-settings",
    summary: "Get the notification switches.",
    response: declareResponse<NotificationSettings>(),
  }),
  updateNotificationSettings: defineRoute({
    method: "PATCH",
    path: "/me/notification-settings",
    summary: "Change the given switches. A kind that is off sends no push or e-mail, and still appears in the list.",
    body: createObjectSchema(settingsShape),
    response: declareResponse<NotificationSettings>(),
  }),
  getUnsubscribePage: defineRoute({
    method: "GET",
    path: "/unsubscribe/:userId/:signature",
    summary: "The HTML page behind an e-mail's unsubscribe link. It changes nothing, since mail scanners open links.",
    open: true,
    params: unsubscribeParamSchemas,
    response: declareResponse(),
  }),
  unsubscribe: defineRoute({
    method: "POST",
    path: "/unsubscribe/:userId/:signature",
    summary: "Switch the fallback e-mails off, from that page or by one-click unsubscribe (RFC 8058). Answers HTML.",
    open: true,
    params: unsubscribeParamSchemas,
    response: declareResponse(),
  }),
};

export type NotificationServerFrame =
  | { type: "notifications.changed" }
  | { type: "notificationSettings.changed" }
  /** A push is waiting in `GET /pushes`. */
  | { type: "push.new"; notificationId: string };
