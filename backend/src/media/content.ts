import { createNotFoundError, type MediaVariant } from "@moonthread/core";

import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { getExtension } from "./contentTypes";
import { loadDownloadSources, type DownloadSource } from "./downloadSources";
import type { MediaRuntime } from "./runtime";
import { readRanges, sliceRanges, sumRangeSizes } from "./storage/byteRanges";
import { collectBytes } from "./storage/collectBytes";
import { readParts, sumPartSizes } from "./storage/readParts";
import { createMissingViewError, isThumbnailVariant, resolveVariant } from "./variants";

export interface MediaContent {
  contentType: string;
  extension: string;
  sizeBytes: number;
  /** Changes whenever the bytes do. */
  version: string;
  /**
   * Yields the plaintext from `start` up to `end`. The store is not touched until the first piece is requested. A sole
   * piece may be the thumbnail cache's own memory, so the caller may release pieces only when there are several.
   */
  readBytes(start?: number, end?: number): AsyncGenerator<Buffer>;
}

export function createMediaContent(
  media: MediaRuntime,
  source: DownloadSource | undefined,
  viewerId: string,
  requestedVariant: MediaVariant,
): MediaContent {
  if (!source) throw createNotFoundError();
  const { variant, contentType } = resolveVariant(source, viewerId, requestedVariant);
  const parts = source.parts.filter((part) => part.variant === variant);
  if (!parts[0]) throw variant === "view" ? createMissingViewError(source) : createNotFoundError();

  const partsSize = sumPartSizes(parts);
  const originalParts = source.parts.filter((part) => part.variant === "original");
  const originalRanges = variant === "view" ? source.view_ranges : [];
  const sizeBytes = partsSize + sumRangeSizes(originalRanges);

  const version = parts[0].blob_id;

  async function* readThumbnail(start = 0, end = sizeBytes): AsyncGenerator<Buffer> {
    const bytes = await media.thumbnailCache.getBytes(version, () => collectBytes(readParts(media, parts)));
    yield bytes.subarray(start, end);
  }

  async function* readFullSize(start = 0, end = sizeBytes): AsyncGenerator<Buffer> {
    yield* readParts(media, parts, start, end);
    const ranges = sliceRanges(originalRanges, start - partsSize, end - partsSize);
    yield* readRanges(ranges, (rangeStart, rangeEnd) => readParts(media, originalParts, rangeStart, rangeEnd));
  }

  const readBytes = isThumbnailVariant(variant) ? readThumbnail : readFullSize;
  return { contentType, extension: getExtension(contentType), sizeBytes, version, readBytes };
}

/** Opens a file that `session` may see, under the same rules as a link. A hidden or missing file throws a 404. */
export async function openMediaContent(
  context: ServerContext,
  session: Session,
  objectKey: string,
  variant: MediaVariant,
): Promise<MediaContent> {
  const [source] = await loadDownloadSources(context, session, variant, [objectKey]);
  return createMediaContent(context.media, source, session.userId, variant);
}
