import type { MediaPurpose } from "../LocalFile";
import type { PixelSize } from "./PickedAsset";

export const JPEG_QUALITY = 0.85;
export const POSTER_EDGE_PX = 1280;

const AVATAR_EDGE_PX = 640;
const PHOTO_LONG_EDGE_PX = 2048;
/** Keeps the text of a long screenshot, and the detail of a panorama, readable. */
const MIN_SHORT_EDGE_PX = 1080;
/** Below the 16,384 px limit of canvases and GPU textures. */
const MAX_LONG_EDGE_PX = 16_000;

export interface ResizePlan {
  crop: PixelSize & { originX: number; originY: number };
  outputSize: PixelSize;
}

/** Never enlarges. */
export function scaleSize({ width, height }: PixelSize, scale: number): PixelSize {
  const scaleEdge = (edge: number): number => Math.max(1, Math.round(edge * Math.min(1, scale)));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

export function planResize({ width, height }: PixelSize, purpose: MediaPurpose): ResizePlan {
  const shortEdge = Math.min(width, height);
  const longEdge = Math.max(width, height);
  if (purpose === "avatar") {
    const square = { width: shortEdge, height: shortEdge };
    const origin = { originX: Math.floor((width - shortEdge) / 2), originY: Math.floor((height - shortEdge) / 2) };
    return { crop: { ...origin, ...square }, outputSize: scaleSize(square, AVATAR_EDGE_PX / shortEdge) };
  }
  const readableScale = Math.max(PHOTO_LONG_EDGE_PX / longEdge, MIN_SHORT_EDGE_PX / shortEdge);
  const outputSize = scaleSize({ width, height }, Math.min(readableScale, MAX_LONG_EDGE_PX / longEdge));
  return { crop: { originX: 0, originY: 0, width, height }, outputSize };
}
