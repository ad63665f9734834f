import type { ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { DRAG_START_DISTANCE, type ScrubGesturesProps } from "./scrubGestureConfig";

export function ScrubGestures({ onDrag, onSelect, children }: ScrubGesturesProps): ReactNode {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-12, 12])
    .onUpdate((event) => onDrag(event.x))
    .onEnd((event) => onSelect(event.x))
    .onFinalize(() => onDrag(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((event) => onSelect(event.x));
  return <GestureDetector gesture={Gesture.Race(drag, tap)}>{children}</GestureDetector>;
}
