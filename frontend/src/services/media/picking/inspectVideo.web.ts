import { SECOND_MS } from "@moonthread/core/base";

import { encodeWithCanvas } from "./canvasEncoding";
import type { PickedAsset, VideoDetails } from "./PickedAsset";
import { POSTER_EDGE_PX, scaleSize } from "./resizePlan";

const DECODE_TIMEOUT_MS = 10 * SECOND_MS;
/** Browsers decode a frame only for a position other than the current one. */
const POSTER_POSITION_SEC = 0.001;

/** Resolves to false when the browser cannot decode the video. */
function waitForEvent(video: HTMLVideoElement, eventName: keyof HTMLVideoElementEventMap): Promise<boolean> {
  return new Promise((resolve) => {
    video.addEventListener(eventName, () => resolve(true));
    video.addEventListener("error", () => resolve(false));
    setTimeout(() => resolve(false), DECODE_TIMEOUT_MS);
  });
}

async function readDetails(video: HTMLVideoElement): Promise<VideoDetails> {
  if (!(await waitForEvent(video, "loadedmetadata"))) return {};
  const durationSec = Number.isFinite(video.duration) ? video.duration : undefined;
  // Without a decoder for the picture, as with HEVC, the browser still opens the sound.
  if (video.videoWidth === 0) return { durationSec };

  const size = { width: video.videoWidth, height: video.videoHeight };
  video.currentTime = POSTER_POSITION_SEC;
  if (!(await waitForEvent(video, "seeked"))) return { ...size, durationSec };
  const outputSize = scaleSize(size, POSTER_EDGE_PX / Math.max(size.width, size.height));
  const poster = await encodeWithCanvas(video, { crop: { originX: 0, originY: 0, ...size }, outputSize }, "image/jpeg");
  return { ...size, durationSec, posterUri: poster.uri };
}

export async function inspectVideo(asset: PickedAsset): Promise<VideoDetails> {
  const video = document.createElement("video");
  video.muted = true;
  video.preload = "auto";
  video.src = asset.uri;
  try {
    return await readDetails(video);
  } finally {
    // Frees the decoder: a page may hold only a limited number.
    video.removeAttribute("src");
    video.load();
  }
}
