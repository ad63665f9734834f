import { api, MINUTE_MS, type MediaLink, type MediaRef, type MediaVariant } from "@moonthread/core/base";
import QuickLRU from "quick-lru";

import type { Account } from "@/services/account/Account";

export type DisplayVariant = Exclude<MediaVariant, "original">;

const URL_FIELDS = { view: "url", thumbnail: "thumbnailUrl", tile: "tileUrl" } as const;
const EXPIRY_MARGIN_MS = MINUTE_MS;
/** Several times the number of pictures that the open screens can have mounted. */
const MAX_LINK_COUNT = 500;

/** The link in use for each file and variant. Browsers cache by URL, so a new link would download the file again. */
const linksInUse = new QuickLRU<string, MediaLink>({ maxSize: MAX_LINK_COUNT });

export function getCacheKey(mediaKey: string, variant: DisplayVariant): string {
  return `${mediaKey}/${variant}`;
}

/** Returns the same URL across refetches of `media` until it nears expiry; undefined when the variant does not exist. */
export function getStableUrl(media: MediaRef, variant: DisplayVariant): string | undefined {
  const url = media[URL_FIELDS[variant]];
  if (!url) return undefined;
  const cacheKey = getCacheKey(media.objectKey, variant);
  const linkInUse = linksInUse.get(cacheKey);
  if (linkInUse) {
    const isExpiring = Date.parse(linkInUse.expiresAt) - Date.now() < EXPIRY_MARGIN_MS;
    if (!isExpiring || linkInUse.expiresAt >= media.expiresAt) return linkInUse.url;
  }
  linksInUse.set(cacheKey, { url, expiresAt: media.expiresAt });
  return url;
}

/** Requests a new link, which `getStableUrl` returns from then on. */
export async function renewLink({ client }: Account, { objectKey }: MediaRef, variant: DisplayVariant): Promise<void> {
  const link = await client.call(api.getMediaLink, { params: { objectKey }, query: { variant } });
  linksInUse.set(getCacheKey(objectKey, variant), link);
}

/** Links are signed for one session. */
export function clearMediaLinks(): void {
  linksInUse.clear();
}
