import { memo, useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { fitContainer, Gallery, type GalleryRefType, type SwipeDirection } from "react-native-zoom-toolkit";

import { getAspectRatio, getMediaKey, type DisplayMedia } from "@/services/media/LocalFile";
import { layout, spacing } from "@/theme/tokens";

import { ViewerSlide } from "./ViewerSlide";

const DEFAULT_MAX_SCALE = 4;

interface Props {
  items: DisplayMedia[];
  index: number;
  onIndexChange(index: number): void;
  onTap(): void;
  onClose(): void;
}

function renderSlide(media: DisplayMedia): ReactElement {
  return <ViewerSlide media={media} />;
}

/** Swipe sideways for the next item and down to close; pinch or double-tap to zoom. */
export const ViewerGallery = memo(function ViewerGallery({
  items,
  index,
  onIndexChange,
  onTap,
  onClose,
}: Props): ReactNode {
  const windowSize = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [initialIndex] = useState(index);
  useEffect(() => galleryRef.current?.setIndex(index), [index]);

  const handleSwipe = useCallback(
    (direction: SwipeDirection) => {
      if (direction === "down" && galleryRef.current?.getState().scale === 1) onClose();
    },
    [onClose],
  );

  // A long screenshot zooms until its text is as wide as a page.
  const activeItem = items[index];
  const fittedWidth = fitContainer(activeItem ? getAspectRatio(activeItem) : 1, windowSize).width;
  const readableScale = Math.min(windowSize.width, layout.maxColumnWidth) / fittedWidth;

  return (
    <Gallery
      ref={galleryRef}
      data={items}
      keyExtractor={getMediaKey}
      renderItem={renderSlide}
      initialIndex={initialIndex}
      windowSize={3}
      gap={spacing.lg}
      maxScale={Math.max(DEFAULT_MAX_SCALE, readableScale)}
      tapOnEdgeToItem={false}
      onIndexChange={onIndexChange}
      onTap={onTap}
      onSwipe={handleSwipe}
    />
  );
});
