import type { ReactNode } from "react";

export const DRAG_START_DISTANCE = 4;

/** Each `x` is in points from the track's left edge, and may lie outside the track. */
export interface ScrubGesturesProps {
  /** Receives undefined when the drag ends or is cancelled. */
  onDrag(x: number | undefined): void;
  /** A tap, or the end of a drag. */
  onSelect(x: number): void;
  children: ReactNode;
}
