import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";

import type { EncodedImage, PickedAsset, VideoDetails } from "./PickedAsset";
import { encodeImage } from "./resizeImage";
import { POSTER_EDGE_PX } from "./resizePlan";

async function createPoster(uri: string): Promise<EncodedImage | undefined> {
  const player = createVideoPlayer(null);
  try {
    // On iOS a player has no frames until its source has loaded.
    await player.replaceAsync(uri);
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: POSTER_EDGE_PX, maxHeight: POSTER_EDGE_PX });
    return frame && (await encodeImage(ImageManipulator.manipulate(frame), "image/jpeg"));
  } finally {
    player.release();
  }
}

export async function inspectVideo(asset: PickedAsset): Promise<VideoDetails> {
  // A codec that this device lacks may play on others, so the video goes without a poster.
  const poster = await createPoster(asset.uri).catch(() => undefined);
  // The poster has the rotation tag applied; the picker's size may not.
  const { width, height } = poster ?? asset;
  return { width, height, durationSec: asset.durationSec, posterUri: poster?.uri };
}
