import { emailSchema, GIBIBYTE, normalizeEmail } from "@moonthread/core";

import { readAssistantSettings, type AssistantSettings } from "../assistant/settings";
import { readSocialSignInSettings, type SocialSignInSettings } from "../auth/social/settings";
import { readMediaSettings, type MediaSettings } from "../media/settings";
import { readOperationsSettings, type OperationsSettings } from "../operations/settings";
import {
  readConnectionUrl,
  readList,
  readMasterKey,
  readNumber,
  readOptional,
  readPositiveNumber,
  readRequired,
  type Environment,
} from "./readers";

export interface Settings {
  databaseUrl: string;
  /** The origin that users open, without a trailing slash. */
  publicUrl: string;
  masterKey: Buffer;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  /** Origins, other than `publicUrl`, that serve the web app. */
  webOrigins: string[];
  rateLimitScale: number;
  storageQuotaBytes: number;
  moderatorEmails: string[];
  socialSignIn: SocialSignInSettings;
  assistant: AssistantSettings;
  media: MediaSettings;
  operations: OperationsSettings;
}

/** `address` or `Name <address>`. */
const MAIL_SENDER_PATTERN = /^([^\s<>"']+@[^\s<>"']+|[^<>]*<[^\s<>]+@[^\s<>]+>)$/;

/** The app is served from the root of its host, so a URL with a path is no valid origin. */
function isWebOrigin(value: string): boolean {
  const url = URL.parse(value);
  return url !== null && ["http:", "https:"].includes(url.protocol) && url.pathname === "/";
}

/** Browsers send an origin in lower case, without a default port or a trailing slash. */
function normalizeOrigin(value: string): string {
  return new URL(value).origin;
}

/** Reads and checks every setting; throws a `StartupError` for the first invalid one. */
export function readSettings(environment: Environment): Settings {
  return {
    databaseUrl: readConnectionUrl(
      environment,
      "DATABASE_URL",
      ["postgres:", "postgresql:"],
      "postgres://user:password@host/moonthread",
    ),
    publicUrl: normalizeOrigin(
      readRequired(environment, "PUBLIC_URL", "a URL without a path, such as https://moonthread.example", isWebOrigin),
    ),
    masterKey: Buffer.from(readMasterKey(environment, "MASTER_KEY"), "base64"),
    smtpUrl: readConnectionUrl(environment, "SMTP_URL", ["smtp:", "smtps:"], "smtp://user:password@mail.example:587"),
    mailFrom: readRequired(environment, "MAIL_FROM", "an address such as Moonthread <hello@example.com>", (value) =>
      MAIL_SENDER_PATTERN.test(value),
    ),
    host: readOptional(environment, "HOST") ?? "127.0.0.1",
    port: readNumber(environment, "PORT", {
      defaultValue: 3000,
      expected: "an integer from 0 to 65535",
      isValid: (value) => Number.isInteger(value) && value >= 0 && value <= 65535,
    }),
    webOrigins: readList(environment, "WEB_ORIGINS", "http or https URLs without a path", isWebOrigin).map(
      normalizeOrigin,
    ),
    rateLimitScale: readPositiveNumber(environment, "RATE_LIMIT_SCALE", 1),
    storageQuotaBytes: readNumber(environment, "STORAGE_QUOTA_BYTES", {
      defaultValue: 50 * GIBIBYTE,
      expected: "a whole number of bytes with no unit or separator, such as 53687091200 for 50 GiB",
      isValid: (value) => Number.isSafeInteger(value) && value > 0,
    }),
    moderatorEmails: readList(environment, "MODERATOR_EMAILS", "e-mail addresses", (email) =>
      emailSchema.isValidSync(email),
    ).map(normalizeEmail),
    socialSignIn: readSocialSignInSettings(environment),
    assistant: readAssistantSettings(environment),
    media: readMediaSettings(environment),
    operations: readOperationsSettings(environment),
  };
}
