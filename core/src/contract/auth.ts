import { createObjectSchema, createStringSchema, emailSchema, testIfPresent, timeZoneSchema } from "../schemas";
import { normalizeCode } from "../text";
import { declareResponse, defineRoute } from "./route";
import type { User } from "./users";

export const SIGN_IN_CODE_LENGTH = 6;

export interface SignInResult {
  token: string;
  user: User;
}

const INVALID_SIGN_IN_CODE_MESSAGE = "Enter the six digits from the e-mail.";

export const signInCodeSchema = createStringSchema(64, INVALID_SIGN_IN_CODE_MESSAGE)
  .transform(normalizeCode)
  .test(
    "sign-in-code",
    INVALID_SIGN_IN_CODE_MESSAGE,
    testIfPresent((value) => /^\d{6}$/.test(normalizeCode(value))),
  );

/** Body fields that describe the device in every sign-in request. */
export const signInDeviceShape = {
  deviceName: createStringSchema(100).optional(),
  timeZone: timeZoneSchema.optional(),
};

export const authRoutes = {
  requestEmailCode: defineRoute({
    method: "POST",
    path: "/auth/email/request",
    summary: "Send a sign-in code. Known and unknown addresses get the same answer.",
    open: true,
    body: createObjectSchema({ email: emailSchema }),
    response: declareResponse(),
  }),
  verifyEmailCode: defineRoute({
    method: "POST",
    path: "/auth/email/verify",
    summary: "Exchange a sign-in code for a session, creating the account on first use.",
    open: true,
    body: createObjectSchema({ email: emailSchema, code: signInCodeSchema, ...signInDeviceShape }),
    response: declareResponse<SignInResult>(),
  }),
  signOut: defineRoute({
    method: "DELETE",
    path: "/auth/session",
    summary: "Revoke the requesting session, with its sockets and media links.",
    response: declareResponse(),
  }),
};
