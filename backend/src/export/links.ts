import { randomUUID } from "node:crypto";

import { api, buildRoutePath, HOUR_MS, MINUTE_MS, type ExportLink } from "@moonthread/core";

import { checkSessionIsLive } from "../auth/liveSession";
import type { Session } from "../auth/Session";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { createUrlToken, verifyUrlToken } from "../media/signedUrls";
import { loadExportScope, type ExportScope } from "./ExportScope";
import { buildArchiveName } from "./fileNames";

const LINK_LIFETIME_MS = 5 * MINUTE_MS;
const LINKS_PER_USER: RateLimit = { name: "exports an hour", maxCount: 20, windowMs: HOUR_MS };
/** A link can be used more than once, because download managers repeat requests. */
const DOWNLOADS_PER_USER: RateLimit = { name: "export downloads an hour", maxCount: 40, windowMs: HOUR_MS };

/** Never equals an object key, so a media token is not valid for an export, nor the reverse. */
function buildTokenSubject(exportId: string, chatId = "all"): string {
  return `export ${exportId} ${chatId} `;
}

export async function createExportLink(context: ServerContext, session: Session, chatId?: string): Promise<ExportLink> {
  const scope = await loadExportScope(context, session, chatId);
  await enforceRateLimit(context, LINKS_PER_USER, session.userId);
  const id = randomUUID();
  const expiresAt = addMilliseconds(scope.startedAt, LINK_LIFETIME_MS);
  const token = createUrlToken(context, "download", buildTokenSubject(id, chatId), session, expiresAt);
  const url =
    context.settings.publicUrl + buildRoutePath(api.downloadExport, { params: { id, token }, query: { chatId } });
  return { id, url, fileName: buildArchiveName(scope), expiresAt: expiresAt.toISOString() };
}

/** A forged or expired link, and the link of a revoked session, answer 404. */
export async function verifyExportLink(
  context: ServerContext,
  { id, token, chatId }: { id: string; token: string; chatId?: string },
): Promise<ExportScope> {
  const session = verifyUrlToken(context, "download", buildTokenSubject(id, chatId), token);
  await checkSessionIsLive(context, session);
  await enforceRateLimit(context, DOWNLOADS_PER_USER, session.userId);
  return loadExportScope(context, session, chatId);
}
