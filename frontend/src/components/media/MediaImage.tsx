import { Image, type ImageContentFit } from "expo-image";
import { useDeferredValue, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import type { MediaSource } from "@/hooks/media/useMediaSource";
import { motion } from "@/theme/tokens";

interface Props {
  source: MediaSource;
  thumbhash?: string | null;
  contentFit?: ImageContentFit;
  /** Decodes at full resolution instead of at the size of the view. */
  isZoomable?: boolean;
}

/** Fills its parent. Decorative: the enclosing control has the label. */
export function MediaImage({ source, thumbhash, contentFit = "cover", isZoomable }: Props): ReactNode {
  const { uri, cacheKey, recyclingKey, handleError } = source;
  // A browser decodes the preview in JavaScript while rendering, which would hold up the whole screen.
  const showsPreview = useDeferredValue(true, Platform.OS !== "web");
  if (!uri && !thumbhash) return null;
  return (
    <Image
      accessibilityLabel=""
      source={uri ? { uri, cacheKey } : null}
      recyclingKey={recyclingKey}
      cachePolicy="memory-disk"
      placeholder={thumbhash && showsPreview ? { thumbhash } : null}
      contentFit={contentFit}
      placeholderContentFit="cover"
      transition={motion.fadeMs}
      allowDownscaling={!isZoomable}
      draggable={false}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
