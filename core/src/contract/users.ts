import { boolean } from "yup";

import type { Instant } from "../dates";
import { MAX_CHARACTERS } from "../limits";
import { createObjectSchema, createStringSchema, createTextSchema, idSchema, timeZoneSchema } from "../schemas";
import { declareResponse, defineRoute } from "./route";

/** What any signed-in user may know about another. */
export interface UserSummary {
  id: string;
  nickname: string;
  /** The avatar's object key, which is its cache key: `avatarUrl` expires. */
  avatarKey: string | null;
  avatarUrl: string | null;
}

/** The signed-in user's own record. */
export interface User extends UserSummary {
  authId: string;
  /** Null for a social account whose provider gave no verified address. */
  email: string | null;
  inviteCode: string;
  coupleId: string | null;
  /** The push token of the requesting session. */
  pushToken: string | null;
  timeZone: string;
  /** Whether the partner sees this user's presence and local time. */
  sharesPresence: boolean;
  storageUsedBytes: number;
  storageQuotaBytes: number;
  isModerator: boolean;
  createdAt: Instant;
}

export const nicknameSchema = createTextSchema({ subject: "A nickname", maxCharacters: MAX_CHARACTERS.nickname });

export const userRoutes = {
  getMe: defineRoute({
    method: "GET",
    path: "/me",
    summary: "Get the signed-in user. `nickname` is empty until the profile is set up.",
    response: declareResponse<User>(),
  }),
  updateMe: defineRoute({
    method: "PATCH",
    path: "/me",
    summary: "Change the given profile fields.",
    body: createObjectSchema({
      nickname: nicknameSchema.optional(),
      avatarKey: idSchema.nullable().optional(),
      timeZone: timeZoneSchema.optional(),
      sharesPresence: boolean().optional(),
      pushToken: createStringSchema(256).nullable().optional(),
    }),
    response: declareResponse<User>(),
  }),
};

export type UserServerFrame = { type: "me.changed" };
