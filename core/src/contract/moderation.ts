import { boolean, string } from "yup";

import type { Instant } from "../dates";
import { createObjectSchema, idSchema, pageQuerySchema } from "../schemas";
import { declareResponse, defineRoute, type Page } from "./route";
import type { UserSummary } from "./users";

export const REPORT_TARGET_TYPES = ["memory", "comment", "album", "profile"] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = ["harassment", "privacy", "explicit", "spam", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
}

/** An entry of the moderators' queue: every open report on one target, under the id of the oldest. */
export interface Report extends ReportTarget {
  id: string;
  author: UserSummary;
  /** The memory's or comment's text, the album's name or the nickname. */
  text: string;
  /** The reported memory, or the memory of a reported comment. */
  memoryId: string | null;
  reasons: ReportReason[];
  reportCount: number;
  createdAt: Instant;
}

export interface BarredUser extends UserSummary {
  barredAt: Instant;
}

export const moderationRoutes = {
  createReport: defineRoute({
    method: "POST",
    path: "/reports",
    summary: "Report a public memory, comment, album or profile. A repeat by the same user counts once.",
    body: createObjectSchema({
      targetType: string().defined().oneOf(REPORT_TARGET_TYPES),
      targetId: idSchema,
      reason: string().defined().oneOf(REPORT_REASONS),
    }),
    response: declareResponse(),
  }),
  listReports: defineRoute({
    method: "GET",
    path: "/moderation/reports",
    summary: "List open reports whose target is still public, oldest first. Moderators only.",
    query: pageQuerySchema,
    response: declareResponse<Page<Report>>(),
  }),
  resolveReport: defineRoute({
    method: "POST",
    path: "/moderation/reports/:id/resolve",
    summary: "Close every open report on a target, optionally taking it down or barring its author. Moderators only.",
    body: createObjectSchema({ takeDown: boolean().optional(), barAuthor: boolean().optional() }),
    response: declareResponse(),
  }),
  listBarredUsers: defineRoute({
    method: "GET",
    path: "/moderation/bars",
    summary: "List the users who are barred from public posting, newest first. Moderators only.",
    query: pageQuerySchema,
    response: declareResponse<Page<BarredUser>>(),
  }),
  liftPostingBar: defineRoute({
    method: "DELETE",
    path: "/moderation/bars/:id",
    summary: "Let a barred user post publicly again. Moderators only.",
    response: declareResponse(),
  }),
};
