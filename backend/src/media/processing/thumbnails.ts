import sharp, { type Sharp } from "sharp";
import { rgbaToThumbHash } from "thumbhash";

import { countFrames, openImage } from "./openImage";
import type { Thumbnails } from "./ProcessedMedia";

interface Size {
  width: number;
  height: number;
}

// Lengths of the shorter side. A phone's full-width card is about 360 points at three pixels a point.
const THUMBNAIL_PIXELS = 1080;
const ANIMATED_THUMBNAIL_PIXELS = 480;
const TILE_PIXELS = 384;
const THUMBHASH_MAX_PIXELS = 32;
/** A panorama or a long screenshot is cropped to this ratio, since fitting all of it would leave a sliver. */
const MAX_ASPECT_RATIO = 2.4;
const WEBP_OPTIONS = { quality: 78, effort: 1 };

function computeThumbnailSize({ width, height }: Size, maxShortSide: number): Size {
  const shortSide = Math.min(width, height);
  const scale = Math.min(maxShortSide / shortSide, 1);
  const scaleSide = (side: number): number => Math.round(Math.min(side, shortSide * MAX_ASPECT_RATIO) * scale);
  return { width: scaleSide(width), height: scaleSide(height) };
}

async function computeThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await image
    .resize(THUMBHASH_MAX_PIXELS, THUMBHASH_MAX_PIXELS, { fit: "inside" })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64");
}

export async function createThumbnails(bytes: Uint8Array): Promise<Thumbnails> {
  const metadata = await openImage(bytes).metadata();
  const resizeImage = (image: Sharp, maxShortSide: number): Sharp =>
    image.resize({ ...computeThumbnailSize(metadata.autoOrient, maxShortSide), position: "top" });

  // The source is decoded once, and the smaller sizes derive from those pixels.
  const { data, info } = await resizeImage(openImage(bytes), THUMBNAIL_PIXELS)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const openPixels = (): Sharp =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const isAnimated = countFrames(metadata) > 1;
  const thumbnail = isAnimated ? resizeImage(openImage(bytes, true), ANIMATED_THUMBNAIL_PIXELS) : openPixels();
  return {
    thumbhash: await computeThumbhash(openPixels()),
    variants: [
      { variant: "thumbnail", bytes: await thumbnail.webp(WEBP_OPTIONS).toBuffer() },
      { variant: "tile", bytes: await resizeImage(openPixels(), TILE_PIXELS).webp(WEBP_OPTIONS).toBuffer() },
    ],
  };
}
