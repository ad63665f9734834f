import type { MediaRef, MediaVariant } from "@moonthread/core";

import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { matchAny } from "../database/arrays";
import type { MediaOwnerType } from "../database/tables/media";
import { MEDIA_FILE_COLUMNS, type MediaFile } from "./MediaFile";
import { buildDownloadUrl, createUrlToken, getStableLinkExpiry } from "./signedUrls";
import { resolveVariant } from "./variants";

export function presentMediaRef(context: ServerContext, session: Session, file: MediaFile): MediaRef {
  const expiresAt = getStableLinkExpiry(context.clock.now());
  const token = createUrlToken(context, "download", file.id, session, expiresAt);
  const getContentType = (variant: MediaVariant): string => resolveVariant(file, session.userId, variant).contentType;
  const buildUrl = (variant: MediaVariant): string =>
    buildDownloadUrl(context, file.id, token, variant, getContentType(variant));
  const hasThumbnails = file.thumbhash !== null;
  const takenAt = file.uploader_id === session.userId ? file.taken_at : null;
  return {
    objectKey: file.id,
    kind: file.kind,
    width: file.width,
    height: file.height,
    durationSec: file.duration_sec,
    sizeBytes: file.size_bytes,
    contentType: getContentType("view"),
    url: buildUrl("view"),
    thumbnailUrl: hasThumbnails ? buildUrl("thumbnail") : null,
    tileUrl: hasThumbnails ? buildUrl("tile") : null,
    expiresAt: expiresAt.toISOString(),
    thumbhash: file.thumbhash,
    takenAt: takenAt?.toISOString() ?? null,
    waveform: file.waveform,
  };
}

/**
 * Returns each owner's files in order, with links signed for `session`; an owner without files has no entry.
 * `ownerIds` must come from an access query. Call it outside any transaction.
 */
export async function loadMediaRefs(
  context: ServerContext,
  session: Session,
  ownerType: MediaOwnerType,
  ownerIds: string[],
): Promise<Map<string, MediaRef[]>> {
  const refsByOwnerId = new Map<string, MediaRef[]>();
  if (ownerIds.length === 0) return refsByOwnerId;
  const files = await context.database
    .selectFrom("media_files")
    .select(MEDIA_FILE_COLUMNS)
    .where("owner_type", "=", ownerType)
    .where("owner_id", "=", matchAny(ownerIds))
    .orderBy("position")
    .$narrowType<{ owner_id: string }>()
    .execute();
  for (const file of files) {
    const refs = refsByOwnerId.get(file.owner_id) ?? [];
    refsByOwnerId.set(file.owner_id, [...refs, presentMediaRef(context, session, file)]);
  }
  return refsByOwnerId;
}
