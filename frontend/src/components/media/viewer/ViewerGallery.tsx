import { memo, useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Gallery, type GalleryRefType, type SwipeDirection } from "react-native-zoom-toolkit";

import { getMediaKey, type DisplayMedia } from "@/services/media/LocalFile";
import { spacing } from "@/theme/tokens";

import { useSlideLayout } from "./useSlideLayout";
import { ViewerSlide } from "./ViewerSlide";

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
  const { maxScale } = useSlideLayout(items[index]);
  const galleryRef = useRef<GalleryRefType>(null);
  const [initialIndex] = useState(index);
  useEffect(() => galleryRef.current?.setIndex(index), [index]);

  const handleSwipe = useCallback(
    (direction: SwipeDirection) => {
      if (direction === "down" && galleryRef.current?.getState().scale === 1) onClose();
    },
    [onClose],
  );

  return (
    <Gallery
      ref={galleryRef}
      data={items}
      keyExtractor={getMediaKey}
      renderItem={renderSlide}
      initialIndex={initialIndex}
      windowSize={3}
      gap={spacing.lg}
      maxScale={maxScale}
      tapOnEdgeToItem={false}
      onIndexChange={onIndexChange}
      onTap={onTap}
      onSwipe={handleSwipe}
    />
  );
});
