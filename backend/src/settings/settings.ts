import { GIBIBYTE, normalizeEmail } from "@moonthread/core";

import { readMediaSettings, type MediaSettings } from "../media/settings";
import { readAssistantSettings, type AssistantSettings } from "../assistant/settings";
import { readSocialSignInSettings, type SocialSignInSettings } from "../auth/social/settings";
import { readOperationsSettings, type OperationsSettings } from "../operations/settings";
import { readList, readNumber, readOptional, readPositiveNumber, readRequired, readUrl } from "./readers";
import type { Environment } from "./readers";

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

const MASTER_KEY_BYTES = 32;

function readMasterKey(environment: Environment): Buffer {
  const encodedKey = readRequired(
    environment,
    "MASTER_KEY",
    "32 random bytes in base64, such as the output of `openssl rand -base64 32`",
    (value) => Buffer.from(value, "base64").length === MASTER_KEY_BYTES,
  );
  return Buffer.from(encodedKey, "base64");
}

/** Reads and checks every setting; throws a `StartupError` for the first invalid one. */
export function readSettings(environment: Environment): Settings {
  return {
    databaseUrl: readUrl(environment, "DATABASE_URL", ["postgres:", "postgresql:"], "postgres://user@host/moonthread"),
    publicUrl: new URL(readUrl(environment, "PUBLIC_URL", ["http:", "https:"], "https://moonthread.example")).origin,
    masterKey: readMasterKey(environment),
    smtpUrl: readUrl(environment, "SMTP_URL", ["smtp:", "smtps:"], "smtp://user:password@mail.example:587"),
    mailFrom: readRequired(environment, "MAIL_FROM", "the sender's e-mail address", (value) => value.includes("@")),
    host: readOptional(environment, "HOST") ?? "127.0.0.1",
    port: readNumber(environment, "PORT", {
      defaultValue: 3000,
      expected: "an integer from 0 to 65535",
      isValid: (value) => Number.isInteger(value) && value >= 0 && value <= 65535,
    }),
    webOrigins: readList(environment, "WEB_ORIGINS"),
    rateLimitScale: readPositiveNumber(environment, "RATE_LIMIT_SCALE", 1),
    storageQuotaBytes: readPositiveNumber(environment, "STORAGE_QUOTA_BYTES", 50 * GIBIBYTE),
    moderatorEmails: readList(environment, "MODERATOR_EMAILS").map(normalizeEmail),
    socialSignIn: readSocialSignInSettings(environment),
    assistant: readAssistantSettings(environment),
    media: readMediaSettings(environment),
    operations: readOperationsSettings(environment),
  };
}
