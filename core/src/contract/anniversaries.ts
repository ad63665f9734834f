import { array, boolean, number, string } from "yup";

import { CALENDAR_TYPES, MAX_CALENDAR_YEAR, MIN_CALENDAR_YEAR, REMINDER_LEAD_DAYS } from "../calendar";
import type { DateRule, ReminderLeadDays, ReminderSettings } from "../calendar";
import type { CalendarDate, Instant } from "../dates";
import { MAX_ANNIVERSARY_PAGE_SIZE, MAX_CHARACTERS, MAX_DEVICE_REMINDERS } from "../limits";
import {
  clientIdSchema,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  pageQueryShape,
} from "../schemas";
import { declareResponse, defineRoute, type Page } from "./route";

export const ANNIVERSARY_VISIBILITIES = ["private", "partner"] as const;
export type AnniversaryVisibility = (typeof ANNIVERSARY_VISIBILITIES)[number];

export const MAX_ANNIVERSARIES_PER_USER = 1000;

/** The fields that only the owner can change, and that `version` guards. */
export interface AnniversaryContent extends DateRule {
  title: string;
  visibility: AnniversaryVisibility;
}

/** `remind` and `remindDaysBefore` are the viewer's own. */
export interface Anniversary extends AnniversaryContent, ReminderSettings {
  id: string;
  /** Null for the partner. */
  clientId: string | null;
  ownerId: string;
  coupleId: string | null;
  /** By the viewer's time zone. It stays today's date until their midnight. */
  nextOccurrence: CalendarDate;
  /** Negative for a past date that does not repeat. */
  daysLeft: number;
  /** The solar dates of the next few years, so that a device counts days and schedules reminders with no calendar. */
  occurrences: CalendarDate[];
  version: number;
  canEdit: boolean;
  createdAt: Instant;
}

export interface DeletedAnniversary extends Anniversary {
  retentionDaysLeft: number;
}

export const anniversaryTitleSchema = createTextSchema({
  subject: "A title",
  maxCharacters: MAX_CHARACTERS.anniversaryTitle,
});

function createRangeSchema(name: string, min: number, max: number): ReturnType<typeof number<number>> {
  const message = `Choose a ${name} from ${min} to ${max}.`;
  return number().integer(message).min(min, message).max(max, message);
}

export const anniversaryYearSchema = createRangeSchema("year", MIN_CALENDAR_YEAR, MAX_CALENDAR_YEAR);

const fields = {
  coupleId: idSchema.optional(),
  title: anniversaryTitleSchema.optional(),
  calendar: string().oneOf(CALENDAR_TYPES),
  year: anniversaryYearSchema,
  month: createRangeSchema("month", 1, 12),
  day: createRangeSchema("day", 1, 31),
  isLeapMonth: boolean(),
  repeatYearly: boolean(),
  visibility: string().oneOf(ANNIVERSARY_VISIBILITIES, "An anniversary is private or shared with your partner."),
  remind: boolean(),
  remindDaysBefore: number<ReminderLeadDays>()
    .oneOf(REMINDER_LEAD_DAYS, "An early reminder comes 1, 3 or 7 days before.")
    .nullable(),
};

export const anniversaryRoutes = {
  createAnniversary: defineRoute({
    method: "POST",
    path: "/anniversaries",
    summary: "Create an anniversary. If `coupleId` has ended, it is saved as private.",
    body: createObjectSchema({
      ...fields,
      clientId: clientIdSchema,
      title: anniversaryTitleSchema,
      calendar: fields.calendar.defined(),
      year: fields.year.defined(),
      month: fields.month.defined(),
      day: fields.day.defined(),
    }),
    response: declareResponse<Anniversary>(),
  }),
  listAnniversaries: defineRoute({
    method: "GET",
    path: "/anniversaries",
    summary: "List own and shared anniversaries by days left; past dates follow, the latest first.",
    query: createObjectSchema({
      ...pageQueryShape,
      limit: number().integer().min(1).max(MAX_ANNIVERSARY_PAGE_SIZE),
    }),
    response: declareResponse<Page<Anniversary>>(),
  }),
  listDeletedAnniversaries: defineRoute({
    method: "GET",
    path: "/anniversaries/deleted",
    summary: "List own deleted anniversaries that can still be restored, the latest first.",
    query: pageQuerySchema,
    response: declareResponse<Page<DeletedAnniversary>>(),
  }),
  getAnniversary: defineRoute({
    method: "GET",
    path: "/anniversaries/:id",
    summary: "Get an anniversary.",
    response: declareResponse<Anniversary>(),
  }),
  updateAnniversary: defineRoute({
    method: "PATCH",
    path: "/anniversaries/:id",
    summary: "Change the given fields of an own anniversary. A stale `version` answers 409.",
    body: createObjectSchema({ ...fields, version: number().integer().min(0).max(1e9).defined() }),
    response: declareResponse<Anniversary>(),
  }),
  deleteAnniversary: defineRoute({
    method: "DELETE",
    path: "/anniversaries/:id",
    summary: "Delete an own anniversary. It can be restored for 30 days.",
    response: declareResponse(),
  }),
  restoreAnniversary: defineRoute({
    method: "POST",
    path: "/anniversaries/:id/restore",
    summary: "Restore an own deleted anniversary.",
    response: declareResponse<Anniversary>(),
  }),
  updateReminder: defineRoute({
    method: "PATCH",
    path: "/anniversaries/:id/reminder",
    summary: "Change the caller's own reminder for an anniversary that they can see.",
    body: createObjectSchema({ remind: fields.remind, remindDaysBefore: fields.remindDaysBefore }),
    response: declareResponse<Anniversary>(),
  }),
  reportScheduledReminders: defineRoute({
    method: "PUT",
    path: "/me/scheduled-reminders",
    summary: "Report the reminders that this device has scheduled, so that no e-mail is sent for them.",
    body: createObjectSchema({
      alertIds: array(createStringSchema(64)).defined().max(MAX_DEVICE_REMINDERS),
    }),
    response: declareResponse(),
  }),
};

export type AnniversaryServerFrame =
  | { type: "anniversaries.changed" }
  /** The recipient can no longer see this anniversary. */
  | { type: "anniversary.removed"; anniversaryId: string };
