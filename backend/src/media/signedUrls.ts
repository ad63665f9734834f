import { timingSafeEqual } from "node:crypto";

import { api, buildRoutePath, createNotFoundError, HOUR_MS, MINUTE_MS, type MediaVariant } from "@moonthread/core";

import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { computeKeyedHash } from "../keyedHash";
import { getExtension, THUMBNAIL_CONTENT_TYPE } from "./contentTypes";

type TokenPurpose = "upload" | "download";

export const LINK_LIFETIME_MS = HOUR_MS;
const LINK_WINDOW_MS = 10 * MINUTE_MS;

// A token is base64url of: session id (16 bytes), user id (16), expiry in epoch milliseconds (6), signature (16).
const USER_ID_OFFSET = 16;
const EXPIRY_OFFSET = 32;
const EXPIRY_BYTES = 6;
const CLAIMS_BYTES = EXPIRY_OFFSET + EXPIRY_BYTES;
const SIGNATURE_BYTES = 16;

function signClaims(context: ServerContext, purpose: TokenPurpose, objectKey: string, claims: Buffer): Buffer {
  const signedText = objectKey + claims.toString("hex");
  return computeKeyedHash(context.settings.masterKey, `media ${purpose}`, signedText).subarray(0, SIGNATURE_BYTES);
}

function readUuid(claims: Buffer, offset: number): string {
  const hex = claims.toString("hex", offset, offset + 16);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
}

/** The token only identifies the session: whoever accepts it must check that the session is live and has access. */
export function createUrlToken(
  context: ServerContext,
  purpose: TokenPurpose,
  objectKey: string,
  session: Session,
  expiresAt: Date,
): string {
  const claims = Buffer.alloc(CLAIMS_BYTES);
  claims.write((session.id + session.userId).replaceAll("-", ""), "hex");
  claims.writeUIntBE(expiresAt.getTime(), EXPIRY_OFFSET, EXPIRY_BYTES);
  return Buffer.concat([claims, signClaims(context, purpose, objectKey, claims)]).toString("base64url");
}

/** Returns the session that `token` was signed for. A forged or expired token answers 404. */
export function verifyUrlToken(
  context: ServerContext,
  purpose: TokenPurpose,
  objectKey: string,
  token: string,
): Session {
  const bytes = Buffer.from(token, "base64url");
  const claims = bytes.subarray(0, CLAIMS_BYTES);
  const isValid =
    bytes.length === CLAIMS_BYTES + SIGNATURE_BYTES &&
    timingSafeEqual(bytes.subarray(CLAIMS_BYTES), signClaims(context, purpose, objectKey, claims)) &&
    claims.readUIntBE(EXPIRY_OFFSET, EXPIRY_BYTES) > context.clock.now().getTime();
  if (!isValid) throw createNotFoundError();
  return { id: readUuid(claims, 0), userId: readUuid(claims, USER_ID_OFFSET) };
}

/** The URL ends in a file extension, from which the iOS player takes the format. */
export function buildDownloadUrl(
  context: ServerContext,
  objectKey: string,
  token: string,
  variant: MediaVariant,
  contentType: string,
): string {
  const params = { objectKey, token, fileName: `${variant}.${getExtension(contentType)}` };
  return context.settings.publicUrl + buildRoutePath(api.downloadMedia, { params });
}

/** Links issued within one `LINK_WINDOW_MS` are identical, so a refetched list does not reload its pictures. */
export function getStableLinkExpiry(now: Date): Date {
  return new Date(now.getTime() - (now.getTime() % LINK_WINDOW_MS) + LINK_LIFETIME_MS);
}

export function buildAvatarUrl(context: ServerContext, session: Session, objectKey: string): string {
  const token = createUrlToken(context, "download", objectKey, session, getStableLinkExpiry(context.clock.now()));
  return buildDownloadUrl(context, objectKey, token, "tile", THUMBNAIL_CONTENT_TYPE);
}
