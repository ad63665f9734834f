import { ApiError } from "@moonthread/core/base";
import sharp, { type Metadata, type Sharp } from "sharp";

import { readExifDate } from "./exifDate";
import { countFrames, MAX_IMAGE_PIXELS, openImage } from "./openImage";
import type { ProcessedMedia } from "./ProcessedMedia";
import { createThumbnails } from "./thumbnails";

async function makeDecodable(original: Buffer, metadata: Metadata): Promise<Buffer> {
  if (metadata.compression !== "hevc") return original;
  const { convertHeicToJpeg } = await import("./heic");
  return convertHeicToJpeg(original, metadata.icc);
}

/** Animations keep their format, screenshots and transparency become PNG, and photos become JPEG. */
function encodeView(bytes: Buffer, metadata: Metadata): Sharp {
  const isAnimated = countFrames(metadata) > 1;
  const image = openImage(bytes, isAnimated);
  if (metadata.format === "gif") return image.gif({ effort: 1 });
  if (isAnimated) return image.webp({ quality: 90, effort: 1 });
  if (metadata.format === "png" || metadata.hasAlpha) return image.png();
  // Optimized Huffman tables would need the whole picture in memory.
  return image.jpeg({ quality: 90, optimiseCoding: false });
}

/** The view is encoded afresh from pixels, so no metadata, embedded preview or appended video survives. */
export async function processImage(original: Buffer, timeZone: string): Promise<ProcessedMedia> {
  const metadata = await sharp(original, { failOn: "error", limitInputPixels: false }).metadata();
  if (metadata.width * metadata.height * countFrames(metadata) > MAX_IMAGE_PIXELS) {
    throw new ApiError("too_large", "A photo can have up to 200 megapixels.");
  }
  const view = await encodeView(await makeDecodable(original, metadata), metadata).toBuffer();
  const { thumbhash, variants } = await createThumbnails(view);
  const { format, width, height } = await openImage(view).metadata();
  return {
    kind: "image",
    viewContentType: `image/${format}`,
    variants: [{ variant: "view", bytes: view }, ...variants],
    width,
    height,
    thumbhash,
    takenAt: metadata.exif && readExifDate(metadata.exif, timeZone),
  };
}
