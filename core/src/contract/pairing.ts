import type { CalendarDate, Instant } from "../dates";
import {
  calendarDateSchema,
  createObjectSchema,
  createStringSchema,
  idSchema,
  testIfPresent,
  timeZoneSchema,
} from "../schemas";
import { normalizeCode } from "../text";
import { declareResponse, defineRoute, type Page } from "./route";
import type { User, UserSummary } from "./users";

export const INVITE_CODE_LENGTH = 6;

export interface Couple {
  id: string;
  userAId: string;
  userBId: string;
  startDate: CalendarDate;
  /** Days together is counted in this zone, so both partners see the same number. */
  timeZone: string;
  daysTogether: number;
  partner: UserSummary;
  createdAt: Instant;
}

export interface PairRequest {
  id: string;
  direction: "incoming" | "outgoing";
  otherUser: UserSummary;
  startDate: CalendarDate;
  /** The start date of these two users' couple, if it ended within the retention period. */
  previousStartDate: CalendarDate | null;
  createdAt: Instant;
}

const INVALID_INVITE_CODE_MESSAGE = "An invite code has six letters and digits.";

export const inviteCodeSchema = createStringSchema(64, INVALID_INVITE_CODE_MESSAGE)
  .transform(normalizeCode)
  .test(
    "invite-code",
    INVALID_INVITE_CODE_MESSAGE,
    testIfPresent((value) => normalizeCode(value).length === INVITE_CODE_LENGTH),
  );

export const pairingRoutes = {
  createPairRequest: defineRoute({
    method: "POST",
    path: "/pair-requests",
    summary: "Ask the owner of an invite code to pair. If they have asked too, `coupleId` is the new couple.",
    body: createObjectSchema({ inviteCode: inviteCodeSchema, startDate: calendarDateSchema.optional() }),
    response: declareResponse<{ id: string; coupleId: string | null }>(),
  }),
  listPairRequests: defineRoute({
    method: "GET",
    path: "/pair-requests",
    summary: "List the 20 newest pending requests, incoming and outgoing.",
    response: declareResponse<Page<PairRequest>>(),
  }),
  acceptPairRequest: defineRoute({
    method: "POST",
    path: "/pair-requests/:id/accept",
    summary: "Accept an incoming request, optionally with another start date.",
    body: createObjectSchema({ startDate: calendarDateSchema.optional() }),
    response: declareResponse<Couple>(),
  }),
  deletePairRequest: defineRoute({
    method: "DELETE",
    path: "/pair-requests/:id",
    summary: "Decline an incoming request or cancel an outgoing one.",
    response: declareResponse(),
  }),
  rotateInviteCode: defineRoute({
    method: "POST",
    path: "/me/invite-code",
    summary: "Replace the signed-in user's invite code.",
    response: declareResponse<User>(),
  }),
  getCouple: defineRoute({
    method: "GET",
    path: "/couple",
    summary: "Get the active couple; 404 when unpaired.",
    response: declareResponse<Couple>(),
  }),
  updateCouple: defineRoute({
    method: "PATCH",
    path: "/couple",
    summary: "Change the couple's start date or time zone.",
    body: createObjectSchema({
      coupleId: idSchema.optional(),
      startDate: calendarDateSchema.optional(),
      timeZone: timeZoneSchema.optional(),
    }),
    response: declareResponse<Couple>(),
  }),
  unpair: defineRoute({
    method: "DELETE",
    path: "/couple",
    summary: "End the couple: shared items turn private, the chat closes and mutual album memberships end.",
    query: createObjectSchema({ coupleId: idSchema.optional() }),
    response: declareResponse(),
  }),
};

export type PairingServerFrame =
  | { type: "pairRequests.changed" }
  | { type: "couple.started"; coupleId: string }
  | { type: "couple.changed" }
  | { type: "couple.ended"; coupleId: string };
