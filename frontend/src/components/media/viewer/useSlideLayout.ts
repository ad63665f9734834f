import { useWindowDimensions } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import { useLayout } from "@/hooks/useLayout";
import { getAspectRatio, type DisplayMedia } from "@/services/media/LocalFile";

const DEFAULT_MAX_SCALE = 4;
/** A wide window has room to keep the picture clear of the header and the action bar. */
const WIDE_VERTICAL_INSET = 68;

interface SlideLayout {
  width: number;
  height: number;
  /** A long screenshot zooms until its text is as wide as a page. */
  maxScale: number;
}

/** The size of `media` at a scale of 1, and its zoom limit. */
export function useSlideLayout(media: DisplayMedia | undefined): SlideLayout {
  const { width, height } = useWindowDimensions();
  const { isWide, columnWidth } = useLayout();
  const containerSize = { width, height: isWide ? height - 2 * WIDE_VERTICAL_INSET : height };
  const size = fitContainer(media ? getAspectRatio(media) : 1, containerSize);
  return { ...size, maxScale: Math.max(DEFAULT_MAX_SCALE, columnWidth / size.width) };
}
