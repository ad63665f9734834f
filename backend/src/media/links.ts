import { createNotFoundError, type MediaLink, type MediaRef, type MediaVariant } from "@moonthread/core";

import { selectVisibleMediaFiles } from "../access/media";
import type { Session } from "../auth/Session";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import { MEDIA_FILE_COLUMNS, type MediaFile } from "./MediaFile";
import { presentMediaRef } from "./mediaRefs";
import { buildDownloadUrl, createUrlToken, LINK_LIFETIME_MS } from "./signedUrls";
import { resolveVariant } from "./variants";

function getVisibleFile(context: ServerContext, session: Session, objectKey: string): Promise<MediaFile> {
  return selectVisibleMediaFiles(context.database, session.userId, context.clock.now())
    .select(MEDIA_FILE_COLUMNS)
    .where("id", "=", objectKey)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function getMediaRef(context: ServerContext, session: Session, objectKey: string): Promise<MediaRef> {
  return presentMediaRef(context, session, await getVisibleFile(context, session, objectKey));
}

export async function createMediaLink(
  context: ServerContext,
  session: Session,
  objectKey: string,
  requestedVariant: MediaVariant = "view",
): Promise<MediaLink> {
  const file = await getVisibleFile(context, session, objectKey);
  const { variant, contentType } = resolveVariant(file, session.userId, requestedVariant);
  const expiresAt = addMilliseconds(context.clock.now(), LINK_LIFETIME_MS);
  const token = createUrlToken(context, "download", objectKey, session, expiresAt);
  return { url: buildDownloadUrl(context, objectKey, token, variant, contentType), expiresAt: expiresAt.toISOString() };
}
