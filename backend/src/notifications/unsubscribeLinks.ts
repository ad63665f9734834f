import { timingSafeEqual } from "node:crypto";

import { api, buildRoutePath, createNotFoundError } from "@moonthread/core";

import { computeKeyedHash } from "../keyedHash";
import type { Settings } from "../settings/settings";

function computeSignature(settings: Settings, userId: string): Buffer {
  return computeKeyedHash(settings.masterKey, "unsubscribe", userId);
}

/** The link never expires, and can do nothing but switch the fallback e-mails off. */
export function buildUnsubscribeUrl(settings: Settings, userId: string): string {
  const signature = computeSignature(settings, userId).toString("base64url");
  return settings.publicUrl + buildRoutePath(api.unsubscribe, { params: { userId, signature } });
}

export function checkUnsubscribeSignature(settings: Settings, params: { userId: string; signature: string }): void {
  const expected = computeSignature(settings, params.userId);
  const actual = Buffer.from(params.signature, "base64url");
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) throw createNotFoundError();
}
