import { useLayoutEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";

import { motion, spacing } from "@/theme/tokens";

import { reducedMotion } from "./animation";
import type { EntranceProps } from "./EntranceProps";

const START_KEYFRAME: Keyframe = { offset: 0, opacity: 0, transform: `translateY(${spacing.md}px)` };

/** A browser animation runs off the main thread, where `Animated` would render again in every frame. */
export function Entrance({ children, index = 0, style }: EntranceProps): ReactNode {
  const viewRef = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    if (reducedMotion.getValue()) return;
    viewRef.current?.animate([START_KEYFRAME], {
      delay: index * motion.staggerMs,
      duration: motion.fadeMs,
      easing: "ease-out",
      fill: "backwards",
    });
  }, [index]);
  return (
    <View ref={viewRef} style={style}>
      {children}
    </View>
  );
}
