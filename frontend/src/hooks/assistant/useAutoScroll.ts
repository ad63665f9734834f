import { useEffect, useRef, type RefObject } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";

const END_THRESHOLD = 48;

/** Props that keep a ScrollView at its end while its content grows, unless the user has scrolled up since `isSending`. */
export function useAutoScroll(isSending: boolean): ScrollViewProps & { ref: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const isFollowingRef = useRef(true);
  const previousOffsetRef = useRef(0);

  useEffect(() => {
    if (isSending) isFollowingRef.current = true;
  }, [isSending]);

  function scrollToEndIfFollowing(): void {
    if (isFollowingRef.current) ref.current?.scrollToEnd({ animated: false });
  }

  return {
    ref,
    scrollEventThrottle: 32,
    onLayout: scrollToEndIfFollowing,
    onContentSizeChange: scrollToEndIfFollowing,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const isAtEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < END_THRESHOLD;
      const isScrollingUp = contentOffset.y < previousOffsetRef.current;
      if (isAtEnd || isScrollingUp) isFollowingRef.current = isAtEnd;
      previousOffsetRef.current = contentOffset.y;
    },
  };
}
