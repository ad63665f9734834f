import { VideoView } from "expo-video";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMediaSource } from "@/hooks/media/useMediaSource";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { getMediaKey, isLocalFile, type DisplayMedia } from "@/services/media/LocalFile";
import { getCacheKey } from "@/services/media/mediaLinks";

import { MediaImage } from "../MediaImage";
import { useSlideLayout } from "./useSlideLayout";
import { ViewerPlaybackContext } from "./useViewerPlayback";

/** Android refuses to draw a bitmap over 100 MB, at four bytes a pixel. */
const MAX_DECODED_PIXELS = 25_000_000;

/** Shows the thumbnail, which is usually cached. Only the slide on screen loads its full-size photo or video. */
export function ViewerSlide({ media, scale = 1 }: { media: DisplayMedia; scale?: number }): ReactNode {
  const { source, player, hasStarted, videoViewRef } = useRequiredContext(
    ViewerPlaybackContext,
    "ViewerPlaybackContext",
  );
  const thumbnailSource = useMediaSource(media, "thumbnail");
  const { width, height } = useSlideLayout(media);
  const size = { width: width * scale, height: height * scale };
  const isActive = source.cacheKey === getCacheKey(getMediaKey(media), "view");
  const pixelCount = (media.width ?? Infinity) * (media.height ?? Infinity);

  return (
    <View
      accessible
      role="img"
      aria-label={media.kind === "video" ? "Video" : "Photo"}
      aria-hidden={!isActive}
      style={size}
    >
      <MediaImage
        source={thumbnailSource}
        thumbhash={isLocalFile(media) ? null : media.thumbhash}
        contentFit="contain"
      />
      {isActive && media.kind === "image" && (
        <MediaImage source={source} contentFit="contain" isZoomable={pixelCount <= MAX_DECODED_PIXELS} />
      )}
      {isActive && player && (
        <VideoView
          ref={videoViewRef}
          player={player}
          contentFit="contain"
          playsInline
          // The gallery's gesture layer covers every slide, so the controls are in the viewer's footer.
          nativeControls={false}
          // Android's default surface ignores the gallery's transforms.
          surfaceType="textureView"
          style={[StyleSheet.absoluteFill, size, !hasStarted && styles.hidden]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
