import { useLayoutEffect, useRef, useState, type CSSProperties, type KeyboardEvent, type ReactNode } from "react";

import type { DisplayMedia } from "@/services/media/LocalFile";
import { darkColors } from "@/theme/tokens";

import { useSlideLayout } from "./useSlideLayout";
import { useWindowKeys } from "./useWindowKeys";
import { ViewerSlide } from "./ViewerSlide";

const SCALE_STEP = 2;

/** The point in the middle of `scroller`, as fractions of its content's size. */
function getVisibleCenter(scroller: HTMLElement | null): { x: number; y: number } {
  if (!scroller) return { x: 0.5, y: 0.5 };
  return {
    x: (scroller.scrollLeft + scroller.clientWidth / 2) / scroller.scrollWidth,
    y: (scroller.scrollTop + scroller.clientHeight / 2) / scroller.scrollHeight,
  };
}

/** The browser scrolls on these keys, so the viewer must not also change the item. */
function stopArrowKeys(event: KeyboardEvent): void {
  if (event.key.startsWith("Arrow")) event.stopPropagation();
}

/** Zooms with +, - and 0. The gallery has no method that sets its scale, so a scrollable copy of the photo covers it. */
export function KeyboardZoom({ media }: { media: DisplayMedia }): ReactNode {
  const { maxScale } = useSlideLayout(media);
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [{ scale, center }, setZoom] = useState({ scale: 1, center: getVisibleCenter(null) });

  function setScale(newScale: number): void {
    setZoom({ scale: Math.min(maxScale, Math.max(1, newScale)), center: getVisibleCenter(scrollerRef.current) });
  }

  useWindowKeys({
    "+": () => setScale(scale * SCALE_STEP),
    "=": () => setScale(scale * SCALE_STEP),
    "-": () => setScale(scale / SCALE_STEP),
    "0": () => setScale(1),
  });

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    scroller.focus();
    scroller.scrollTo({
      left: center.x * scroller.scrollWidth - scroller.clientWidth / 2,
      top: center.y * scroller.scrollHeight - scroller.clientHeight / 2,
    });
  }, [center]);

  if (scale === 1) return null;
  return (
    <div
      ref={scrollerRef}
      role="region"
      aria-label="Zoomed photo"
      tabIndex={0}
      onKeyDown={stopArrowKeys}
      onDoubleClick={() => setScale(1)}
      style={scrollerStyle}
    >
      <div style={{ margin: "auto" }}>
        <ViewerSlide media={media} scale={scale} />
      </div>
    </div>
  );
}

const scrollerStyle: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  overflow: "auto",
  outline: "none",
  backgroundColor: darkColors.viewerGround,
};
