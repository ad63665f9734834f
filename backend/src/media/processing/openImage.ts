import sharp, { type Metadata, type Sharp } from "sharp";

export const MAX_IMAGE_PIXELS = 200_000_000;
const DECODE_TIMEOUT_SECONDS = 120;

// The worker pool bounds the parallelism, and no image is opened again later.
sharp.concurrency(1);
sharp.cache(false);

/** Opens the image upright. Its output is sRGB and has no metadata, which is sharp's default. */
export function openImage(bytes: Uint8Array, animated = false): Sharp {
  // Phone cameras write JPEGs with harmless warnings, on which sharp fails by default.
  const image = sharp(bytes, { animated, autoOrient: true, failOn: "error", limitInputPixels: MAX_IMAGE_PIXELS });
  return image.timeout({ seconds: DECODE_TIMEOUT_SECONDS });
}

/** A HEIF file's pages are separate pictures, not frames. */
export function countFrames({ format, pages = 1 }: Metadata): number {
  return format === "gif" || format === "webp" ? pages : 1;
}
